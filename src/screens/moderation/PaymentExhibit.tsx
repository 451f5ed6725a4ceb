// A reported payment: its ledger entry, and what its payer says happened.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ledgerEntrySchema } from '@domain/wallet/ledger';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { Detail } from '@/components/wallet/Detail';
import { usePerson } from '@/hooks/people/usePerson';
import { receiptDetails } from '@/i18n/describeReceipt';
import { useLocale } from '@/i18n/locale';
import type { ExhibitProps } from './PlainExhibit';

export function PaymentExhibit({ exhibit: { detail, text } }: ExhibitProps): ReactNode {
  const locale = useLocale();
  const { data: entry } = z.output(ledgerEntrySchema).safeParse(detail);
  const owner = usePerson(entry?.walletUserId ?? null);
  const counterparty = usePerson(entry?.counterpartyId ?? null);
  if (!entry) return null;
  return (
    <>
      <Detail
        label={locale.t(`wallet.entries.${entry.type}`)}
        lines={[locale.format.dinars(-entry.amountIqd)]}
      />
      {receiptDetails(entry, { counterparty, owner }, locale).map((line) => (
        <Detail key={line.label} {...line} />
      ))}
      {text !== '' && (
        <View>
          <Text variant="label">{locale.t('recourse.payersWords')}</Text>
          <WrittenText selectable text={text} />
        </View>
      )}
    </>
  );
}
