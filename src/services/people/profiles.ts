// Fetches other members' profiles as they are needed.
import { keyBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { Semaphore } from 'es-toolkit/promise';
import type { StoreApi } from 'zustand/vanilla';
import { profileSchema, type Person } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { hasPassed, MINUTE_MS, type Instant } from '@domain/time';
import type { PeopleState } from '@/stores/peopleStore';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';

const FRESH_FOR_MS = 10 * MINUTE_MS;
const BACKGROUND_FETCHES_AT_ONCE = 8;

export interface Profiles {
  remember(people: Person[]): void;
  noteDeleted(userId: string): void;
  /** For someone on screen: fetched now, unless that was done a moment ago. */
  refresh(userId: string): void;
  /** For their own profile's screen: fetched now, however fresh. */
  reload(userId: string): void;
  /** For people who must be searchable: those never seen are fetched, a few at a time. */
  ensure(userIds: string[]): void;
}

export function createProfiles(context: MemberContext, store: StoreApi<PeopleState>): Profiles {
  const { clock, database, scope } = context;
  const freshUntil = new Map<string, Instant>();
  const background = new Semaphore(BACKGROUND_FETCHES_AT_ONCE);

  function remember(people: Person[]): void {
    const known = store.getState().people;
    const changed = people.filter((person) => !isEqual(person, known[person.id]));
    if (changed.length > 0)
      store.setState({ people: { ...known, ...keyBy(changed, ({ id }) => id) } });
  }

  function noteDeleted(id: string): void {
    remember([{ id, displayName: '', username: '', isAgent: false, isDeleted: true }]);
  }

  async function fetchIfStale(id: string): Promise<void> {
    if (!hasPassed(freshUntil.get(id) ?? 0, clock.now())) return;
    freshUntil.set(id, Infinity);
    const fetched = await withRetry(context, () => database.fetchDocument(paths.profile(id)));
    freshUntil.set(id, clock.now() + FRESH_FOR_MS);
    const [profile] = fetched.ok ? database.decode([fetched.value], profileSchema) : [];
    if (profile) remember([{ id, ...profile }]);
    else if (fetched.ok && !fetched.value.exists()) noteDeleted(id);
  }

  async function fetchInBackground(id: string): Promise<void> {
    await background.acquire();
    await fetchIfStale(id).finally(() => background.release());
  }

  return {
    remember,
    noteDeleted,
    refresh: (userId) => scope.run(fetchIfStale(userId)),
    reload(userId) {
      if (freshUntil.get(userId) !== Infinity) freshUntil.delete(userId);
      scope.run(fetchIfStale(userId));
    },
    ensure(userIds) {
      const { people } = store.getState();
      for (const id of userIds) if (!people[id]) scope.run(fetchInBackground(id));
    },
  };
}
