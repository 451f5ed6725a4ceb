// Signing in with a one-time code.
import { signInWithCustomToken } from 'firebase/auth';
import type { Address } from '@domain/account/address';
import type { DeviceDetails } from '@domain/account/sessions';
import type { ActionInput, ActionOutput } from '@domain/api';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { Instant } from '@domain/time';
import type { SendRequest } from '../core/api';
import type { Backend } from '../core/backend';
import type { PinLock } from './pinLock';

export interface SignIn {
  requestCode(address: Address): Promise<Result<ActionOutput<'requestCode'>>>;
  verifyCode(proof: ActionInput<'verifyCode'>): Promise<Result>;
  /** Gives the end of the wait, or null once the PIN is new. */
  resetPin(proof: ActionInput<'account.resetPin'>): Promise<Result<{ readyAt: Instant } | null>>;
}

export function createSignIn(
  request: SendRequest,
  getBackend: () => Backend,
  { describeDevice, pinLock }: { describeDevice(): DeviceDetails; pinLock: PinLock },
): SignIn {
  // A code works once, so its token is kept in case the network drops before it is used.
  let unused: { proof: string; token: string } | null = null;
  let isForMembersOnly: boolean | undefined;

  return {
    async requestCode(address) {
      const sent = await request('requestCode', { address, language: describeDevice().language });
      if (sent.ok) ({ isForMembersOnly } = sent.value);
      // The code sent a moment ago is still good, so carry on to where it is typed.
      const wasJustSent = !sent.ok && sent.reason === 'code-too-soon';
      return wasJustSent && sent.retryAt
        ? succeed({ resendAt: sent.retryAt, isForMembersOnly })
        : sent;
    },
    async verifyCode(input) {
      const proof = JSON.stringify(input);
      if (unused?.proof !== proof) {
        const verified = await request('verifyCode', { ...input, device: describeDevice() });
        if (!verified.ok) {
          const { reason, retryAt } = verified;
          if (reason === 'pin-locked' && retryAt) pinLock.set(retryAt, input.address.value);
          return verified;
        }
        unused = { proof, token: verified.value.token };
      }
      try {
        await signInWithCustomToken(getBackend().auth, unused.token);
      } catch {
        return refuse('unreachable');
      }
      unused = null;
      return DONE;
    },
    async resetPin(input) {
      const reset = await request('account.resetPin', { ...input, device: describeDevice() });
      if (!reset.ok) return reset;
      if ('readyAt' in reset.value) return succeed(reset.value);
      const { token } = reset.value;
      // The PIN is new even if this fails, and an ordinary sign-in will take it.
      if (token) await signInWithCustomToken(getBackend().auth, token).catch(() => null);
      return DONE;
    },
  };
}
