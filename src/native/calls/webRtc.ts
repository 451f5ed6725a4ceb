// The part of WebRTC that calls use, which react-native-webrtc and browsers both have.
import type { CallKind } from '@domain/calls/call';
import type { IceServer } from '@domain/calls/contracts';
import type { Facing, Track } from '@/types/calls';

// Declared as a method, so that a platform's richer event fits.
type Listener<Event> = { listen(event: Event): void }['listen'] | null;

export interface Description {
  type: 'offer' | 'answer' | 'pranswer' | 'rollback';
  sdp: string;
}

interface Transceiver {
  direction: string | null;
  readonly receiver: { readonly track: Track | null };
  readonly sender: { replaceTrack(track: Track | null): Promise<void> };
}

export interface PeerConnection {
  readonly connectionState: string;
  onconnectionstatechange: Listener<unknown>;
  onicecandidate: Listener<{ candidate: { candidate: string } | null }>;
  ontrack: Listener<{ track: Track }>;
  addTransceiver(kind: CallKind, init: { direction: 'sendrecv' }): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<Partial<Description>>;
  createAnswer(): Promise<Partial<Description>>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMLineIndex: number }): Promise<void>;
  close(): void;
}

export type Constraints =
  | { audio: true }
  | { video: { facingMode: Facing; width: number; height: number; frameRate: number } };

export interface WebRtc {
  connect(configuration: { iceServers: IceServer[]; bundlePolicy: 'max-bundle' }): PeerConnection;
  capture(constraints: Constraints): Promise<Track[]>;
  release(track: Track): void;
  /** For a platform that does not play received sound by itself. Returns a function that stops. */
  sound?(track: Track): () => void;
}
