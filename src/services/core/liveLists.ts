// Live lists of one kind, each opened by the screen that shows it. Their copies make way on a full phone.
import { memoize } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '@domain/time';
import type { Listing } from '@/stores/listing';
import { createLiveList, type LiveList, type Source } from './liveList';
import type { MemberContext } from './memberContext';

type State<Item> = Partial<Record<string, Listing<Item>>>;

export interface LiveLists<Item> {
  store: StoreApi<State<Item>>;
  listOf(id: string): Omit<LiveList, 'restore'> & { field: string };
}

export function createLiveLists<Item extends { createdAt: Instant }>(
  context: MemberContext,
  name: string,
  sourceOf: (id: string) => Source<Item>,
): LiveLists<Item> {
  const store = createStore<State<Item>>(() => ({}));
  return {
    store,
    listOf: memoize((id: string) => {
      const field = `${name}/${id}`;
      const list = createLiveList(context, store, field, { ...sourceOf(id), isEvictable: true });
      // Before any listener, so that the copy cannot overwrite what the server has said.
      const restored = list.restore();
      function watch(): () => void {
        const watching = restored.then(() => list.watch());
        return () => context.scope.run(watching.then((stop) => stop()));
      }
      return { field, watch, loadOlder: list.loadOlder };
    }),
  };
}
