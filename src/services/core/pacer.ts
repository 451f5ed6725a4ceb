// Commits what the rules pace. Each such write goes with the member's count of recent writes,
// which the rules let nobody understate.
import { serverTimestamp, type DocumentSnapshot, type WriteBatch } from 'firebase/firestore';
import { z } from 'zod';
import { countAfterWrite, MAX_BURST, type PacedKind } from '@domain/pacing';
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import type { Device } from '@/types/device';
import type { Database } from './database';

const pacingSchema = z.object({ recentWrites: z.number(), writeId: z.string() });

/** `subject` is the path of the paced document. The refusal `too-fast` means that nothing was written. */
export type Pacer = (subject: string, fill: (batch: WriteBatch) => unknown) => Promise<Result>;

interface Parts {
  userId: string;
  database: Database;
  device: Device;
}

function createPacer({ userId, database, device }: Parts, kind: PacedKind): Pacer {
  const path = paths.pacing(userId, kind);
  let recentWrites = 0;
  let lastWriteId: string | undefined;
  let answeredAt = performance.now();
  let denialsInDoubt = 0;
  const unanswered = new Set<Promise<Result>>();

  const commit: Pacer = async (subject, fill) => {
    // Only the time since the last answer has surely passed on the server too.
    const elapsedMs = unanswered.size > 0 ? 0 : performance.now() - answeredAt;
    const count = countAfterWrite(recentWrites, elapsedMs);
    if (count > MAX_BURST || denialsInDoubt > 0) return refuse('too-fast');
    recentWrites = count;

    const writeId = device.newId();
    const pacing = { recentWrites, subject, writeId, updatedAt: serverTimestamp() };
    const answer = database.commit((batch) => fill(batch.set(database.doc(path), pacing)));
    unanswered.add(answer);
    const written = await answer;
    unanswered.delete(answer);
    answeredAt = performance.now();
    if (written.ok) lastWriteId = writeId;
    return written;
  };

  // Other writes wait meanwhile, or the SDK would answer with one of them.
  async function fetchStored(): Promise<Result<DocumentSnapshot>> {
    denialsInDoubt += 1;
    await Promise.all(unanswered);
    return database.fetchDocument(path).finally(() => (denialsInDoubt -= 1));
  }

  /** Null when it was denied after another device, or an earlier run, had raised the count. */
  async function attempt(...write: Parameters<Pacer>): Promise<Result | null> {
    const written = await commit(...write);
    if (written.ok || written.reason !== 'not-allowed') return written;

    const expectedId = lastWriteId;
    const fetched = await fetchStored();
    if (!fetched.ok) return fetched;
    const [stored] = database.decode([fetched.value], pacingSchema);
    if (!stored || stored.writeId === expectedId) return written;
    recentWrites = Math.max(recentWrites, stored.recentWrites);
    lastWriteId = stored.writeId;
    answeredAt = performance.now();
    return null;
  }

  return async (...write) =>
    (await attempt(...write)) ?? (await attempt(...write)) ?? refuse('too-fast');
}

export function createPacers(parts: Parts): Record<PacedKind, Pacer> {
  return {
    calls: createPacer(parts, 'calls'),
    messages: createPacer(parts, 'messages'),
    reactions: createPacer(parts, 'reactions'),
  };
}
