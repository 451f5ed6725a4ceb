// The proof of one transaction.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf, leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

function Detail({ label, lines }: { label: string; lines: string[] }): ReactNode {
  return (
    <View style={styles.detail}>
      <Text tone="secondary">{label}</Text>
      <View style={styles.value}>
        {lines.map((line, position) => (
          <Text
            key={position}
            variant={position === 0 ? 'title' : 'subtitle'}
            align="end"
            selectable
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ReceiptCard({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t, format } = useLocale();
  const counterparty = usePerson(entry.counterpartyId);
  return (
    <Card>
      <View style={styles.head}>
        <Disc icon="checkmark" size={84} isBlue />
        <Text variant="barTitle" align="center" role="heading" style={styles.kind}>
          {t(`wallet.entries.${entry.type}`)}
        </Text>
        <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
          {format.signedDinars(entry.amountIqd)}
        </Text>
      </View>
      {counterparty && (
        <Detail
          label={t(entry.amountIqd < 0 ? 'wallet.to' : 'wallet.from')}
          lines={[counterparty.displayName, handleOf(counterparty.username)]}
        />
      )}
      {entry.note !== '' && <Detail label={t('wallet.note')} lines={[entry.note]} />}
      <Detail label={t('wallet.time')} lines={[format.dateAndTime(entry.createdAt)]} />
      <Detail label={t('wallet.reference')} lines={[leftToRight(shortReference(entry.refId))]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  kind: { marginTop: SPACE.listGutter },
  detail: { flexDirection: 'row', gap: SPACE.listGutter },
  value: { flex: 1 },
});
