// Other members, and what the signed-in member has decided about each, by user id.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Person } from '@domain/account/profile';
import type { Edge } from '@domain/people/reach';

export interface PeopleState {
  people: Record<string, Person>;
  edges: Record<string, Edge>;
}

export function createPeopleStore(): StoreApi<PeopleState> {
  return createStore<PeopleState>(() => ({ people: {}, edges: {} }));
}
