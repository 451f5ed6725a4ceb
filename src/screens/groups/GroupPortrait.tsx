// A group or a channel shown large: its picture, name and size.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup, type GroupPreview } from '@domain/groups/group';
import { GroupAvatar } from '@/components/chats/GroupAvatar';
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
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginBottom: SPACE.snug },
});
