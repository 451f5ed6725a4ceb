// One call from its first ring: joins the controls, the media link and the other side.
import { once } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import type { Ending } from '@domain/calls/call';
import { callOnAir, type CallEvent, type LiveCall } from '@domain/calls/machine';
import { BLANK_REPORT, HEARTBEAT_MS, type SideReport, type Signal } from '@domain/calls/side';
import { refuse, type Refusal } from '@domain/result';
import { SECOND_MS, type Instant } from '@domain/time';
import type { CallsState, CallsStore } from '@/stores/callsStore';
import type { CallMedia, Facing, LinkEvents, MediaLink } from '@/types/calls';
import type { Clock } from '../core/clock';
import type { Scope } from '../core/scope';
import type { GetIceServers } from './iceServers';
import type { TellPeer } from './ownSide';

// Late enough to leave the link and the processor to the first sound and picture.
const FIRST_BEAT_MS = 2 * SECOND_MS;

export interface SessionParts {
  clock: Pick<Clock, 'now'>;
  scope: Scope;
  store: CallsStore;
  media: CallMedia;
  getIceServers: GetIceServers;
  openSide(call: LiveCall): TellPeer;
  isContact(peerId: string): boolean;
}

export interface CallSession {
  callId: string;
  hear(peer: SideReport): void;
  restartIce(): void;
  sayGoodbye(ending: Ending, mergedInto: string | null): void;
  close(): void;
}

const cameraOf = ({ isCameraOn, facing }: CallsState): Facing | null =>
  isCameraOn ? facing : null;

export function openSession(
  { clock, scope, store, media, getIceServers, openSide, isContact }: SessionParts,
  call: LiveCall,
  dispatch: (event: CallEvent) => void,
): CallSession {
  const callId = call.id;
  const tellPeer = openSide(call);
  let link: MediaLink | undefined;
  let mySignal: Signal | null = null;
  let peerSignal: Signal | null = null;
  let lastTold: unknown;
  let stopHeartbeat: (() => void) | undefined;
  let lostAt: Instant | null = null;
  let isOnAir = false;
  let isClosed = false;

  // No address leaves either phone until the callee has accepted.
  function signalToShare(): Signal | null {
    if (!isOnAir || !mySignal) return null;
    return store.getState().phase.name === 'calling' ? { ...mySignal, candidates: [] } : mySignal;
  }

  function report(): SideReport {
    const { isMuted, isCameraOn, startedAt } = store.getState();
    // Waiting for a link that never comes back is not talking.
    const until = lostAt ?? clock.now();
    const talkedMs = startedAt === null ? null : Math.max(0, Math.round(until - startedAt));
    return { ...BLANK_REPORT, signal: signalToShare(), isMuted, isCameraOn, talkedMs };
  }

  function tellIfChanged(): void {
    if (isClosed || !isOnAir) return;
    const latest = report();
    const update = { ...latest, talkedMs: null };
    if (!isEqual(update, lastTold)) tellPeer(latest);
    lastTold = update;
  }

  const sayGoodbye: CallSession['sayGoodbye'] = (ending, mergedInto) =>
    tellPeer({ ...report(), ending, mergedInto });

  function abandon(refusal: Refusal): void {
    sayGoodbye('failed', null);
    dispatch({ type: 'refused', callId });
    store.setState({ refusal });
  }

  const events: LinkEvents = {
    onSignal(signal) {
      mySignal = signal;
      tellIfChanged();
    },
    onState: (type) => dispatch({ type, callId }),
    onMyVideo: (myVideo) => store.setState({ myVideo }),
    onPeerVideo: (peerVideo) => store.setState({ peerVideo }),
    onDeviceFailed(name) {
      if (name === 'microphone') abandon(refuse('microphone-busy'));
      else store.setState({ isCameraOn: false, refusal: refuse('camera-busy') });
    },
  };

  function openDevices(): void {
    link?.setMuted(store.getState().isMuted);
    link?.openMicrophone();
    link?.setCamera(cameraOf(store.getState()));
  }

  const openLink = once(async () => {
    const servers = await getIceServers();
    if (isClosed) return;
    if (!servers.ok) return abandon(servers);
    link = media.open(call, servers.value, events);
    if (peerSignal) link.receive(peerSignal);
    if (isOnAir) openDevices();
  });

  function watchPhase(): void {
    if (isOnAir || callOnAir(store.getState().phase)?.id !== callId) return;
    isOnAir = true;
    tellIfChanged();
    openDevices();
    scope.run(openLink());
  }

  function beat(): void {
    tellPeer(report());
    stopHeartbeat = scope.after(HEARTBEAT_MS, beat);
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (!isOnAir) return watchPhase();
    lostAt = state.phase.name === 'reconnecting' ? (lostAt ?? clock.now()) : null;
    if (state.isMuted !== before.isMuted) link?.setMuted(state.isMuted);
    if (cameraOf(state) !== cameraOf(before)) link?.setCamera(cameraOf(state));
    if (state.startedAt !== null) stopHeartbeat ??= scope.after(FIRST_BEAT_MS, beat);
    tellIfChanged();
  });
  watchPhase();
  // The answer to a contact is made ready while it rings. A stranger's offer stays unread until
  // the member accepts, so that it cannot reach a fault in the media library unasked.
  if (isContact(call.peerId)) scope.run(openLink());

  return {
    callId,
    hear({ signal, isMuted, isCameraOn }) {
      if (signal && !isEqual(signal, peerSignal)) link?.receive(signal);
      peerSignal = signal;
      store.setState({ isPeerMuted: isMuted, isPeerCameraOn: isCameraOn });
    },
    restartIce: () => link?.restartIce(),
    sayGoodbye,
    close() {
      isClosed = true;
      unsubscribe();
      stopHeartbeat?.();
      link?.close();
    },
  };
}
