// Finding, adding and blocking people.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { personSchema, type Person } from '@domain/account/profile';
import { collections } from '@domain/paths';
import { edgeSchema, NO_EDGE, type Edge } from '@domain/people/reach';
import type { FollowSide } from '@domain/profiles/contracts';
import type { Result } from '@domain/result';
import { createPeopleStore, type PeopleState } from '@/stores/peopleStore';
import type { Action } from '../core/api';
import { startSync } from '../core/sync';
import type { AreaService, MemberContext } from '../core/memberContext';
import { pagesFrom, type FetchPage } from '../core/pages';
import { mirrorTable } from '../storage/mirror';
import { matchAddressBook, type AddressBookMatch } from './addressBook';
import { watchBlockedOrDeleted } from './blockChanges';
import { createProfiles, type Profiles } from './profiles';

const edgeDocumentSchema = edgeSchema.extend({
  otherId: z.string(),
  isDeleted: z.boolean().optional(),
});

export interface PeopleService extends AreaService {
  store: StoreApi<PeopleState>;
  profiles: Profiles;
  find(query: string): Promise<Result<Person>>;
  matchAddressBook(): Promise<Result<AddressBookMatch[]>>;
  setContact(userId: string, isContact: boolean): Promise<Result>;
  setBlocked(userId: string, isBlocked: boolean): Promise<Result>;
  setFollowed(userId: string, isFollowed: boolean): Promise<Result>;
  count: Action<'people.count'>;
  follows(userId: string, side: FollowSide): FetchPage<Person>;
  /** Tells an area to drop what it holds of someone who has just been blocked or deleted. */
  onBlockedOrDeleted(drop: (userId: string) => void): void;
}

export function createPeopleService(context: MemberContext): PeopleService {
  const { cache, request, database, scope } = context;
  const store = createPeopleStore();
  const profiles = createProfiles(context, store);
  const droppers: ((userId: string) => void)[] = [];

  function applyEdges(changes: (Partial<Edge> & { otherId: string; isDeleted?: boolean })[]): void {
    const edges = { ...store.getState().edges };
    for (const { otherId, isDeleted, ...change } of changes) {
      if (isDeleted) profiles.noteDeleted(otherId);
      edges[otherId] = { ...(edges[otherId] ?? NO_EDGE), ...change };
    }
    store.setState({ edges });
    profiles.ensure(changes.map(({ otherId }) => otherId));
  }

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
    async find(query) {
      const found = await request('people.find', { query });
      if (found.ok) profiles.remember([found.value]);
      return found;
    },
    async matchAddressBook() {
      const matches = await matchAddressBook(context);
      if (matches.ok) profiles.remember(matches.value.map(({ person }) => person));
      return matches;
    },
    async setContact(userId, isContact) {
      const changed = await request('people.setContact', { userId, isContact });
      if (changed.ok) applyEdges([{ otherId: userId, isContact }]);
      return changed;
    },
    onBlockedOrDeleted: (drop) => void droppers.push(drop),
    async setFollowed(userId, isFollowed) {
      const changed = await request('people.setFollowed', { userId, isFollowed });
      if (changed.ok) applyEdges([{ otherId: userId, isFollowed }]);
      return changed;
    },
    count: (input) => request('people.count', input),
    follows: (userId, side) =>
      pagesFrom((after) => request('people.listFollows', { userId, side, after })),
    async setBlocked(userId, isBlocked) {
      const changed = await request('people.setBlocked', { userId, isBlocked });
      if (changed.ok) applyEdges([{ otherId: userId, isBlocked }]);
      return changed;
    },
  };
}
