// Asking for a transfer back, and saying no. Each happens once and carries no words, so neither
// privacy nor a block stands in its way.
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { ledgerEntrySchema } from '@domain/wallet/ledger';
import { writeActivity } from '../activity/writeActivity';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { updateCard } from './cards';

const STEPS = {
  asked: { ownType: 'transferOut', follows: undefined, kind: 'returnAsked' },
  declined: { ownType: 'transferIn', follows: 'asked', kind: 'returnDeclined' },
} as const;

function markRequest(
  { db, now }: Server,
  userId: string,
  refId: string,
  returnRequest: keyof typeof STEPS,
): Promise<Result> {
  const { ownType, follows, kind } = STEPS[returnRequest];
  const entryPathOf = (ownerId: string): string => paths.ledgerEntry(paths.wallet(ownerId), refId);
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, entryPathOf(userId));
    const entry = decode(stored, ledgerEntrySchema);
    if (entry?.type !== ownType || !entry.counterpartyId) return refuse('not-allowed');
    if (entry.isReturned) return refuse('already-returned');
    if (entry.returnRequest !== follows) return entry.returnRequest ? DONE : refuse('not-allowed');
    const otherId = entry.counterpartyId;
    const [other] = await readAll(db, paths.account(otherId));
    if (!other.exists) return refuse('person-not-found');

    const card = { chatId: directChatId(userId, otherId), id: refId };
    await updateCard(db, writes, card, { kind: 'payment', returnRequest });
    writes.update(stored.ref, { returnRequest }, unchangedSince(stored));
    writes.update(db.doc(entryPathOf(otherId)), { returnRequest });
    writeActivity(db, writes, otherId, {
      kind,
      id: `${refId}-${returnRequest}`,
      actorId: userId,
      refId,
      amountIqd: Math.abs(entry.amountIqd),
      createdAt: now(),
    });
    return DONE;
  });
}

export const askForReturn: Handler<'wallet.askForReturn'> = {
  rateLimit: perHour(30),
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'asked'),
};

export const declineReturn: Handler<'wallet.declineReturn'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'declined'),
};
