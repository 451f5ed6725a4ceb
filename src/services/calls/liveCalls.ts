// Watches the member's live calls. A phone listens to the other side alone, so nothing that it
// writes during a call comes back to it.
import { difference } from 'es-toolkit/array';
import { limit, orderBy, query, where, type QuerySnapshot } from 'firebase/firestore';
import { callRecordSchema, LIVE_STATES, type CallRecord } from '@domain/calls/call';
import { isEngaged } from '@domain/calls/machine';
import { sideSchema, type Side } from '@domain/calls/side';
import { collections, paths } from '@domain/paths';
import type { CallsStore } from '@/stores/callsStore';
import { whileState } from '@/utils/whileState';
import { isConfirmed } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';

const MAX_CALLS = 10;

type Placed = Pick<CallRecord, 'calleeId' | 'callerId' | 'createdAt' | 'id' | 'media'>;

export interface FollowedCall extends Placed {
  theirs?: Side;
  /** How one of the member's devices took the call. Null once it is known that none has. */
  answer?: Side | null;
  stop(): void;
}

interface Listeners {
  onChange(): void;
  onGone(callId: string): void;
}

/** Keeps `calls` up to date, oldest first. Returns a function that starts listening for calls. */
export function watchLiveCalls(
  context: MemberContext,
  store: CallsStore,
  calls: Map<string, FollowedCall>,
  { onChange, onGone }: Listeners,
): () => void {
  const { userId, clock, database } = context;
  let listedIds: string[] = [];

  function watch(record: Placed): void {
    const { id, callerId, calleeId } = record;
    if (calls.has(id)) return;
    const watchSide = (ownerId: string, take: (side: Side | null) => void): (() => void) =>
      database.watchDocument(paths.callSide(id, ownerId), sideSchema, {
        runsOffScreen: true,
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
    calls.set(id, call);
  }

  function forget(callId: string): void {
    calls.get(callId)?.stop();
    calls.delete(callId);
  }

  function onListed({ docs }: QuerySnapshot): void {
    const formerIds = listedIds;
    // A call that is still being placed may be denied once, and has not gone for that.
    listedIds = docs.filter(isConfirmed).map(({ id }) => id);
    for (const goneId of difference(formerIds, listedIds)) {
      forget(goneId);
      onGone(goneId);
    }
    database.decode(docs, callRecordSchema).reverse().forEach(watch);
    onChange();
  }

  // The caller listens before the call is placed, so that the answer waits on nothing.
  whileState(
    store,
    ({ phase }) => isEngaged(phase) && phase.call.role === 'caller' && phase.call,
    ({ id, peerId, media }) =>
      watchOnceOnline(context, () => {
        watch({ id, media, callerId: userId, calleeId: peerId, createdAt: clock.now() });
        return () => listedIds.includes(id) || forget(id);
      }),
  );

  return () => {
    const live = query(
      database.collection(collections.calls),
      where('participantIds', 'array-contains', userId),
      where('state', 'in', LIVE_STATES),
      orderBy('createdAt', 'desc'),
      limit(MAX_CALLS),
    );
    database.watchQuery(live, { runsOffScreen: true, onValue: onListed });
  };
}
