// The Activity list: kept live, announced as it grows, and marked as seen.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { anyActivitySchema, type Activity } from '@domain/activity/activity';
import type { ActionName } from '@domain/api';
import { collections } from '@domain/paths';
import type { Instant } from '@domain/time';
import { describeActivity } from '@/i18n/describeActivity';
import { createActivityStore, type ActivityState } from '@/stores/activityStore';
import { whenState } from '@/utils/whenState';
import type { AccountService } from './account/accountService';
import { createLiveList } from './core/liveList';
import type { AreaService, MemberContext } from './core/memberContext';
import { MAX_COMMIT_DELAY_MS } from './core/syncCursor';
import type { PeopleService } from './people/peopleService';

const MADE_STALE: Partial<Record<Activity['kind'], ActionName[]>> = {
  appealGranted: ['moderation.listSanctions'],
  appealRefused: ['moderation.listSanctions'],
  follow: ['people.count'],
  followRequest: ['people.count', 'people.listFollows'],
};

export interface ActivityService extends AreaService {
  store: StoreApi<ActivityState>;
  /** Keeps what has been seen live too, until the returned function is called. */
  watchSeen(): () => void;
  loadOlder(): void;
  markSeen(upTo: Instant): void;
}

export function createActivityService(
  context: MemberContext,
  { account, people }: { account: AccountService; people: PeopleService },
): ActivityService {
  const { userId, request, clock, database, mutations, notifier, queries, scope } = context;
  const store = createActivityStore();
  const list = createLiveList(context, store, 'activity', {
    query: () => database.collection(collections.activity(userId)),
    schema: anyActivitySchema,
    idOf: ({ id }) => id,
    runsOffScreen: true,
  });

  const seen = mutations.define({
    name: 'activitySeen',
    schema: z.object({ upTo: z.number() }),
    keyOf: () => 'upTo',
    send: (input) => request('account.markActivitySeen', input),
  });

  async function announce(activity: Activity): Promise<void> {
    const { id, actorId } = activity;
    for (const read of MADE_STALE[activity.kind] ?? [])
      scope.run(queries.invalidateQueries({ queryKey: [read] }));
    people.profiles.refresh(actorId);
    await whenState(people.store, (state) => actorId in state.people);
    notifier.notify({
      id,
      channel: activity.kind === 'money' ? 'money' : 'other',
      ...describeActivity(activity, people.store.getState().people[actorId]),
    });
  }

  return {
    store,
    restore: list.restore,
    connect() {
      const connectedAt = clock.now();
      store.subscribe(({ activity }, { activity: known }) => {
        const knownIds = new Set(known?.entries.map(({ id }) => id));
        // Neither a new device's first page nor an older page raises a notification.
        const since = known ? (known.entries.at(-1)?.createdAt ?? 0) : connectedAt;
        const arrivals = activity?.entries.filter(
          ({ id, createdAt }) => createdAt > since && !knownIds.has(id),
        );
        for (const item of arrivals?.reverse() ?? []) scope.run(announce(item));
      });
      // The badge and the alerts need only what is unseen, and each item is billed at each start.
      const newestAt = store.getState().activity?.entries[0]?.createdAt;
      const seenAt = account.store.getState().account?.activitySeenAt;
      list.watch(newestAt && seenAt ? Math.min(newestAt, seenAt) - MAX_COMMIT_DELAY_MS : undefined);
    },
    watchSeen: () => list.watch(),
    loadOlder: list.loadOlder,
    markSeen: (upTo) => seen.add({ upTo }),
  };
}
