// What the Activity list draws.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Activity } from '@domain/activity/activity';
import type { Listing } from './listing';

export interface ActivityState {
  activity?: Listing<Activity>;
}

export function createActivityStore(): StoreApi<ActivityState> {
  return createStore<ActivityState>(() => ({}));
}
