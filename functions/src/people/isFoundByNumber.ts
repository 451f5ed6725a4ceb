// Whether a member lets someone find them by their mobile number.
import type { Firestore } from 'firebase-admin/firestore';
import { checkReach } from './checkReach';

export async function isFoundByNumber(
  db: Firestore,
  seekerId: string,
  userId: string,
): Promise<boolean> {
  return (await checkReach(db, seekerId, userId, 'whoCanFindByNumber')).ok;
}
