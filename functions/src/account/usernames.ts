// Who may take a username.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isReservedUsername, type ProfileForm } from '@domain/account/profile';
import { DONE, refuse, type Result } from '@domain/result';
import { termsOf } from '@domain/searchTerms';
import { decode } from '../platform/documents';
import { ownerSchema } from './addresses';

export function mayTakeUsername(userId: string, username: string, index: DocumentSnapshot): Result {
  const owner = decode(index, ownerSchema);
  const isAvailable = owner ? owner.userId === userId : !isReservedUsername(username);
  return isAvailable ? DONE : refuse('username-taken');
}

/** A username's index document, through which Explore also finds its owner by name. */
export function usernameEntry(
  userId: string,
  { displayName, username }: Pick<ProfileForm, 'displayName' | 'username'>,
): object {
  return { userId, searchTerms: [...new Set([displayName, username].flatMap(termsOf))] };
}
