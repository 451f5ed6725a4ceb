// Remembers when a member last decided something, so that an older choice, sent late by another
// of their devices, cannot undo it.
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { DAY_MS, storedInstant, type Instant } from '@domain/time';
import { unchangedSince, type Writes } from './commit';
import { digest } from './digest';
import type { Server } from './server';

const REMEMBERED_FOR_MS = 30 * DAY_MS;

export interface Choice {
  userId: string;
  /** What was decided about, such as `follow_<user id>`. */
  subject: string;
  chosenAt: Instant | undefined;
}

/** Call it in the commit that acts on the choice, even if that changes nothing. */
export async function recordChoice(
  { db, now }: Server,
  writes: Writes,
  { userId, subject, chosenAt = Infinity }: Choice,
): Promise<Result> {
  // A fast clock must not win against what comes after it.
  const at = Math.min(chosenAt, now());
  // Hashed, so that it does not name someone who is later purged.
  const stored = await db.doc(paths.choice(userId, digest(`${userId}:${subject}`))).get();
  const fields = { chosenAt: new Date(at), expiresAt: new Date(now() + REMEMBERED_FOR_MS) };
  if (!stored.exists) writes.create(stored.ref, fields);
  else if (at < storedInstant.parse(stored.get('chosenAt'))) return refuse('superseded');
  else writes.update(stored.ref, fields, unchangedSince(stored));
  return DONE;
}
