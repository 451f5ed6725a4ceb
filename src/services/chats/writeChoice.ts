// Merges a queued choice into one of the member's own documents.
import { serverTimestamp, type DocumentSnapshot, type WriteBatch } from 'firebase/firestore';
import { refuse, type Refusal, type Result } from '@domain/result';
import type { Database } from '../core/database';
import type { Pacer } from '../core/pacer';

/** The rules give no reason, so `explainDenial` works it out from what is stored. */
export async function writeChoice(
  database: Database,
  path: string,
  fields: object,
  { explainDenial, pacer }: { explainDenial(stored: DocumentSnapshot): Refusal; pacer?: Pacer },
): Promise<Result> {
  const document = database.doc(path);
  const fill = (batch: WriteBatch): WriteBatch =>
    batch.set(document, { ...fields, updatedAt: serverTimestamp() }, { merge: true });
  const written = await (pacer ? pacer(path, fill) : database.commit(fill));
  if (written.ok || written.reason !== 'not-allowed') return written;

  const stored = await database.fetchDocument(path);
  if (stored.ok) return explainDenial(stored.value);
  // Nothing else keeps a member from reading their own document.
  return stored.reason === 'not-allowed' ? refuse('session-ended') : stored;
}
