// Sends the bill that a form describes. Trying again sends one bill.
import { useState } from 'react';
import { useAppServices } from '@/context/services';
import { attributed } from '@/i18n/bidi';
import type { Unsigned } from '@/services/wallet/chatMoney';
import { usePerson } from '../people/usePerson';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';

type Draft = Unsigned<'wallet.sendBill'>;

export function useSendBill(onSent: () => void): RunningAction<[Draft]> {
  const sendBill = useRequest('wallet.sendBill');
  const [idempotencyKey] = useState(useAppServices().device.newId);
  const sending = useAction((draft: Draft) => sendBill({ ...draft, idempotencyKey }), {
    success: onSent,
  });
  const { error, refusal } = sending;
  const concerned = usePerson(refusal?.userId ?? null);
  return {
    ...sending,
    error: error && concerned ? attributed(concerned.displayName, error) : error,
  };
}
