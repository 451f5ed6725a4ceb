// The card that a member's tier rests on.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';

export function identityCardsOf(db: Firestore, userId: string): Query {
  return db.collection(collections.identityCards).where('userId', '==', userId);
}
