// What turns the data of each format into the next.
import { typeOfChat } from '@domain/chats/conversation';
import { collectionGroups, collections } from '@domain/paths';
import { postSchema } from '@domain/posts/post';
import { billSchema, withDueIds } from '@domain/wallet/bill';
import { writeGroupList } from '../groups/roster';
import { startEncoding } from '../media/encodings';
import { unchangedSince } from '../platform/commit';
import { decodeItem } from '../platform/documents';
import { hashtagFieldOf } from '../posts/changePost';
import { LEDGER_STEPS } from './ledgerSteps';
import { PRIVACY_STEPS } from './privacySteps';
import type { MigrationStep } from './step';

export const MIGRATION_STEPS: MigrationStep[] = [
  ...LEDGER_STEPS,
  {
    // In format 1, only its author's phone could get an interrupted reel finished.
    name: 'unfinished-reels',
    toFormat: 2,
    documents: (db) => db.collection(collections.reels).where('state', '==', 'processing'),
    migrate: (server, writes, reel) =>
      startEncoding(server, writes, reel.get('authorId'), { kind: 'reel', id: reel.id }),
  },
  {
    // In format 1, a bill could not be found by who still owes it.
    name: 'due-bills',
    toFormat: 2,
    documents: (db) => db.collection(collections.bills).where('isClosed', '==', false),
    migrate(_server, writes, stored) {
      const bill = decodeItem(stored, billSchema);
      if (bill) writes.update(stored.ref, withDueIds(bill), unchangedSince(stored));
    },
  },
  {
    // Format 1 kept no list of each member's groups.
    name: 'group-lists',
    toFormat: 2,
    documents: (db) => db.collectionGroup(collectionGroups.members),
    migrate({ db }, writes, member) {
      const id: string = member.get('conversationId');
      if (typeOfChat(id) === 'direct' || member.get('ended') !== null) return;
      // Changes nothing, but fails if they have left meanwhile.
      writes.update(member.ref, { ended: null }, unchangedSince(member));
      writeGroupList({ db, writes, group: { id } }, member.id, true);
    },
  },
  {
    // In format 1, a post's hashtags were only words.
    name: 'post-hashtags',
    toFormat: 2,
    documents: (db) => db.collection(collections.posts),
    migrate(_server, writes, stored) {
      const post = decodeItem(stored, postSchema);
      if (post?.caption.includes('#'))
        writes.update(stored.ref, hashtagFieldOf(post), unchangedSince(stored));
    },
  },
  ...PRIVACY_STEPS,
];
