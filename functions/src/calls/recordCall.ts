// Brings a call's record up to date with its sides. Once it is over, the sides are deleted with
// the addresses in them, and the chat gets its line.
import {
  callRecordSchema,
  durationOf,
  LIVE_STATES,
  RING_MS,
  type CallRecord,
} from '@domain/calls/call';
import { outcomeOf } from '@domain/calls/outcome';
import { sideSchema, type Side } from '@domain/calls/side';
import { collections, paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { openDirectChat, postMessage } from '../chats/serverMessages';
import { checkReach } from '../people/checkReach';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';

/** Checked, or a caller could ring someone and leave no trace. */
async function gaveWay({ db }: Server, call: CallRecord, caller: Side | null): Promise<boolean> {
  if (caller?.ending !== 'merged' || !caller.mergedInto) return false;
  const other = await readOne(db, paths.call(caller.mergedInto), callRecordSchema);
  return (
    other?.callerId === call.calleeId &&
    other.calleeId === call.callerId &&
    Math.abs(other.createdAt - call.createdAt) < RING_MS
  );
}

function updateRecord(server: Server, { id, callerId, calleeId }: CallRecord): Promise<void> {
  const { db } = server;
  return commitOptimistically(db, async (writes) => {
    const [stored, ...sides] = await readAll(
      db,
      paths.call(id),
      paths.callSide(id, callerId),
      paths.callSide(id, calleeId),
    );
    const call = decode(stored, callRecordSchema);
    if (!call || call.ending) return;
    const caller = decode(sides[0], sideSchema);
    const callee = decode(sides[1], sideSchema);
    const outcome = outcomeOf(call.createdAt, { caller, callee }, server.now());
    if (outcome.state === call.state) return;

    if (outcome.ending) for (const { ref } of sides) writes.delete(ref);
    if (!callee && (await gaveWay(server, call, caller))) {
      writes.delete(stored.ref, unchangedSince(stored));
      return;
    }
    writes.update(stored.ref, callRecordSchema.partial().encode(outcome), unchangedSince(stored));
    if (!outcome.ending || !(await checkReach(db, callerId, calleeId, 'whoCanCall')).ok) return;

    const { state, ending } = outcome;
    postMessage(db, writes, await openDirectChat(server, writes, callerId, calleeId), {
      senderId: callerId,
      content: { kind: 'call', media: call.media, state, ending, durationMs: durationOf(outcome) },
    });
  });
}

export const recordCall: Handler<'calls.record'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run(server, { userId }, { callId }) {
    const call = await readOne(server.db, paths.call(callId), callRecordSchema);
    if (!call || ![call.callerId, call.calleeId].includes(userId)) return refuse('not-allowed');
    await updateRecord(server, call);
    return DONE;
  },
};

/** Hangs up for a member who has been suspended, whatever their phone does. */
export function endCallsOf(server: Server, userId: string): Promise<void> {
  const { db } = server;
  const live = db
    .collection(collections.calls)
    .where('participantIds', 'array-contains', userId)
    .where('state', 'in', LIVE_STATES);
  return forEachDocument(live, async (call) => {
    await commitOptimistically(db, async (writes) => {
      const [side] = await readAll(db, paths.callSide(call.id, userId));
      if (side.get('ending') === null)
        writes.update(side.ref, { ending: 'hung-up' }, unchangedSince(side));
    });
    await updateRecord(server, callRecordSchema.parse(call.data()));
  });
}

/** For calls that neither phone lived to report. */
export function sweepCalls(server: Server): Promise<void> {
  const due = server.db
    .collection(collections.calls)
    .where('state', 'in', LIVE_STATES)
    .where('createdAt', '<=', new Date(server.now() - RING_MS));
  return forEachDocument(due, (call) => updateRecord(server, callRecordSchema.parse(call.data())));
}
