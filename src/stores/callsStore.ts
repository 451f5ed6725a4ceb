// The call in hand, and the list of earlier ones.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallRecord } from '@domain/calls/call';
import { IDLE, type Phase } from '@domain/calls/machine';
import type { Refusal } from '@domain/result';
import type { Instant } from '@domain/time';
import type { Facing, Track } from '@/types/calls';
import type { Listing } from './listing';

export interface CallDetails {
  isMuted: boolean;
  isOnLoudspeaker: boolean;
  isCameraOn: boolean;
  facing: Facing;
  isPeerMuted: boolean;
  isPeerCameraOn: boolean;
  myVideo: Track | null;
  peerVideo: Track | null;
  startedAt: Instant | null;
  /** Shown as a tile over the app. */
  isShrunk: boolean;
  /** Answer was pressed in the tray, and the app has yet to come on screen. */
  isAnswerWanted: boolean;
  refusal: Refusal | null;
}

export interface CallsState extends CallDetails {
  phase: Phase;
  callLog?: Listing<CallRecord>;
}
export type CallsStore = StoreApi<CallsState>;

export const NO_DETAILS: CallDetails = {
  isMuted: false,
  isOnLoudspeaker: false,
  isCameraOn: false,
  facing: 'user',
  isPeerMuted: false,
  isPeerCameraOn: false,
  myVideo: null,
  peerVideo: null,
  startedAt: null,
  isShrunk: false,
  isAnswerWanted: false,
  refusal: null,
};

export function createCallsStore(): CallsStore {
  return createStore<CallsState>(() => ({ ...NO_DETAILS, phase: IDLE }));
}
