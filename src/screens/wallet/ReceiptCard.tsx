// The proof of one transaction, and a way to share it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { succeed } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Text } from '@/components/ui/Text';
import { Detail } from '@/components/wallet/Detail';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { noteAndReference, receiptDetails, receiptText } from '@/i18n/describeReceipt';
import { useLocale } from '@/i18n/locale';

interface Props {
  entry: LedgerEntry;
  /** Leaves out who, how much and when, where a verdict above has said them. */
  isBrief?: boolean;
}

export function ReceiptCard({ entry, isBrief }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { shareText } = useDevice();
  const { profile: owner } = useMe();
  const counterparty = useCounterparty(entry);
  const sharing = useAction(() =>
    shareText(receiptText(entry, { counterparty, owner }, locale)).then(succeed),
  );
  return (
    <Card>
      {!isBrief && (
        <View style={styles.head}>
          <Disc icon="checkmark" size={84} isBlue />
          <Text variant="barTitle" align="center" role="heading" style={styles.kind}>
            {t(`wallet.entries.${entry.type}`)}
          </Text>
          <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
            {format.signedDinars(entry.amountIqd)}
          </Text>
        </View>
      )}
      {(isBrief
        ? noteAndReference(entry, locale)
        : receiptDetails(entry, { counterparty }, locale)
      ).map((detail) => (
        <Detail key={detail.label} {...detail} />
      ))}
      <ErrorLine>{sharing.error}</ErrorLine>
      <Button look="secondary" label={t('wallet.shareReceipt')} onPress={sharing.run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  kind: { marginTop: SPACE.listGutter },
});
