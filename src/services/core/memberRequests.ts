// One member's requests. Areas listen for the answers, so that whoever sent one, what the device
// holds agrees with it.
import type { ActionInput, ActionName, ActionOutput } from '@domain/api';
import { refuse } from '@domain/result';
import type { SendRequest } from './api';
import type { Scope } from './scope';

type Listener<Name extends ActionName> = (
  output: ActionOutput<Name>,
  input: ActionInput<Name>,
) => unknown;

export interface MemberRequests {
  request: SendRequest;
  /** The request resolves only once its listeners have. */
  onSuccess<Name extends ActionName>(actions: Name | Name[], listener: Listener<Name>): void;
}

export function createMemberRequests(send: SendRequest, scope: Scope): MemberRequests {
  const listeners: { actions: ActionName[]; listener(output: unknown, input: unknown): unknown }[] =
    [];

  return {
    async request(action, input) {
      // After sign-out the token may be the next member's.
      if (scope.isClosed()) return refuse('signed-out');
      const result = await send(action, input);
      if (!result.ok) return result;
      const concerned = listeners.filter(({ actions }) => actions.includes(action));
      await Promise.all(concerned.map(({ listener }) => listener(result.value, input)));
      return result;
    },
    onSuccess: (actions, listener) =>
      void listeners.push({ actions: Array.isArray(actions) ? actions : [actions], listener }),
  };
}
