// How much of a collection is in.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askedShares, isCovered, sumOfShares, type Bill } from '@domain/wallet/bill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

export function BillProgress({ bill }: { bill: Bill }): ReactNode {
  const { t, format } = useLocale();
  const shares = askedShares(bill);
  const [inIqd, totalIqd] = [sumOfShares(shares.filter(isCovered)), sumOfShares(shares)];
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={inIqd / totalIqd} />
      <Text variant="subtitle" tone="secondary">
        {t('bills.collected', { amount: format.dinars(inIqd), total: format.dinars(totalIqd) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight },
});
