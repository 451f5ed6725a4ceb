// Any server action, as a typed function.
import type { ActionInput, ActionName, ActionOutput } from '@domain/api';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';

export function useRequest<Name extends ActionName>(
  action: Name,
): (input: ActionInput<Name>) => Promise<Result<ActionOutput<Name>>> {
  const { request } = useMember();
  return (input) => request(action, input);
}
