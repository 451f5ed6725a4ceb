// Finding, adding and blocking people.
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { personSchema } from '@domain/account/profile';
import { collections } from '@domain/paths';
import { MAX_CONTACTS_AT_ONCE } from '@domain/people/contracts';
import { edgeSchema, NO_EDGE, type Edge } from '@domain/people/reach';
import { DONE, type Result } from '@domain/result';
import { createPeopleStore, type PeopleState } from '@/stores/peopleStore';
import type { AreaService, MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';
import { startSync } from '../core/sync';
import { mirrorTable } from '../storage/mirror';
import { watchAccessChanges } from './accessChanges';
import { matchAddressBook, type AddressBook } from './addressBook';
import { watchBlockedOrDeleted } from './blockChanges';
import { createProfiles, type Profiles } from './profiles';

const edgeDocumentSchema = edgeSchema.extend({
  otherId: z.string(),
  isDeleted: z.boolean().optional(),
});

export interface PeopleService extends AreaService {
  store: StoreApi<PeopleState>;
  profiles: Profiles;
  follows: Mutations<{ userId: string; isFollowed: boolean }>;
  /** "Don't show this account". */
  hidings: Mutations<{ userId: string; isHidden: boolean }>;
  matchAddressBook(): Promise<Result<AddressBook>>;
  addContacts(userIds: string[]): Promise<Result>;
  /** Tells an area to drop what it holds of someone who has just been blocked or deleted. */
  onBlockedOrDeleted(drop: (userId: string) => void): void;
  /** The same for someone who has gone private, or has removed or blocked the member. */
  onAccessLost(drop: (userId: string) => void): void;
}

export function createPeopleService(context: MemberContext): PeopleService {
  const { cache, request, database, mutations, onSuccess, scope } = context;
  const store = createPeopleStore();
  const profiles = createProfiles(context, store);
  const droppers: ((userId: string) => void)[] = [];
  const accessDroppers: typeof droppers = [];

  function applyEdges(changes: (Partial<Edge> & { otherId: string; isDeleted?: boolean })[]): void {
    const edges = { ...store.getState().edges };
    for (const { otherId, isDeleted, ...change } of changes) {
      if (isDeleted) profiles.noteDeleted(otherId);
      edges[otherId] = { ...(edges[otherId] ?? NO_EDGE), ...change };
    }
    store.setState({ edges });
    profiles.ensure(changes.map(({ otherId }) => otherId));
  }

  onSuccess(['people.find', 'wallet.findMember'], (person) => profiles.remember([person]));
  onSuccess('people.listFollows', ({ items }) => profiles.remember(items));
  onSuccess('people.matchNumbers', (found) => profiles.remember(found.map(({ person }) => person)));
  onSuccess('reels.search', ({ people }) => profiles.remember(people));
  // Sync brings these too, but later than the screen that asked should show them.
  onSuccess(['people.setBlocked', 'people.setContact'], (_, { userId, ...change }) =>
    applyEdges([{ otherId: userId, ...change }]),
  );
  onSuccess('people.addContacts', ({ addedIds }) =>
    applyEdges(addedIds.map((otherId) => ({ otherId, isContact: true }))),
  );
  onSuccess('people.setFollowed', (state, { userId, isFollowed }) => {
    const isRequested = state === 'requested';
    applyEdges([{ otherId: userId, isFollowed: isFollowed && !isRequested, isRequested }]);
  });
  onSuccess('reels.setHidden', (_, { userId, isHidden }) =>
    applyEdges([{ otherId: userId, isHidden }]),
  );
  onSuccess('chats.startDirect', (_, { userId }) =>
    applyEdges([{ otherId: userId, mayAnswer: true }]),
  );

  return {
    store,
    profiles,
    async restore() {
      await Promise.all([
        mirrorTable(cache, store, 'people', personSchema),
        mirrorTable(cache, store, 'edges', edgeSchema),
      ]);
      // Only now, or every old block would count as new at each start.
      watchBlockedOrDeleted(store, (userId) => droppers.forEach((drop) => drop(userId)));
      watchAccessChanges(context, store, (userId) =>
        accessDroppers.forEach((drop) => drop(userId)),
      );
    },
    connect: () =>
      scope.run(
        startSync(context, {
          name: 'edges',
          source: database.collection(collections.edges(context.userId)),
          schema: edgeDocumentSchema,
          onNewDevice: 'everything',
          runsOffScreen: true,
          apply: applyEdges,
        }),
      ),
    follows: mutations.define({
      name: 'follows',
      schema: z.object({ userId: z.string(), isFollowed: z.boolean() }),
      keyOf: ({ userId }) => userId,
      send: (follow, chosenAt) => request('people.setFollowed', { ...follow, chosenAt }),
    }),
    hidings: mutations.define({
      name: 'hidings',
      schema: z.object({ userId: z.string(), isHidden: z.boolean() }),
      keyOf: ({ userId }) => userId,
      send: (hiding, chosenAt) => request('reels.setHidden', { ...hiding, chosenAt }),
    }),
    matchAddressBook: () => matchAddressBook(context, profiles),

    async addContacts(allIds) {
      for (const userIds of chunk(allIds, MAX_CONTACTS_AT_ONCE)) {
        const added = await request('people.addContacts', { userIds });
        if (!added.ok) return added;
      }
      return DONE;
    },
    onBlockedOrDeleted: (drop) => void droppers.push(drop),
    onAccessLost: (drop) => void accessDroppers.push(drop),
  };
}
