// The way from the chats list to the archived chats.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

export function ArchiveRow({ unreadCount }: { unreadCount: number }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Touchable
      testID="archive"
      onPress={() => navigation.navigate('ArchivedChats')}
      style={styles.row}
    >
      <Icon name="archive-outline" />
      <Text variant="title" style={styles.label}>
        {t('chats.archived')}
      </Text>
      <CountBadge count={unreadCount} colour="unread" />
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    marginTop: -SPACE.snug,
    paddingHorizontal: SPACE.listGutter,
  },
  label: { flex: 1 },
});
