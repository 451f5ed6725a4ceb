// What every service of one signed-in member is built from.
import type { QueryClient } from '@tanstack/react-query';
import type { PacedKind } from '@domain/pacing';
import type { AttentionStore } from '@/stores/attentionStore';
import type { Device } from '@/types/device';
import type { Notifier } from '../notifications/notifier';
import type { Cache } from '../storage/cache';
import type { DurableStore } from '../storage/durableStore';
import type { Clock } from './clock';
import type { Connection } from './connection';
import type { Database } from './database';
import type { MemberRequests } from './memberRequests';
import type { MutationQueue } from './mutationQueue';
import type { Pacer } from './pacer';
import type { Scope } from './scope';

export interface MemberContext extends MemberRequests {
  userId: string;
  attention: AttentionStore;
  cache: Cache;
  clock: Clock;
  connection: Connection;
  database: Database;
  device: Device;
  mutations: MutationQueue;
  notifier: Notifier;
  pacers: Record<PacedKind, Pacer>;
  queries: QueryClient;
  scope: Scope;
  durableStore: DurableStore;
}

export interface AreaService {
  /** Fills the area's store from the device. It must not touch the network. */
  restore(): Promise<unknown>;
  /** Starts the area's listeners, once the member is known to be signed in. */
  connect(): void;
}
