// Writes this phone's side of one call. The caller's first write places the call.
import { serverTimestamp, writeBatch } from 'firebase/firestore';
import type { LiveCall } from '@domain/calls/machine';
import type { SideReport } from '@domain/calls/side';
import { paths } from '@domain/paths';
import type { MemberContext } from '../core/memberContext';

/** A report with an ending is the last. */
export type TellPeer = (report: SideReport) => void;

interface Listeners {
  onDenied(wasPlacing: boolean): void;
  /** The server now holds something that belongs in the call's record. */
  onMilestone(): void;
}

export function openOwnSide(
  { userId, database, scope }: MemberContext,
  deviceId: string,
  { id, peerId, role, media }: LiveCall,
  { onDenied, onMilestone }: Listeners,
): TellPeer {
  const participantIds = role === 'caller' ? [userId, peerId] : [peerId, userId];
  let written: SideReport | null = null;
  let waiting: SideReport | null = null;
  let isWriting = false;

  function commit(report: SideReport, isPlacing: boolean): Promise<void> {
    const side = database.doc(paths.callSide(id, userId));
    const batch = writeBatch(side.firestore);
    const now = serverTimestamp();
    if (isPlacing) {
      batch.set(database.doc(paths.call(id)), {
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
      });
    }
    batch.set(side, { deviceId, participantIds, updatedAt: now, ...report });
    return batch.commit();
  }

  async function write(report: SideReport): Promise<void> {
    const isPlacing = role === 'caller' && !written;
    const hasJustStarted =
      role === 'caller' && report.talkedMs !== null && written?.talkedMs === null;
    written = report;
    waiting = null;
    isWriting = true;
    const isAccepted = await commit(report, isPlacing).then(
      () => true,
      () => false,
    );
    isWriting = false;
    if (!isAccepted) return report.ending ? undefined : onDenied(isPlacing);
    if (report.ending || hasJustStarted) onMilestone();
    if (waiting) tell(waiting);
  }

  function tell(report: SideReport): void {
    if (scope.isClosed() || written?.ending) return;
    // A call that ends before it has an offer was never placed.
    if (!report.signal && (role === 'caller' || !report.ending)) return;
    // Addresses come in bursts, and one document takes few writes a second.
    if (isWriting && !report.ending) waiting = report;
    else scope.run(write(report));
  }

  return tell;
}
