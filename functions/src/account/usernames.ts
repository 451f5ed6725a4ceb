// Who may take a username.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isReservedUsername } from '@domain/account/profile';
import { DONE, refuse, type Result } from '@domain/result';
import { decode } from '../platform/documents';
import { ownerSchema } from './addresses';

export function mayTakeUsername(userId: string, username: string, index: DocumentSnapshot): Result {
  const owner = decode(index, ownerSchema);
  const isAvailable = owner ? owner.userId === userId : !isReservedUsername(username);
  return isAvailable ? DONE : refuse('username-taken');
}
