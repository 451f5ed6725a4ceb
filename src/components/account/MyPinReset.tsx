// The PIN reset of the signed-in member.
import type { ReactNode } from 'react';
import { pendingReset } from '@domain/account/pinReset';
import { useMe } from '@/hooks/account/useMe';
import { useNow } from '@/hooks/useClock';
import { PinResetSteps } from './PinResetSteps';

export function MyPinReset({ onLeave }: { onLeave(): void }): ReactNode {
  const now = useNow();
  const { account } = useMe();
  const reset = pendingReset(account?.pinReset ?? null, now());
  // A code to the other address would begin the wait again.
  const kinds = reset ? [reset.addressKind] : (['phone', 'email'] as const);
  const addresses = kinds.flatMap((kind) =>
    account?.[kind] ? [{ kind, value: account[kind] }] : [],
  );
  return <PinResetSteps addresses={addresses} onLeave={onLeave} />;
}
