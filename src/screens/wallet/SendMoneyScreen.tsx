// Takes the amount and the note of a payment to one person.
import { useState, type ReactNode } from 'react';
import type { TransferDetails } from '@domain/wallet/contracts';
import { PersonRow } from '@/components/people/PersonRow';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { AmountForm } from '@/components/wallet/AmountForm';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { usePerson } from '@/hooks/people/usePerson';
import { usePayeeFacts } from '@/hooks/wallet/usePayeeFacts';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useShowOutcome } from '@/hooks/wallet/useShowOutcome';
import { useSpendableHint } from '@/hooks/wallet/useSpendableHint';
import { useWalletActions } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function SendMoneyScreen({ navigation, route }: ScreenProps<'SendMoney'>): ReactNode {
  const { payeeId, isFromChat = false, isScanned = false } = route.params;
  const { t } = useLocale();
  const payee = usePerson(payeeId);
  const { transfer } = useWalletActions();
  // Asked for now, so that the answer is there when the sheet opens.
  usePayeeFacts(payeeId);
  const precheck = usePrecheck();
  const showOutcome = useShowOutcome('Wallet');
  const [toConfirm, setToConfirm] = useState<TransferDetails | null>(null);

  return (
    <SubPage title={t('wallet.sendMoney')}>
      <Scroller layout="rows">
        {payee ? <PersonRow person={payee} /> : <SkeletonRows count={1} />}
        <PaymentObstacles />
        <Card>
          <AmountForm
            hasNote
            autoFocus={!route.params.amountIqd}
            initialIqd={route.params.amountIqd}
            hint={useSpendableHint()}
            precheck={(amountIqd) => precheck({ kind: 'transfer', payeeId, amountIqd, note: '' })}
            onSubmit={(typed) =>
              setToConfirm({ payeeId, opensChat: isFromChat, isScanned, ...typed })
            }
          />
        </Card>
      </Scroller>
      {toConfirm && payee && (
        <ConfirmPaymentSheet
          kind="transfer"
          person={payee}
          amountIqd={toConfirm.amountIqd}
          note={toConfirm.note}
          onPin={(pin) => transfer(toConfirm, pin)}
          onSent={isFromChat ? () => navigation.replace('Payment') : showOutcome}
          onClose={() => setToConfirm(null)}
        />
      )}
    </SubPage>
  );
}
