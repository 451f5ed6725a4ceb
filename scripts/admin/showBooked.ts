// Says what became of one of the operator's movements.
import type { Instant } from '@domain/time';
import { shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import { nameOf } from './adminContext';
import { dinars } from './wording';

export const BOOKING_MEANINGS = {
  'account-deleted': 'That account has been purged. Name its owner by their claim reference.',
  'frozen-by-operator': 'That wallet is frozen. Run `unfreeze` first.',
  'insufficient-balance': 'The wallet is empty.',
  'insufficient-float': 'The float is too low.',
  'key-reused': 'That voucher has already been used, with other details.',
};

export async function showBooked(entry: LedgerEntry, startedAt: Instant): Promise<void> {
  const { amountIqd, createdAt, refId, walletUserId } = entry;
  // Whoever repeats a command must not hand the cash over again.
  const isRepeat = createdAt < startedAt;
  const verdict = isRepeat ? `ALREADY booked at ${new Date(createdAt).toISOString()}` : 'Booked';
  const moved = `${dinars(Math.abs(amountIqd))} ${amountIqd > 0 ? 'to' : 'from'}`;
  console.log(
    `${verdict}: ${moved} ${await nameOf(walletUserId)}, reference ${shortReference(refId)}.`,
  );
}
