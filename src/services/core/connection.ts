// Online means that the server is answering, not that the phone has a network: here it often has
// one that carries nothing.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { paths } from '@domain/paths';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { createConnectionStore, type ConnectionState } from '@/stores/connectionStore';
import type { Network } from '@/types/device';
import { whenState } from '@/utils/whenState';
import type { Database } from './database';
import type { Scope } from './scope';

const GRACE_MS = 3 * SECOND_MS;
const FIRST_RECONNECT_MS = 15 * SECOND_MS;
const MAX_RECONNECT_MS = MINUTE_MS;

export interface Connection {
  store: StoreApi<ConnectionState>;
  connect(): void;
  isOffline(): boolean;
  whenOnline(): Promise<void>;
  /** Returns a check of whether the connection has dropped since this call. */
  watchForDrop(): () => boolean;
  /** Drops a connection that has gone silent and opens a new one. */
  reconnect(): void;
}

export function createConnection(
  userId: string,
  { database, scope, network }: { database: Database; scope: Scope; network: Network },
): Connection {
  const store = createConnectionStore();
  const isOnline = ({ status }: ConnectionState): boolean => status === 'online';
  let drops = 0;
  // Running from the start, because on a dead network even Firebase's sign-in check hangs.
  let cancelTimers = [scope.after(GRACE_MS, () => setStatus('offline'))];

  function setStatus(status: ConnectionState['status']): void {
    if (status !== store.getState().status) store.setState({ status });
  }

  function stopWaiting(): void {
    for (const cancel of cancelTimers) cancel();
    cancelTimers = [];
  }

  // The wait doubles, so that a very slow link still gets long enough to connect.
  function awaitAnswer(reconnectAfterMs: number): void {
    stopWaiting();
    drops += 1;
    if (isOnline(store.getState())) setStatus('connecting');
    cancelTimers = [
      scope.after(GRACE_MS, () => setStatus('offline')),
      scope.after(reconnectAfterMs, () =>
        reconnect(Math.min(2 * reconnectAfterMs, MAX_RECONNECT_MS)),
      ),
    ];
  }

  // Left alone, the SDK backs off for up to a minute before it tries again.
  function reconnect(againAfterMs = FIRST_RECONNECT_MS): void {
    awaitAnswer(againAfterMs);
    scope.run(database.restartNetwork());
  }

  return {
    store,
    connect() {
      awaitAnswer(FIRST_RECONNECT_MS);
      database.watchDocument(paths.account(userId), z.unknown(), {
        onValue() {
          stopWaiting();
          setStatus('online');
        },
        onStale() {
          if (isOnline(store.getState())) awaitAnswer(FIRST_RECONNECT_MS);
        },
      });
      scope.onClose(
        network.onChange((isConnected) => {
          reconnect();
          if (!isConnected) setStatus('offline');
        }),
      );
    },
    isOffline: () => store.getState().status === 'offline',
    whenOnline: () => whenState(store, isOnline),
    watchForDrop() {
      const dropsSoFar = drops;
      return () => drops !== dropsSoFar;
    },
    reconnect: () => reconnect(),
  };
}
