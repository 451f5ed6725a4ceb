// The Activity list, and how much of it is new.
import { useStore } from 'zustand';
import type { Activity } from '@domain/activity/activity';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';
import type { ActivityService } from '@/services/activityService';
import type { Listing } from '@/stores/listing';

interface ActivityList extends Pick<ActivityService, 'loadOlder' | 'markSeen' | 'watchSeen'> {
  listing: Listing<Activity> | undefined;
  seenAt: Instant;
  unseenCount: number;
}

export function useActivity(): ActivityList {
  const { account, activity } = useMember();
  const listing = useStore(activity.store, (state) => state.activity);
  const seenAt = useStore(account.store, (state) => state.account?.activitySeenAt ?? 0);
  return {
    listing,
    seenAt,
    unseenCount: listing?.entries.filter(({ createdAt }) => createdAt > seenAt).length ?? 0,
    loadOlder: activity.loadOlder,
    markSeen: activity.markSeen,
    watchSeen: activity.watchSeen,
  };
}
