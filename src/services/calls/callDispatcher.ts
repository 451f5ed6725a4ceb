// Turns what is known of the member's live calls into events for the machine.
import { callRecordSchema, RING_MS } from '@domain/calls/call';
import { isEngaged, type LiveCall } from '@domain/calls/machine';
import { paths } from '@domain/paths';
import { SECOND_MS, type Instant } from '@domain/time';
import type { CallsStore } from '@/stores/callsStore';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';
import type { CallRunner } from './callRunner';
import type { GetIceServers } from './iceServers';
import { watchLiveCalls, type FollowedCall } from './liveCalls';

// More than the corrected clock can be out by.
const CLOCK_MARGIN_MS = 3 * SECOND_MS;

export interface CallDispatcher {
  connect(): void;
  /** Asks the server whether a call is over, and ends it here if so. */
  checkOn(callId: string): Promise<void>;
}

interface Parts {
  deviceId: string;
  store: CallsStore;
  runner: CallRunner;
  getIceServers: GetIceServers;
  record(callId: string): void;
}

export function createCallDispatcher(
  context: MemberContext,
  { deviceId, store, runner, getIceServers, record }: Parts,
): CallDispatcher {
  const { userId, clock, database, scope } = context;
  const incoming = new Map<string, 'preparing' | 'ready' | 'handled'>();
  const calls = new Map<string, FollowedCall>();

  function watchCall({ id: callId }: LiveCall): void {
    const { answer, theirs } = calls.get(callId) ?? {};
    if (answer && answer.deviceId !== deviceId) {
      runner.dispatch({ type: 'ended', callId, endReason: answer.ending ?? 'elsewhere' });
    } else if (theirs?.ending) {
      runner.dispatch({ type: 'ended', callId, endReason: theirs.ending });
    } else if (theirs?.signal) {
      runner.hear(callId, theirs);
      runner.dispatch({ type: 'answered', callId });
    }
  }

  // The server's reply also corrects the clock, by which an old call is told from a new one.
  async function prepare(callId: string, calledAt: Instant): Promise<void> {
    incoming.set(callId, 'preparing');
    if (!(await withRetry(context, getIceServers)).ok) return;
    incoming.set(callId, 'ready');
    review();
    // A caller whose app has died cannot report that nobody answered.
    await scope.sleep(Math.max(0, calledAt + RING_MS + CLOCK_MARGIN_MS - clock.now()));
    if (calls.has(callId) && !calls.get(callId)?.answer) record(callId);
  }

  function offer({ id, callerId: peerId, media, createdAt, answer, theirs }: FollowedCall): void {
    if (peerId === userId || theirs?.ending || answer) return;
    if (!incoming.has(id)) scope.run(prepare(id, createdAt));
    const isReady = incoming.get(id) === 'ready' && theirs !== undefined && answer === null;
    const ringsForMs = Math.min(RING_MS, createdAt + RING_MS - clock.now());
    if (!isReady || ringsForMs <= 0) return;
    const call: LiveCall = { id, peerId, role: 'callee', media, startsWithCamera: false };
    if (runner.dispatch({ type: 'incoming', call, ringsForMs })) incoming.set(id, 'handled');
  }

  function review(): void {
    const { phase } = store.getState();
    if (isEngaged(phase)) watchCall(phase.call);
    calls.forEach(offer);
  }

  async function checkOn(callId: string): Promise<void> {
    const { phase } = store.getState();
    if (!isEngaged(phase) || phase.call.id !== callId) return;
    const fetched = await withRetry(context, () => database.fetchDocument(paths.call(callId)));
    const [call] = fetched.ok ? database.decode([fetched.value], callRecordSchema) : [];
    const endReason = call ? call.ending : 'cancelled';
    if (endReason) runner.dispatch({ type: 'ended', callId, endReason });
  }

  // Afterwards, so that the machine is never entered from inside one of its own steps.
  store.subscribe(({ phase }, before) => {
    if (phase !== before.phase) scope.run(Promise.resolve().then(review));
  });

  return {
    checkOn,
    connect: watchLiveCalls(context, store, calls, {
      onChange: review,
      // The server may have swept a call before this phone saw how it ended.
      onGone: (callId) => scope.run(checkOn(callId)),
    }),
  };
}
