// Confirms paying, declining or closing a bill. It belongs to a screen and never to a list's row,
// which can be recycled for another bill while the PIN is being typed.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { kindOfBill, shareOf, type Bill } from '@domain/wallet/bill';
import { ActionDialog } from '@/components/ActionDialog';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useChatMoney } from '@/hooks/wallet/useChatMoney';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useLocale } from '@/i18n/locale';

export interface BillAnswer {
  bill: Bill;
  kind: 'pay' | 'decline' | 'close';
}

interface Props {
  bill: Bill;
  onClose(): void;
}

function PaySheet({ bill, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { payBill } = useChatMoney();
  const precheck = usePrecheck();
  const share = shareOf(bill, useMe().userId);
  const organiser = usePerson(bill.organiserId);
  if (!organiser || !share) return null;

  const details = { payeeId: organiser.id, amountIqd: share.amountIqd };
  return (
    <ConfirmPaymentSheet
      kind="transfer"
      person={organiser}
      amountIqd={share.amountIqd}
      note={bill.note}
      foreseen={precheck({ kind: 'transfer', note: '', ...details })}
      onPin={(pin) => payBill({ billId: bill.id, ...details }, pin)}
      onSent={() => navigation.navigate('Payment')}
      onClose={onClose}
    />
  );
}

function EndDialog({ bill, kind, onClose }: Props & { kind: 'decline' | 'close' }): ReactNode {
  const { t } = useLocale();
  const changeBill = useRequest('wallet.changeBill');
  const ending = useAction(() => changeBill({ billId: bill.id, change: { kind } }), {
    success: onClose,
  });
  const words = kind === 'decline' ? 'bills.decline' : (`bills.${kindOfBill(bill)}.close` as const);
  return (
    <ActionDialog
      isCancellation={words === 'bills.request.close'}
      title={t(`${words}.title`)}
      help={t(`${words}.help`)}
      confirmLabel={t(`${words}.label`)}
      action={ending}
      onConfirm={ending.run}
      onClose={onClose}
    />
  );
}

export function BillPrompt({ kind, ...props }: Props & BillAnswer): ReactNode {
  return kind === 'pay' ? <PaySheet {...props} /> : <EndDialog kind={kind} {...props} />;
}
