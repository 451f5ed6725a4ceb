// Sends requests to server actions. It never throws: no answer is the refusal `unreachable`, and an
// error from the server is `server-fault`.
import { httpsCallable } from 'firebase/functions';
import {
  callableOf,
  type ActionInput,
  type ActionName,
  type ActionOutput,
  type ActionReply,
  type ActionRequest,
} from '@domain/api';
import { BUILD } from '@domain/builds';
import { refuse, type Refusal, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { Backend } from './backend';
import type { Clock } from './clock';

const TIMEOUT_MS = 25 * SECOND_MS;
// The SDK gives no answer and HTTP 500 the same code. Only its message has the status, 0 for none.
const HAS_HTTP_STATUS = / \[\d{3}\]$/;

export type SendRequest = <Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
) => Promise<Result<ActionOutput<Name>>>;

export function createRequest(
  getBackend: () => Backend,
  clock: Clock,
  on: { refusal(refusal: Refusal): void; fault(error: Error): void },
): SendRequest {
  return async <Name extends ActionName>(action: Name, input: ActionInput<Name>) => {
    const callable = httpsCallable<ActionRequest, ActionReply<ActionOutput<Name>>>(
      getBackend().functions,
      callableOf(action),
      { timeout: TIMEOUT_MS },
    );
    const askedAt = Date.now();
    return callable({ action, input, build: BUILD }).then(
      ({ data: { result, serverNow } }) => {
        clock.correct(serverNow, askedAt);
        if (!result.ok) on.refusal(result);
        return result;
      },
      (error: Error) => {
        if (!HAS_HTTP_STATUS.test(error.message)) return refuse('unreachable');
        on.fault(error);
        return refuse('server-fault');
      },
    );
  };
}
