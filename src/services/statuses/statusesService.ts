// Statuses: the rings on one listener, each status fetched when it is wanted, and who saw what.
import { union } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { pickBy } from 'es-toolkit/object';
import { limit, orderBy, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { z } from 'zod';
import { collectionGroups, collections, paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import {
  ringSchema,
  STATUS_LIFE_MS,
  statusSchema,
  viewingSchema,
  type Ring,
  type Viewing,
} from '@domain/statuses/status';
import { hasPassed, type Instant } from '@domain/time';
import { createStatusesStore, type StatusesStore } from '@/stores/statusesStore';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';
import { takeTurns } from '@/utils/takeTurns';
import type { AreaService, MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';
import { withRetry } from '../core/retry';
import { startSync } from '../core/sync';
import type { MediaService } from '../media/mediaService';
import { whenEncoded } from '../media/whenEncoded';
import type { PeopleService } from '../people/peopleService';
import { mirrorTable, mirrorValue } from '../storage/mirror';
import { createRingKeeper } from './ringKeeper';

const VIEWINGS_FETCHED = 300;

export interface StatusesService extends AreaService {
  store: StatusesStore;
  /** Puts the status in the store, or marks it as gone. */
  load(statusId: string): void;
  /** Loads it with its file. */
  preload(statusId: string): void;
  markSeen(statusId: string): void;
  viewings(statusId: string): FetchPage<Viewing>;

  /** Resolves to the key of its video with a picture laid over it. */
  flatten(statusId: string, overlayUri: string): Promise<Result<string>>;
}

export function createStatusesService(
  context: MemberContext,
  { media: { downloads, uploads }, people }: { media: MediaService; people: PeopleService },
): StatusesService {
  const { userId, attention, cache, request, clock, database, scope } = context;
  const store = createStatusesStore();
  const keeper = createRingKeeper(context, store, downloads);
  const inTurn = takeTurns();
  context.onSuccess('statuses.delete', (_, { statusId }) => keeper.drop([statusId]));

  const viewings = context.mutations.define({
    name: 'viewings',
    schema: z.object({ statusId: z.string() }),
    keyOf: ({ statusId }) => statusId,
    async send({ statusId }) {
      const viewing = { statusId, viewerId: userId, viewedAt: serverTimestamp() };
      // Denied if another device saw it first, or it has just gone.
      await setDoc(database.doc(paths.viewing(statusId, userId)), viewing).catch(noop);
      return DONE;
    },
  });

  async function fetchOnce(id: string): Promise<void> {
    if (id in store.getState().statuses) return;
    const fetched = await withRetry(context, () => database.fetchDocument(paths.status(id)));
    if (!fetched.ok || !fetched.value.exists()) return keeper.drop([id]);
    const status = statusSchema.safeParse(fetched.value.data()).data;
    if (!status)
      return store.setState(({ unsupportedIds }) => ({
        unsupportedIds: union(unsupportedIds, [id]),
      }));
    // One that was withdrawn meanwhile stays gone.
    store.setState(({ statuses }) => ({ statuses: { [id]: status, ...statuses } }));
    keeper.expire();
  }
  const load = (id: string): Promise<void> => inTurn(id, () => fetchOnce(id));

  async function preload(id: string): Promise<void> {
    await load(id);
    const key = store.getState().statuses[id]?.scene.media?.mediaKey;
    if (key) await downloads.fetch({ key, messageRef: messageRefOfStatus(id) });
  }

  function noteSeen(seen: Record<string, Instant>): void {
    const all = { ...store.getState().seenStatuses, ...seen };
    const isRecent = (at: Instant): boolean => !hasPassed(at + STATUS_LIFE_MS, clock.now());
    store.setState({ seenStatuses: pickBy(all, isRecent) as typeof all });
  }

  async function apply(rings: Ring[]): Promise<void> {
    const pointers = rings.flatMap((ring) => Object.values(ring.pointers));
    // Any reply corrects a fast clock, which would otherwise drop a status that is still live.
    if (pointers.some(({ expiresAt }) => hasPassed(expiresAt, clock.now()))) {
      await withRetry(context, () => request('chats.tellTime', {}));
    }
    keeper.apply(rings);
  }

  /** A new device learns what the member has seen on another. */
  async function finishFirstSync(): Promise<void> {
    if (store.getState().hasRings) return;
    if (Object.keys(store.getState().rings).length > 0) {
      const own = query(
        database.group(collectionGroups.viewings),
        where('viewerId', '==', userId),
        limit(VIEWINGS_FETCHED),
      );
      const page = await withRetry(context, () => database.fetchPage(own));
      const viewings = page.ok ? database.decode(page.value, viewingSchema) : [];
      noteSeen(Object.fromEntries(viewings.map(({ statusId, viewedAt }) => [statusId, viewedAt])));
    }
    store.setState({ hasRings: true });
  }

  return {
    store,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'hasRings', z.boolean()),
        mirrorValue(cache, store, 'seenStatuses', z.record(z.string(), z.number())),
        mirrorTable(cache, store, 'rings', z.output(ringSchema)),
      ]).then(keeper.expire),
    connect() {
      people.onBlockedOrDeleted(keeper.dropAuthor);
      scope.onClose(attention.subscribe(keeper.expire));
      scope.run(
        startSync(context, {
          name: 'rings',
          source: database.collection(collections.rings(userId)),
          schema: ringSchema,
          onNewDevice: 'everything',
          apply,
          onCaughtUp: () => scope.run(finishFirstSync()),
        }),
      );
    },
    load: (id) => scope.run(load(id)),
    preload: (id) => scope.run(preload(id)),
    markSeen(statusId) {
      if (statusId in store.getState().seenStatuses) return;
      noteSeen({ [statusId]: clock.now() });
      viewings.add({ statusId });
    },
    viewings: (statusId) =>
      pagesOf(
        database,
        () =>
          query(database.collection(collections.viewings(statusId)), orderBy('viewedAt', 'desc')),
        viewingSchema,
      ),
    async flatten(statusId, overlayUri) {
      // As a document, it stays see-through.
      const kept = await uploads.keep('document', overlayUri);
      if (!kept.ok) return kept;
      const sent = await uploads.send(kept.value);
      const flat = sent.ok
        ? await whenEncoded(context, { kind: 'status', id: statusId }, () =>
            request('flattenStatus', { statusId, overlayKey: sent.value.mediaKey }),
          )
        : sent;
      await uploads.cancel(kept.value);
      return flat;
    },
  };
}
