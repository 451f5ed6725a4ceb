// One call while its devices are open: joins the controls, the media link and the other side.
import { isEqual } from 'es-toolkit/predicate';
import type { Ending } from '@domain/calls/call';
import type { CallEvent, LiveCall } from '@domain/calls/machine';
import { BLANK_REPORT, HEARTBEAT_MS, type SideReport, type Signal } from '@domain/calls/side';
import { refuse, type Refusal } from '@domain/result';
import { SECOND_MS } from '@domain/time';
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
  { clock, scope, store, media, getIceServers, openSide }: SessionParts,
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
  let isClosed = false;

  function report(): SideReport {
    const { phase, isMuted, isCameraOn, startedAt } = store.getState();
    // No address leaves this phone until the other person has accepted.
    const signal =
      mySignal && phase.name === 'calling' ? { ...mySignal, candidates: [] } : mySignal;
    const talkedMs = startedAt === null ? null : Math.max(0, Math.round(clock.now() - startedAt));
    return { ...BLANK_REPORT, signal, isMuted, isCameraOn, talkedMs };
  }

  function tellIfChanged(): void {
    const latest = report();
    const news = { ...latest, talkedMs: null };
    if (!isClosed && !isEqual(news, lastTold)) tellPeer(latest);
    lastTold = news;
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

  async function connect(): Promise<void> {
    const servers = await getIceServers();
    if (isClosed) return;
    if (!servers.ok) return abandon(servers);
    link = media.open(call, servers.value, events);
    if (peerSignal) link.receive(peerSignal);
    link.setMuted(store.getState().isMuted);
    link.setCamera(cameraOf(store.getState()));
  }

  function beat(): void {
    tellPeer(report());
    stopHeartbeat = scope.after(HEARTBEAT_MS, beat);
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (state.isMuted !== before.isMuted) link?.setMuted(state.isMuted);
    if (cameraOf(state) !== cameraOf(before)) link?.setCamera(cameraOf(state));
    if (state.startedAt !== null) stopHeartbeat ??= scope.after(FIRST_BEAT_MS, beat);
    tellIfChanged();
  });
  scope.run(connect());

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
