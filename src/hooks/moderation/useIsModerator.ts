// Whether the server would let the member moderate just now.
import { useMe } from '../account/useMe';
import { useSuspension } from '../account/useSuspension';

export function useIsModerator(): boolean {
  const suspension = useSuspension();
  return useMe().account?.role === 'moderator' && suspension === null;
}
