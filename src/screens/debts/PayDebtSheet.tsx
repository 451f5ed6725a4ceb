// Pays all or part of a debt from the wallet.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { checkDebtPayment, type DebtPage } from '@domain/debts/page';
import type { Result } from '@domain/result';
import { MAX_AMOUNT_IQD } from '@domain/wallet/limits';
import { Sheet } from '@/components/ui/Sheet';
import { AmountForm } from '@/components/wallet/AmountForm';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { usePerson } from '@/hooks/people/usePerson';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useSpendableHint } from '@/hooks/wallet/useSpendableHint';
import { useWalletActions } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function PayDebtSheet({ page, onClose }: { page: DebtPage; onClose(): void }): ReactNode {
  const { id: pageId, keeperId: payeeId } = page;
  const navigation = useNavigation();
  const { t } = useLocale();
  const { payDebt } = useWalletActions();
  const precheck = usePrecheck();
  const keeper = usePerson(payeeId);
  const [chosenIqd, setChosenIqd] = useState<number | null>(null);

  function check(amountIqd: number): Result<unknown> {
    const owed = checkDebtPayment(page, amountIqd);
    return owed.ok ? precheck({ kind: 'transfer', payeeId, amountIqd, note: '' }) : owed;
  }

  function finish(): void {
    onClose();
    navigation.navigate('Payment');
  }

  return (
    <Sheet title={t('debts.pay')} layout="form" onClose={onClose}>
      <PaymentObstacles onLeave={onClose} />
      <AmountForm
        initialIqd={Math.min(page.owedIqd, MAX_AMOUNT_IQD)}
        hint={useSpendableHint()}
        precheck={check}
        onSubmit={({ amountIqd }) => setChosenIqd(amountIqd)}
      />
      {chosenIqd !== null && keeper && (
        <ConfirmPaymentSheet
          kind="transfer"
          person={keeper}
          amountIqd={chosenIqd}
          onPin={(pin) => payDebt({ pageId, payeeId, amountIqd: chosenIqd }, pin)}
          onSent={finish}
          onClose={() => setChosenIqd(null)}
        />
      )}
    </Sheet>
  );
}
