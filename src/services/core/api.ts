// Calls server actions. It never throws: no answer is the refusal `unreachable`.
import { httpsCallable } from 'firebase/functions';
import {
  callableOf,
  type ActionInput,
  type ActionName,
  type ActionOutput,
  type ActionReply,
  type ActionRequest,
} from '@domain/api';
import { refuse, type Refusal, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { Backend } from './backend';
import type { Clock } from './clock';

const TIMEOUT_MS = 25 * SECOND_MS;

export type Action<Name extends ActionName> = (
  input: ActionInput<Name>,
) => Promise<Result<ActionOutput<Name>>>;

export type SendRequest = <Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
) => Promise<Result<ActionOutput<Name>>>;

export function createRequest(
  getBackend: () => Backend,
  clock: Clock,
  onRefusal: (refusal: Refusal) => void,
): SendRequest {
  return async <Name extends ActionName>(action: Name, input: ActionInput<Name>) => {
    const callable = httpsCallable<ActionRequest, ActionReply<ActionOutput<Name>>>(
      getBackend().functions,
      callableOf(action),
      { timeout: TIMEOUT_MS },
    );
    const askedAt = Date.now();
    const reply = await callable({ action, input }).catch(() => null);
    if (!reply) return refuse('unreachable');

    const { result, serverNow } = reply.data;
    clock.correct(serverNow, askedAt);
    if (!result.ok) onRefusal(result);
    return result;
  };
}
