// How much of a collection is in.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askedShares, isCovered, sumOfShares, type Bill } from '@domain/wallet/bill';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { usePalette } from '@/config/paletteContext';
import { useLocale } from '@/i18n/locale';

export function BillProgress({ bill }: { bill: Bill }): ReactNode {
  const shares = askedShares(bill);
  return <Collected inIqd={sumOfShares(shares.filter(isCovered))} totalIqd={sumOfShares(shares)} />;
}

export function Collected({ inIqd, totalIqd }: { inIqd: number; totalIqd: number }): ReactNode {
  const { t, format } = useLocale();
  const { glass, tones } = usePalette();
  return (
    <View style={styles.progress}>
      <View style={[styles.bar, { backgroundColor: glass.borderEndColor }]}>
        <View
          style={[
            styles.bar,
            { width: `${totalIqd && (100 * inIqd) / totalIqd}%`, backgroundColor: tones.link },
          ]}
        />
      </View>
      <Text variant="subtitle" tone="secondary">
        {t('bills.collected', { amount: format.dinars(inIqd), total: format.dinars(totalIqd) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight },
  bar: { height: 6, borderRadius: CORNER.round },
});
