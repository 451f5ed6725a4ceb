// Follows the member's live calls. A phone listens to the other side alone, so nothing that it
// writes during a call comes back to it.
import { limit, orderBy, query, where } from 'firebase/firestore';
import { callRecordSchema, LIVE_STATES, type CallRecord } from '@domain/calls/call';
import { sideSchema, type Side } from '@domain/calls/side';
import { collections, paths } from '@domain/paths';
import type { MemberContext } from '../core/memberContext';

const MAX_CALLS = 10;

export interface FollowedCall extends CallRecord {
  theirs?: Side;
  /** How one of the member's devices took the call. Null once it is known that none has. */
  answer?: Side | null;
  stop(): void;
}

interface Listeners {
  onChange(): void;
  onGone(callId: string): void;
}

/** Keeps `calls` up to date, oldest first. */
export function followLiveCalls(
  { userId, database }: MemberContext,
  calls: Map<string, FollowedCall>,
  { onChange, onGone }: Listeners,
): void {
  function follow(record: CallRecord): FollowedCall {
    const { id, callerId, calleeId } = record;
    const watchSide = (ownerId: string, take: (side: Side | null) => void): (() => void) =>
      database.watchDocument(paths.callSide(id, ownerId), sideSchema, {
        onValue(side) {
          take(side);
          onChange();
        },
      });

    // A side that has been swept keeps its last words here.
    const stopTheirs = watchSide(callerId === userId ? calleeId : callerId, (side) => {
      call.theirs = side ?? call.theirs;
    });
    const stopAnswer =
      calleeId === userId
        ? watchSide(userId, (side) => {
            call.answer = side;
            if (side) stopAnswer?.();
          })
        : undefined;
    const call: FollowedCall = {
      ...record,
      stop() {
        stopTheirs();
        stopAnswer?.();
      },
    };
    return call;
  }

  const live = query(
    database.collection(collections.calls),
    where('participantIds', 'array-contains', userId),
    where('state', 'in', LIVE_STATES),
    orderBy('createdAt', 'desc'),
    limit(MAX_CALLS),
  );
  database.watchQuery(live, {
    onValue({ docs }) {
      for (const [id, call] of calls) {
        if (docs.some((stored) => stored.id === id)) continue;
        call.stop();
        calls.delete(id);
        onGone(id);
      }
      for (const record of database.decode(docs, callRecordSchema).reverse()) {
        if (!calls.has(record.id)) calls.set(record.id, follow(record));
      }
      onChange();
    },
  });
}
