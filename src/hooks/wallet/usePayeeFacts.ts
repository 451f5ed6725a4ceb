// What the member should know of someone before paying them.
import type { ActionOutput } from '@domain/api';
import type { Result } from '@domain/result';
import { useActionAnswer } from '../useAnswer';

/** Null until the server has answered. */
export function usePayeeFacts(payeeId: string): Result<ActionOutput<'wallet.checkPayee'>> | null {
  return useActionAnswer('wallet.checkPayee', { payeeId }).result;
}
