// Writes this phone's side of one call. The caller's first write places the call.
import { serverTimestamp, type WriteBatch } from 'firebase/firestore';
import type { LiveCall } from '@domain/calls/machine';
import type { SideReport } from '@domain/calls/side';
import { paths } from '@domain/paths';
import type { Refusal, Result } from '@domain/result';
import type { MemberContext } from '../core/memberContext';

/** A report with an ending is the last. */
export type TellPeer = (report: SideReport) => void;

interface Listeners {
  onDenied(refusal: Refusal, wasPlacing: boolean): void;
  /** The server now holds something that belongs in the call's record. */
  onMilestone(): void;
}

export function openOwnSide(
  { userId, database, pacers, scope }: MemberContext,
  deviceId: string,
  { id, peerId, role, media }: LiveCall,
  { onDenied, onMilestone }: Listeners,
): TellPeer {
  const participantIds = role === 'caller' ? [userId, peerId] : [peerId, userId];
  let written: SideReport | null = null;
  let waiting: SideReport | null = null;
  let isWriting = false;
  let isPlaced = role !== 'caller';

  function commit(report: SideReport, isPlacing: boolean): Promise<Result> {
    const now = serverTimestamp();
    const side = { deviceId, participantIds, updatedAt: now, ...report };
    const setSide = (batch: WriteBatch): WriteBatch =>
      batch.set(database.doc(paths.callSide(id, userId)), side);
    if (!isPlacing) return database.commit(setSide);
    return pacers.calls(paths.call(id), (batch) =>
      setSide(batch).set(database.doc(paths.call(id)), {
        id,
        callerId: userId,
        calleeId: peerId,
        participantIds,
        media,
        state: 'ringing',
        ending: null,
        createdAt: now,
        startedAt: null,
        endedAt: null,
      }),
    );
  }

  async function write(report: SideReport): Promise<void> {
    const isPlacing = role === 'caller' && !written;
    const hasJustStarted =
      role === 'caller' && report.talkedMs !== null && written?.talkedMs === null;
    written = report;
    isWriting = true;
    const answer = await commit(report, isPlacing);
    isWriting = false;
    if (!answer.ok) return report.ending ? undefined : onDenied(answer, isPlacing);
    isPlaced = true;
    if (report.ending || hasJustStarted) onMilestone();
    const next = waiting;
    waiting = null;
    if (next) tell(next);
  }

  function tell(report: SideReport): void {
    if (scope.isClosed() || (waiting ?? written)?.ending) return;
    // A call that ends before it has an offer was never placed.
    if (!report.signal && (role === 'caller' || !report.ending)) return;
    // Addresses come in bursts, and one document takes few writes a second. An ending waits only
    // for the call to be placed, which may take two tries.
    const mustWait = isWriting && !(report.ending && isPlaced);
    waiting = mustWait ? report : null;
    if (!mustWait) scope.run(write(report));
  }

  return tell;
}
