// Notices when the member may no longer see what someone publishes, or now may. The signs do not say
// why, or whom they concern, so the server is asked.
import type { StoreApi } from 'zustand/vanilla';
import type { ActionName } from '@domain/api';
import type { PeopleState } from '@/stores/peopleStore';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import { markedOnlyIn } from './blockChanges';

const GUARDED_READS: ActionName[] = [
  'engagement.preview',
  'people.count',
  'people.listFollows',
  'posts.get',
  'posts.list',
  'reels.list',
];

export function watchAccessChanges(
  context: MemberContext,
  store: StoreApi<PeopleState>,
  onLost: (userId: string) => void,
): void {
  const { clock, queries, request, scope } = context;
  const openedAt = clock.now();

  function readAgain(): void {
    for (const read of GUARDED_READS) scope.run(queries.invalidateQueries({ queryKey: [read] }));
  }

  async function check(userId: string): Promise<void> {
    const counts = await withRetry(context, () => request('people.count', { userId }));
    if (!counts.ok || !counts.value.isHidden) return;
    onLost(userId);
    readAgain();
  }

  store.subscribe(({ edges, people }, before) => {
    for (const id of markedOnlyIn(before.edges, edges, 'isFollowed')) scope.run(check(id));
    if (markedOnlyIn(before.edges, edges, 'isRequested').some((id) => edges[id]?.isFollowed))
      readAgain();
    if (people === before.people) return;

    for (const { id, accessChangedAt = 0, isPrivate } of Object.values(people)) {
      const known = before.people[id];
      // Reels and posts are held in memory only, so a change from before the app opened concerns none.
      if (
        id === context.userId ||
        accessChangedAt <= Math.max(known?.accessChangedAt ?? 0, openedAt)
      )
        continue;
      if (known?.isPrivate && !isPrivate) readAgain();
      else scope.run(check(id));
    }
  });
}
