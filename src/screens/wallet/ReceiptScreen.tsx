// The receipt of a past transaction, from which a payment can be returned.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isReturnable, type LedgerEntry } from '@domain/wallet/ledger';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { WaitingRows } from '@/components/WaitingRows';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import { usePerson } from '@/hooks/people/usePerson';
import { useChatMoney, useLiveEntry } from '@/hooks/wallet/useChatMoney';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ReceiptCard } from './ReceiptCard';

function ReturnButton({ entry }: { entry: LedgerEntry }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Receipt'>['navigation']>();
  const { t } = useLocale();
  const { returnPayment } = useChatMoney();
  const precheck = usePrecheck();
  const payer = usePerson(entry.counterpartyId);
  const [isConfirming, setConfirming] = useState(false);
  if (!payer || payer.isDeleted) return null;

  const details = { payeeId: payer.id, amountIqd: entry.amountIqd };
  return (
    <>
      {isReturnable(entry) && (
        <Button
          look="secondary"
          label={t('wallet.confirm.return.act')}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmPaymentSheet
          kind="return"
          person={payer}
          amountIqd={entry.amountIqd}
          foreseen={precheck({ kind: 'transfer', note: '', ...details })}
          onPin={(pin) => returnPayment({ refId: entry.refId, ...details }, pin)}
          onSent={() => navigation.replace('Payment')}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useLocale();
  const [refId, opened] = 'entry' in params ? [params.entry.refId, params.entry] : [params.refId];
  const entry = useLiveEntry(refId) ?? opened;
  return (
    <SubPage title={t('wallet.receipt')}>
      <Scroller layout="form">
        {entry?.isReturned && <Notice icon="arrow-undo" text={t('wallet.wasReturned')} />}
        {entry ? <ReceiptCard entry={entry} /> : <WaitingRows />}
        {entry?.type === 'transferIn' && <ReturnButton entry={entry} />}
      </Scroller>
    </SubPage>
  );
}
