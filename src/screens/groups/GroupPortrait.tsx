// A group or a channel shown large: its picture, name, size and description.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup, type GroupPreview } from '@domain/groups/group';
import { GroupAvatar } from '@/components/chats/GroupAvatar';
import { LongText } from '@/components/LongText';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

export function GroupPortrait({ card }: { card: GroupPreview }): ReactNode {
  const { t } = useLocale();
  return (
    <View>
      <View style={styles.avatar}>
        <GroupAvatar id={card.id} group={card} size={96} />
      </View>
      <Text variant="cardTitle" align="center">
        {card.title}
      </Text>
      <Text tone="secondary" align="center">
        {t(`groups.${typeOfGroup(card.id)}.size`, { count: card.memberCount })}
      </Text>
      {card.description !== '' && (
        <View style={styles.description}>
          <LongText text={card.description} characters={200} lines={4} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACE.snug },
  avatar: { alignSelf: 'center', marginBottom: SPACE.snug },
});
