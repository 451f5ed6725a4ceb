// The PIN reset of the signed-in member.
import type { ReactNode } from 'react';
import { addressesOf } from '@domain/account/account';
import { pendingReset } from '@domain/account/pinReset';
import { useMe } from '@/hooks/account/useMe';
import { useNow } from '@/hooks/useClock';
import { PinResetSteps } from './PinResetSteps';

export function MyPinReset({ onLeave }: { onLeave(): void }): ReactNode {
  const now = useNow();
  const { account } = useMe();
  const reset = pendingReset(account?.pinReset ?? null, now());
  // A code to the other address would begin the wait again.
  const addresses = (account ? addressesOf(account) : []).filter(
    ({ kind }) => !reset || kind === reset.addressKind,
  );
  return <PinResetSteps addresses={addresses} onLeave={onLeave} />;
}
