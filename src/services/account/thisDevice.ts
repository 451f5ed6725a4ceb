// Learns which of the account's sessions is this device's, and keeps its last use up to date.
import type { StoreApi } from 'zustand/vanilla';
import { claimsOf, sessionIdOf, type DeviceDetails } from '@domain/account/sessions';
import { refuse, succeed } from '@domain/result';
import { hasPassed, HOUR_MS, MINUTE_MS } from '@domain/time';
import type { AccountState } from '@/stores/accountStore';
import type { Backend } from '../core/backend';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';

const RECORD_EVERY_MS = HOUR_MS;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

export interface DeviceIdentity {
  describeDevice(): DeviceDetails;
  getBackend(): Backend;
}

export async function trackThisDevice(
  context: MemberContext,
  store: StoreApi<AccountState>,
  { describeDevice, getBackend }: DeviceIdentity,
): Promise<void> {
  const { attention, clock, request, scope } = context;
  let triedAt = 0;

  function recordUseIfDue(): void {
    const { account, sessionId } = store.getState();
    if (!account || !sessionId || !attention.getState().isInForeground) return;
    const recordedAt = account.sessions[sessionId]?.lastUsedAt ?? 0;
    const dueAt = Math.max(recordedAt + RECORD_EVERY_MS, triedAt + RETRY_AFTER_MS);
    if (!hasPassed(dueAt, clock.now())) return;
    triedAt = clock.now();
    scope.run(request('account.recordUse', { device: describeDevice() }));
  }

  // An old token is refreshed first, which needs the network.
  const token = await withRetry(context, async () => {
    const reading = getBackend().auth.currentUser?.getIdTokenResult();
    return reading?.then(succeed, () => refuse('unreachable')) ?? refuse('signed-out');
  });
  if (!token.ok || scope.isClosed()) return;
  store.subscribe(recordUseIfDue);
  scope.onClose(attention.subscribe(recordUseIfDue));
  store.setState({ sessionId: sessionIdOf(claimsOf(token.value.claims)) });
}
