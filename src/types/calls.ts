// What carries a call's sound and picture, and what the device does around it.
import type { ComponentType } from 'react';
import type { CallKind } from '@domain/calls/call';
import type { IceServer } from '@domain/calls/contracts';
import type { LiveCall } from '@domain/calls/machine';
import type { Signal } from '@domain/calls/side';

export type Facing = 'user' | 'environment';
export type CallTone = 'ring' | 'ringback' | 'ended';

export interface Track {
  readonly kind: string;
  enabled: boolean;
}

export interface LinkEvents {
  /** All of this round so far, each time that it grows. */
  onSignal(signal: Signal): void;
  onState(state: 'linked' | 'unlinked' | 'broken'): void;
  onMyVideo(track: Track | null): void;
  onPeerVideo(track: Track): void;
  onDeviceFailed(name: 'camera' | 'microphone'): void;
}

export interface MediaLink {
  /** May be given the same signal again. */
  receive(signal: Signal): void;
  restartIce(): void;
  /** A link holds no device until it is told to. */
  openMicrophone(): void;
  setMuted(isMuted: boolean): void;
  /** Null releases the camera. */
  setCamera(facing: Facing | null): void;
  /** Releases the microphone and the camera, even if they are still opening. */
  close(): void;
}

export interface CallMedia {
  needsPermissions(): boolean;
  open(call: LiveCall, iceServers: IceServer[], events: LinkEvents): MediaLink;
}

/** What starts something returns a function that stops it. */
export interface CallAudio {
  /** For a platform where headsets need a permission. The call goes ahead whatever the answer. */
  askForHeadsets?(): Promise<void>;
  /** The ring also vibrates. */
  play(tone: CallTone): () => void;
  /** A voice call starts at the ear, and a video call on the loudspeaker. */
  route(media: CallKind): () => void;
  setLoudspeaker(isOn: boolean): void;
}

export interface TrackViewProps {
  track: Track;
  isMirrored: boolean;
  /** It lies over another video. */
  isInset: boolean;
}

export interface CallTools {
  media: CallMedia;
  audio: CallAudio;
  /** Fills its parent. */
  TrackView: ComponentType<TrackViewProps>;
}
