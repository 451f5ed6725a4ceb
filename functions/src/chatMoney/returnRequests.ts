// Asking for a transfer or a top-up back, and saying no. Each happens once and carries no words,
// so neither privacy nor a block stands in its way.
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { hasPassed } from '@domain/time';
import { ledgerEntrySchema, reversalDeadline } from '@domain/wallet/ledger';
import { writeActivity } from '../activity/writeActivity';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { updateCard } from './cards';

// By what the other person is told. `sides` are the member's ledger account and the other's.
const STEPS = {
  returnAsked: { ownType: 'transferOut', sides: ['wallet', 'wallet'], returnRequest: 'asked' },
  returnDeclined: { ownType: 'transferIn', sides: ['wallet', 'wallet'], returnRequest: 'declined' },
  reversalAsked: { ownType: 'topup', sides: ['float', 'wallet'], returnRequest: 'asked' },
  reversalDeclined: { ownType: 'topup', sides: ['wallet', 'float'], returnRequest: 'declined' },
} as const;

function markRequest(
  { db, now }: Server,
  userId: string,
  refId: string,
  kind: keyof typeof STEPS,
): Promise<Result> {
  const { ownType, sides, returnRequest } = STEPS[kind];
  const [ownSide, otherSide] = sides;
  const follows = returnRequest === 'declined' ? 'asked' : undefined;
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.ledgerEntry(paths[ownSide](userId), refId));
    const entry = decode(stored, ledgerEntrySchema);
    if (entry?.type !== ownType || !entry.counterpartyId) return refuse('not-allowed');
    if (entry.isReturned) return refuse('already-returned');
    if (entry.returnRequest !== follows) return entry.returnRequest ? DONE : refuse('not-allowed');
    if (kind === 'reversalAsked' && hasPassed(reversalDeadline(entry), now())) {
      return refuse('reversal-too-late');
    }

    const otherId = entry.counterpartyId;
    const [other, theirs] = await readAll(
      db,
      paths.account(otherId),
      paths.ledgerEntry(paths.wallet(otherId), refId),
    );
    if (!other.exists) return refuse('person-not-found');

    const card = { chatId: directChatId(userId, otherId), id: refId };
    await updateCard(db, writes, card, { kind: 'payment', returnRequest });
    writes.update(stored.ref, { returnRequest }, unchangedSince(stored));
    writes.update(db.doc(paths.ledgerEntry(paths[otherSide](otherId), refId)), { returnRequest });
    writeActivity(db, writes, otherId, {
      kind,
      id: `${refId}-${returnRequest}`,
      actorId: userId,
      ...(theirs.get('isNameOnly') && { isNameOnly: true }),
      refId,
      amountIqd: Math.abs(entry.amountIqd),
      createdAt: now(),
    });
    return DONE;
  });
}

export const askForReturn: Handler<'wallet.askForReturn'> = {
  rateLimit: perHour(30),
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'returnAsked'),
};

export const declineReturn: Handler<'wallet.declineReturn'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'returnDeclined'),
};

export const askToReverse: Handler<'agents.askToReverse'> = {
  rateLimit: perHour(30),
  role: 'agent',
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'reversalAsked'),
};

export const declineReversal: Handler<'wallet.declineReversal'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  run: (server, { userId }, { refId }) => markRequest(server, userId, refId, 'reversalDeclined'),
};
