// What the screens draw of files on their way in and out, and of the voice message that is playing.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ContentOf } from '@domain/chats/content';
import type { Refusal } from '@domain/result';

export interface FileState {
  uri?: string;
  progress?: number;
  refusal?: Refusal;
}

export interface Listening {
  /** Of the file. */
  path: string;
  isPlaying: boolean;
  positionMs: number;
}

export interface MediaState {
  /** By path on the device. */
  files: Record<string, FileState>;
  /** From 0 to 1, by local key. */
  uploaded: Record<string, number>;
  listening: Listening | null;
  speed: number;
  isOnMobileData: boolean;
  /** Voice messages that were recorded and not sent, by chat. */
  recordings: Record<string, ContentOf<'voice'>>;
}
export type MediaStateStore = StoreApi<MediaState>;

export function createMediaStateStore(): MediaStateStore {
  return createStore<MediaState>(() => ({
    files: {},
    uploaded: {},
    listening: null,
    speed: 1,
    isOnMobileData: true,
    recordings: {},
  }));
}
