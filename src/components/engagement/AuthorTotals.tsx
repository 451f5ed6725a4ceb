// What only its author sees of a piece: its views, and the gifts that it has earned.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import type { ListedPiece } from '@/hooks/engagement/useEngagement';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';
import { Glass } from '../ui/Glass';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function Figure({ icon, children }: { icon: IconName; children: string }): ReactNode {
  return (
    <Glass style={styles.figure}>
      <Icon name={icon} size={16} tone="text" />
      <Text variant="label">{children}</Text>
    </Glass>
  );
}

export function AuthorTotals({ piece, engagement: { totals } }: ListedPiece): ReactNode {
  const { t, format } = useLocale();

  return (
    <View style={styles.row}>
      {piece.kind === 'reel' && (
        <Figure icon="eye-outline">{t('engagement.views', { number: totals.viewCount })}</Figure>
      )}
      <Figure icon="gift-outline">
        {t('engagement.gifts', { amount: format.dinars(totals.giftTotalIqd) })}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.snug,
    paddingVertical: 2,
    borderRadius: CORNER.round,
  },
});
