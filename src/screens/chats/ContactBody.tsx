// A contact card in a bubble. A member's leads to their profile, and a number to its owner.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf, leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { BODY_WIDTH, type BodyProps } from '../media/bubbleProps';

interface FaceProps extends Pick<BodyProps<'contact'>, 'isMine' | 'onLongPress'> {
  avatar: ReactNode;
  name: string;
  detail: string;
  onPress(): void;
}

function Face({ avatar, name, detail, isMine, onPress, onLongPress }: FaceProps): ReactNode {
  return (
    <Touchable
      testID="contact-card"
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {avatar}
      <View style={styles.words}>
        <Text variant="title" tone={isMine ? 'text' : 'onBlue'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="subtitle" tone={isMine ? 'secondary' : 'onBlue'} numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone={isMine ? 'secondary' : 'onBlue'} />
    </Touchable>
  );
}

export function ContactBody({ content: { contact }, ...body }: BodyProps<'contact'>): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  const person = usePerson('userId' in contact ? contact.userId : null);

  if ('userId' in contact) {
    return (
      <Face
        {...body}
        avatar={<PersonAvatar userId={contact.userId} profile={person} size={44} />}
        name={person?.displayName ?? t('people.card')}
        detail={handleOf(person?.username ?? '')}
        onPress={() => openProfile(contact.userId)}
      />
    );
  }
  const { name, number } = contact;
  return (
    <Face
      {...body}
      avatar={<Avatar id={number} name={name} size={44} />}
      name={name}
      detail={leftToRight(number)}
      onPress={() => navigation.navigate('Lookup', { query: number, name })}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: BODY_WIDTH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingVertical: SPACE.tight,
  },
  words: { flex: 1 },
});
