// Sends the bill or the sulfa that a form describes. Trying again sends only one.
import { useState } from 'react';
import type { ActionInput } from '@domain/api';
import { useAppServices } from '@/context/services';
import { attributed } from '@/i18n/bidi';
import type { Unsigned } from '@/services/wallet/chatMoney';
import { usePerson } from '../people/usePerson';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';

export function useAskInChat<Name extends 'wallet.sendBill' | 'sulfa.propose'>(
  action: Name,
  onSent: () => void,
): RunningAction<[Unsigned<Name>]> {
  const send = useRequest(action);
  const [idempotencyKey] = useState(useAppServices().device.newId);
  const sending = useAction(
    (draft: Unsigned<Name>) => send({ ...draft, idempotencyKey } as ActionInput<Name>),
    {
      success: onSent,
    },
  );
  const { error, refusal } = sending;
  const concerned = usePerson(refusal?.userId ?? null);
  return {
    ...sending,
    error: error && concerned ? attributed(concerned.displayName, error) : error,
  };
}
