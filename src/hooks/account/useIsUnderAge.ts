// Whether the signed-in member is under 18.
import { isUnderAge } from '@domain/account/account';
import { useNow } from '../useClock';
import { useMe } from './useMe';

export function useIsUnderAge(): boolean {
  const { account } = useMe();
  const now = useNow();
  return account !== null && isUnderAge(account, now());
}
