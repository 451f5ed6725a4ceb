// How much of a collection is in.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askedShares, isCovered, sumOfShares, type Bill } from '@domain/wallet/bill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

export function BillProgress({ bill }: { bill: Bill }): ReactNode {
  const shares = askedShares(bill);
  return <Collected inIqd={sumOfShares(shares.filter(isCovered))} totalIqd={sumOfShares(shares)} />;
}

export function Collected({ inIqd, totalIqd }: { inIqd: number; totalIqd: number }): ReactNode {
  const { t, format } = useLocale();

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={totalIqd && inIqd / totalIqd} />
      <Text variant="subtitle" tone="secondary">
        {t('bills.collected', { amount: format.dinars(inIqd), total: format.dinars(totalIqd) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight },
});
