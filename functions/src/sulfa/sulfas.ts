// Changes a sulfa together with its card, and tells its members.
import { randomUUID } from 'node:crypto';
import type { SulfaEvent } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import {
  payoutIqd,
  storedSulfaSchema,
  sulfaSchema,
  type StoredSulfa,
  type Sulfa,
} from '@domain/sulfa/sulfa';
import { writeActivity } from '../activity/writeActivity';
import { updateCard } from '../chatMoney/cards';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

export function tellMembers(
  { db, now }: Server,
  writes: Writes,
  sulfa: Sulfa,
  { event, actorId, toIds }: { event: SulfaEvent; actorId: string; toIds?: string[] },
): void {
  for (const userId of toIds ?? sulfa.memberIds.filter((id) => id !== actorId)) {
    writeActivity(db, writes, userId, {
      kind: 'sulfa',
      id: randomUUID(),
      actorId,
      event,
      sulfaId: sulfa.id,
      amountIqd: event === 'yourTurn' ? payoutIqd(sulfa) : sulfa.amountIqd,
      createdAt: now(),
    });
  }
}

export function rewriteSulfa(
  { db }: Server,
  sulfaId: string,
  change: (sulfa: StoredSulfa, writes: Writes) => Promise<Result<StoredSulfa>>,
): Promise<Result> {
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.sulfa(sulfaId));
    const before = decode(stored, storedSulfaSchema);
    const changed = before ? await change(before, writes) : refuse('not-allowed');
    if (!changed.ok) return changed;
    if (changed.value === before) return DONE;
    const sulfa = sulfaSchema.parse(changed.value);
    writes.update(stored.ref, storedSulfaSchema.encode(changed.value), unchangedSince(stored));
    await updateCard(db, writes, sulfa, { kind: 'sulfa', sulfa });
    return DONE;
  });
}
