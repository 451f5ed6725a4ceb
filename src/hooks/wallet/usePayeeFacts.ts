// What the member should know of someone before paying them.
import { useEffect, useState } from 'react';
import type { ActionOutput } from '@domain/api';
import { useRequest } from '../useRequest';

export function usePayeeFacts(payeeId: string): ActionOutput<'wallet.checkPayee'> | undefined {
  const request = useRequest();
  const [facts, setFacts] = useState<ActionOutput<'wallet.checkPayee'>>();
  useEffect(
    () =>
      void request('wallet.checkPayee', { payeeId }).then(
        (answer) => answer.ok && setFacts(answer.value),
      ),
    [request, payeeId],
  );
  return facts;
}
