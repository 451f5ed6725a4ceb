// Whether the server is answering.
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** `connecting` is a few seconds of grace, so that a quick reconnect shows no label. */
  status: 'connecting' | 'online' | 'offline';
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ status: 'connecting' }));
}
