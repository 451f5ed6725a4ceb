// What the member should know of someone before paying them.
import type { ActionOutput } from '@domain/api';
import { useActionAnswer } from '../useAnswer';

export function usePayeeFacts(payeeId: string): ActionOutput<'wallet.checkPayee'> | undefined {
  const { result } = useActionAnswer('wallet.checkPayee', { payeeId });
  return result?.ok ? result.value : undefined;
}
