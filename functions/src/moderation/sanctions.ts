// An author's side of a decision: reading why, and appealing once.
import { orderBy } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  CASE_RETENTION_MS,
  caseSchema,
  reasonGivenIn,
  type Sanction,
} from '@domain/moderation/case';
import { isRemovable } from '@domain/moderation/report';
import { collections, paths } from '@domain/paths';
import { DONE, refuse, succeed } from '@domain/result';
import { storedInstant, type Instant } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

const MAX_LISTED = 300;

// Format 1 kept only when a case would go.
function decidedAtOf(stored: DocumentSnapshot): Instant {
  const decidedAt = storedInstant.safeParse(stored.get('decidedAt')).data;
  return decidedAt ?? storedInstant.parse(stored.get('expiresAt')) - CASE_RETENTION_MS;
}

function sanctionOf(stored: DocumentSnapshot): Sanction | null {
  const decided = decodeItem(stored, caseSchema);
  if (!decided?.decision) return null;
  const { id, target, excerpt, decision, appeal } = decided;
  return {
    caseId: id,
    decidedAt: decidedAtOf(stored),
    reason: reasonGivenIn(decided),
    // What was reported can point to who reported it, so it is named only if it has gone anyway.
    removed: decision.removesContent && isRemovable(target) ? { target, excerpt } : null,
    term: decision.sentence?.term ?? null,
    appealState: appeal?.state ?? null,
  };
}

export const listSanctions: Handler<'moderation.listSanctions'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run({ db }, { userId }) {
    const { docs } = await db
      .collection(collections.cases)
      .where('authorId', '==', userId)
      .where('state', '==', 'actioned')
      .limit(MAX_LISTED)
      .get();
    const sanctions = docs.flatMap((stored) => sanctionOf(stored) ?? []);
    return succeed(orderBy(sanctions, ['decidedAt'], ['desc']));
  },
};

export const appealSanction: Handler<'moderation.appeal'> = {
  rateLimit: perHour(30),
  allowsSuspended: true,
  run: ({ db }, { userId }, { caseId, words }) =>
    commitOptimistically(db, async (writes) => {
      const [stored] = await readAll(db, paths.case(caseId));
      const decided = decode(stored, caseSchema);
      if (decided?.authorId !== userId || decided.state !== 'actioned')
        return refuse('not-allowed');
      // A repeat after a lost reply is not a second appeal.
      const isRepeat = decided.appeal?.state === 'open' && decided.appeal.words === words;
      if (decided.appeal) return isRepeat ? DONE : refuse('already-appealed');

      const appealed = {
        appeal: { words, state: 'open' },
        decidedAt: new Date(decidedAtOf(stored)),
        expiresAt: FieldValue.delete(),
      };
      writes.update(stored.ref, appealed, unchangedSince(stored));
      return DONE;
    }),
};
