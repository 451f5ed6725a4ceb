// Merges a queued choice into one of the member's own documents.
import { serverTimestamp, setDoc, type DocumentSnapshot } from 'firebase/firestore';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import { refusalOf, type Database } from '../core/database';

/** The rules give no reason, so `explainDenial` works it out from what is stored. */
export async function writeChoice(
  database: Database,
  path: string,
  fields: object,
  explainDenial: (stored: DocumentSnapshot) => Refusal,
): Promise<Result> {
  const written = await setDoc(
    database.doc(path),
    { ...fields, updatedAt: serverTimestamp() },
    { merge: true },
  ).then(() => DONE, refusalOf);
  if (written.ok || written.reason !== 'not-allowed') return written;

  const stored = await database.fetchDocument(path);
  if (stored.ok) return explainDenial(stored.value);
  // Nothing else keeps a member from reading their own document.
  return stored.reason === 'not-allowed' ? refuse('session-ended') : stored;
}
