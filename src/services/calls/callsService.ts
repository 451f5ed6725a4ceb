// Puts the parts of calling together for one member.
import { query, where } from 'firebase/firestore';
import { isSuspended } from '@domain/account/account';
import { callRecordSchema, type CallKind } from '@domain/calls/call';
import { callOnAir, isEngaged, type LiveCall } from '@domain/calls/machine';
import { collections } from '@domain/paths';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { createCallsStore, type CallsStore } from '@/stores/callsStore';
import type { AccountService } from '../account/accountService';
import { createLiveList, type LiveList } from '../core/liveList';
import type { AreaService, MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import type { AudioFocus } from '../media/audioFocus';
import type { PeopleService } from '../people/peopleService';
import { createCallDispatcher } from './callDispatcher';
import { createCallRunner } from './callRunner';
import { soundCalls } from './callSounds';
import { createIceServers } from './iceServers';
import { openOwnSide } from './ownSide';
import { alertToRings, keepCallsRunning } from './ringAlerts';

const HANG_UP_WAIT_MS = 3 * SECOND_MS;

export interface CallsService extends AreaService {
  store: CallsStore;
  log: LiveList;
  /** As far as this phone knows. The rules have the last word. */
  mayDial(peerId: string): Result;
  dial(peerId: string, media: CallKind): void;
  accept(callId: string, withCamera: boolean): void;
  /** Also declines, cancels, and closes a call that is over. */
  hangUp(): void;
  /** Before signing out. It waits a moment for the server to hear of it. */
  hangUpAndWait(): Promise<void>;
  setLoudspeaker(isOn: boolean): void;
}

export function createCallsService(
  context: MemberContext,
  {
    account,
    people,
    audioFocus,
  }: { account: AccountService; people: PeopleService; audioFocus: AudioFocus },
): CallsService {
  const { userId, clock, connection, database, device, scope } = context;
  const store = createCallsStore();
  const deviceId = device.newId();
  const getIceServers = createIceServers(context);
  const hasBlocked = (peerId: string): boolean =>
    Boolean(people.store.getState().edges[peerId]?.isBlocked);
  const record = (callId: string): void =>
    scope.run(withRetry(context, () => context.request('calls.record', { callId })));

  function mayDial(peerId: string): Result {
    const mine = account.store.getState().account;
    if (mine && isSuspended(mine, clock.now())) return refuse('suspended');
    if (hasBlocked(peerId)) return refuse('you-blocked');
    return connection.isOffline() ? refuse('offline') : DONE;
  }

  async function onDenied(
    { id: callId, peerId }: LiveCall,
    denial: Refusal,
    wasPlacing: boolean,
  ): Promise<void> {
    if (!wasPlacing) {
      await dispatcher.checkOn(callId);
      runner.dispatch({ type: 'broken', callId });
    } else if (runner.dispatch({ type: 'refused', callId })) {
      // The rules give no reason, so it is worked out from what the caller is allowed to know.
      const allowed = mayDial(peerId);
      const otherwise = denial.reason === 'not-allowed' ? refuse('cannot-reach') : denial;
      store.setState({ refusal: allowed.ok ? otherwise : allowed });
    }
  }

  const runner = createCallRunner({
    clock,
    scope,
    store,
    media: device.calls.media,
    getIceServers,
    isContact: (peerId) => Boolean(people.store.getState().edges[peerId]?.isContact),
    openSide: (call) =>
      openOwnSide(context, deviceId, call, {
        onDenied: (denial, wasPlacing) => scope.run(onDenied(call, denial, wasPlacing)),
        onMilestone: () => record(call.id),
      }),
  });
  const dispatcher = createCallDispatcher(context, {
    deviceId,
    store,
    runner,
    getIceServers,
    record,
  });
  const log = createLiveList(context, store, 'callLog', {
    query: () =>
      query(
        database.collection(collections.calls),
        where('participantIds', 'array-contains', userId),
      ),
    schema: callRecordSchema,
    idOf: ({ id }) => id,
  });
  const hangUp = (): void => void runner.dispatch({ type: 'hang-up' });

  soundCalls(scope, store, device.calls.audio, audioFocus);
  alertToRings(context, store, people);
  keepCallsRunning(context, store);
  people.store.subscribe(() => {
    const { phase } = store.getState();
    if (isEngaged(phase) && hasBlocked(phase.call.peerId)) hangUp();
  });
  account.store.subscribe(({ account: mine }, before) => {
    const [isNow, wasBefore] = [mine, before.account].map(
      (one) => one && isSuspended(one, clock.now()),
    );
    // The server hangs up too, and may have been heard first.
    if (!isNow || wasBefore || store.getState().phase.name === 'idle') return;
    hangUp();
    store.setState({ refusal: refuse('call-suspended') });
  });

  return {
    store,
    log,
    restore: log.restore,
    connect: dispatcher.connect,
    mayDial,
    dial(peerId, media) {
      const startsWithCamera = media === 'video';
      const call: LiveCall = {
        id: device.newId(),
        peerId,
        role: 'caller',
        media,
        startsWithCamera,
      };
      // With a call in hand, a call button leads back to it.
      if (!runner.dispatch({ type: 'dial', call })) store.setState({ isShrunk: false });
    },
    accept: (callId, withCamera) => runner.dispatch({ type: 'accept', callId, withCamera }),
    hangUp,
    async hangUpAndWait() {
      if (!callOnAir(store.getState().phase)) return;
      const recorded = new Promise((resolve) => context.onSuccess('calls.record', resolve));
      hangUp();
      await Promise.race([recorded, scope.sleep(HANG_UP_WAIT_MS)]);
    },
    setLoudspeaker(isOnLoudspeaker) {
      device.calls.audio.setLoudspeaker(isOnLoudspeaker);
      store.setState({ isOnLoudspeaker });
    },
  };
}
