// A few earlier calls, recorded by the real handler from the sides that phones would have left.
import { randomUUID } from 'node:crypto';
import type { CallKind } from '@domain/calls/call';
import { BLANK_REPORT, type SideReport } from '@domain/calls/side';
import { paths } from '@domain/paths';
import { MINUTE_MS } from '@domain/time';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import type { SampleIds } from './people';

interface Sketch {
  callerId: string;
  calleeId: string;
  media?: CallKind;
  agoMs?: number;
  caller?: Partial<SideReport>;
  /** Left out if the callee did nothing. */
  callee?: Partial<SideReport>;
}

/** Resolves to the call's id. */
export async function writeCall({ db, now }: Server, sketch: Sketch): Promise<string> {
  const { callerId, calleeId, media = 'audio', agoMs = 0, caller, callee } = sketch;
  const id = randomUUID();
  const createdAt = new Date(now() - agoMs);
  const participantIds = [callerId, calleeId];
  const unsettled = { state: 'ringing', ending: null, startedAt: null, endedAt: null };
  const side = {
    ...BLANK_REPORT,
    participantIds,
    deviceId: 'sample',
    updatedAt: new Date(now()),
  };

  const batch = db.batch();
  const writeSide = (userId: string, fields?: Partial<SideReport>): unknown =>
    batch.create(db.doc(paths.callSide(id, userId)), { ...side, ...fields });
  batch.create(db.doc(paths.call(id)), {
    ...unsettled,
    id,
    callerId,
    calleeId,
    participantIds,
    media,
    createdAt,
  });
  writeSide(callerId, caller);
  if (callee) writeSide(calleeId, callee);
  await batch.commit();
  return id;
}

export async function seedCalls(server: Server, { zainab, ali, rojan }: SampleIds): Promise<void> {
  const talk = { ending: 'hung-up', talkedMs: 2.25 * MINUTE_MS } as const;
  const sketches: Sketch[] = [
    { callerId: zainab, calleeId: ali, media: 'video', agoMs: 3 * MINUTE_MS, callee: talk },
    { callerId: rojan, calleeId: zainab, agoMs: MINUTE_MS },
  ];
  for (const sketch of sketches) {
    const callId = await writeCall(server, sketch);
    must(await act(server, sketch.callerId, 'calls.record', { callId }));
  }
}
