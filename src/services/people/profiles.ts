// Fetches other members' profiles as they are needed, into the one record that every screen shows.
import { QueryObserver } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { Semaphore } from 'es-toolkit/promise';
import type { StoreApi } from 'zustand/vanilla';
import { profileSchema, type Person } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { isBlank } from '@domain/text';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import type { PeopleState } from '@/stores/peopleStore';
import type { MemberContext } from '../core/memberContext';
import { answerOf } from '../core/queries';
import { watchOnceOnline } from '../core/watchOnceOnline';

const FRESH_FOR_MS = 10 * MINUTE_MS;
const LINGER_MS = 20 * SECOND_MS;
const BACKGROUND_FETCHES_AT_ONCE = 8;

export interface Profiles {
  /** For people who have just come from the server. */
  remember(people: Person[]): void;
  noteDeleted(userId: string): void;
  /** From now on these people are shown by these names, and everyone else by their own. */
  setSavedNames(namesById: Map<string, string>): void;
  /** For someone on screen, until the returned function is called. */
  watch(userId: string): () => void;
  /** For someone whose reels or posts are on screen: listens, to hear at once if they are withdrawn. */
  listen(userId: string): () => void;
  /** Fetches those on screen whose record is old. */
  refreshWatched(): void;
  /** Fetched now, unless that was done a moment ago. */
  refresh(userId: string): void;
  /** For their own profile's screen: fetched now, however fresh. */
  reload(userId: string): void;
  /** For people who must be searchable: those never seen are fetched, a few at a time. */
  ensure(userIds: string[]): void;
}

interface PersonQuery {
  queryKey: string[];
  queryFn(): Promise<null>;
}

function withSavedName({ profileName, ...person }: Person, savedName = ''): Person {
  const ownName = profileName ?? person.displayName;
  return isBlank(savedName) || person.isDeleted
    ? { ...person, displayName: ownName }
    : { ...person, displayName: savedName, profileName: ownName };
}

export function createProfiles(
  { connection, database, queries, scope }: MemberContext,
  store: StoreApi<PeopleState>,
): Profiles {
  const background = new Semaphore(BACKGROUND_FETCHES_AT_ONCE);
  queries.setQueryDefaults(['person'], { staleTime: FRESH_FOR_MS, gcTime: FRESH_FOR_MS });

  function savedNameOf(id: string): string | undefined {
    const known = store.getState().people[id];
    return known?.profileName === undefined ? undefined : known.displayName;
  }

  function set(people: Person[], nameOf = savedNameOf): void {
    const known = store.getState().people;
    const changed = people
      .map((person) => withSavedName(person, nameOf(person.id)))
      .filter((person) => !isEqual(person, known[person.id]));
    if (changed.length > 0)
      store.setState({ people: { ...known, ...keyBy(changed, ({ id }) => id) } });
  }

  function noteDeleted(id: string): void {
    set([{ id, displayName: '', username: '', isAgent: false, isDeleted: true }]);
  }

  // The record is in the store, since chats need it offline. Its query knows only how old it is.
  const queryOf = (id: string): PersonQuery => ({
    queryKey: ['person', id],
    async queryFn() {
      const fetched = await answerOf(connection, () => database.fetchDocument(paths.profile(id)));
      const [profile] = fetched.ok ? database.decode([fetched.value], profileSchema) : [];
      if (profile) set([{ id, ...profile }]);
      else if (fetched.ok && !fetched.value.exists()) noteDeleted(id);
      return null;
    },
  });

  const listeners = new Map<string, { users: number; stop(): void }>();

  function listen(id: string): () => void {
    const listener = listeners.get(id) ?? {
      users: 0,
      stop: watchOnceOnline({ connection, scope }, () =>
        database.watchDocument(paths.profile(id), profileSchema, {
          onValue: (profile) => profile && set([{ id, ...profile }]),
        }),
      ),
    };
    listener.users += 1;
    listeners.set(id, listener);
    // It lingers, since each new start costs a read.
    return () =>
      void scope.after(LINGER_MS, () => {
        listener.users -= 1;
        if (listener.users > 0) return;
        listener.stop();
        listeners.delete(id);
      });
  }

  async function fetchInBackground(id: string): Promise<void> {
    await background.acquire();
    await queries.prefetchQuery(queryOf(id)).finally(() => background.release());
  }

  return {
    remember(people) {
      set(people);
      for (const { id } of people) queries.setQueryData(queryOf(id).queryKey, null);
    },
    noteDeleted,
    setSavedNames: (namesById) =>
      set(Object.values(store.getState().people), (id) => namesById.get(id)),
    watch: (userId) => new QueryObserver(queries, queryOf(userId)).subscribe(noop),
    listen,
    refreshWatched: () =>
      scope.run(
        queries.refetchQueries(
          { queryKey: ['person'], type: 'active', stale: true },
          { cancelRefetch: false },
        ),
      ),
    refresh: (userId) => scope.run(queries.prefetchQuery(queryOf(userId))),
    reload: (userId) => scope.run(queries.prefetchQuery({ ...queryOf(userId), staleTime: 0 })),
    ensure(userIds) {
      const { people } = store.getState();
      for (const id of userIds) if (!people[id]) scope.run(fetchInBackground(id));
    },
  };
}
