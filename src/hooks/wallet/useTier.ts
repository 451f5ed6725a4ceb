// The member's tier, and the operator's limits for each.
import { tierOf, type Tier, type Tiers } from '@domain/wallet/tiers';
import { useMe } from '../account/useMe';
import { useActionAnswer, type Answer } from '../useAnswer';
import { useBaghdadToday } from '../useClock';

/** Null until the device has the account. */
export function useTier(): Tier | null {
  const { account } = useMe();
  const today = useBaghdadToday();
  return account ? tierOf(account, today) : null;
}

export function useTiers(): Answer<Tiers> {
  return useActionAnswer('wallet.getTiers', {});
}
