// Keeps the rings true: takes in the server's, and drops each status that expires or is withdrawn.
import { mapValues, omit } from 'es-toolkit/object';
import type { Ring, StatusPointer } from '@domain/statuses/status';
import { hasPassed, MINUTE_MS, SECOND_MS } from '@domain/time';
import type { StatusesStore } from '@/stores/statusesStore';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';
import type { MemberContext } from '../core/memberContext';
import type { Downloads } from '../media/downloads';

// A timer knows nothing of a sleeping phone or a corrected clock, so none is set for long.
const MAX_WAIT_MS = MINUTE_MS;
const AWAIT_CLOCK_CHECK_MS = 3 * SECOND_MS;

export interface RingKeeper {
  apply(rings: Ring[]): void;
  drop(statusIds: string[]): void;
  dropAuthor(authorId: string): void;
  /** Drops what is overdue, and waits for the next deadline. */
  expire(): void;
}

export function createRingKeeper(
  { clock, connection, scope }: MemberContext,
  store: StatusesStore,
  downloads: Downloads,
): RingKeeper {
  let disarm: (() => void) | undefined;

  function cached(): StatusPointer[] {
    const { rings, statuses } = store.getState();
    return [
      ...Object.values(rings).flatMap(({ pointers }) => Object.values(pointers)),
      ...Object.values(statuses).filter((status) => status !== null),
    ];
  }

  function drop(ids: string[]): void {
    if (ids.length === 0) return;
    const gone = Object.fromEntries(ids.map((id) => [id, null]));
    store.setState(({ rings, statuses }) => ({
      rings: mapValues(rings, (ring) => {
        const own = Object.keys(ring.pointers).filter((id) => id in gone);
        return own.length > 0 ? { ...ring, pointers: omit(ring.pointers, own) } : ring;
      }),
      statuses: { ...statuses, ...gone },
    }));
    for (const { conversationId, messageId } of ids.map(messageRefOfStatus)) {
      scope.run(downloads.forget(conversationId, messageId));
    }
  }

  const dropWhere = (isGone: (status: StatusPointer) => boolean): void =>
    drop(
      cached()
        .filter(isGone)
        .map(({ id }) => id),
    );

  function expire(): void {
    const now = clock.now();
    const isOverdue = ({ expiresAt }: StatusPointer): boolean => hasPassed(expiresAt, now);
    disarm?.();
    // A status that is dropped does not come back, so the server is heard on the time first.
    if (clock.hasJumped() && !connection.isOffline() && cached().some(isOverdue)) {
      disarm = scope.after(AWAIT_CLOCK_CHECK_MS, expire);
      return;
    }
    dropWhere(isOverdue);
    const nearest = cached().reduce((at, { expiresAt }) => Math.min(at, expiresAt), Infinity);
    if (nearest < Infinity) disarm = scope.after(Math.min(nearest - now, MAX_WAIT_MS), expire);
  }

  return {
    apply(changed) {
      const rings = { ...store.getState().rings };
      const withdrawn: string[] = [];
      const statuses = { ...store.getState().statuses };
      for (const ring of changed) {
        const known = rings[ring.authorId];
        if (known && known.updatedAt >= ring.updatedAt) continue;
        withdrawn.push(
          ...Object.keys(known?.pointers ?? {}).filter((id) => !(id in ring.pointers)),
        );
        // One that was taken for gone, by a fast clock or a denial, gets another chance.
        for (const id in ring.pointers) if (statuses[id] === null) delete statuses[id];
        rings[ring.authorId] = ring;
      }
      store.setState({ rings, statuses });
      drop(withdrawn);
      expire();
    },
    drop,
    dropAuthor: (id) => dropWhere(({ authorId }) => authorId === id),
    expire,
  };
}
