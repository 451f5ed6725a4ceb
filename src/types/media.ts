// Where files are stored, and what the device does with them.
import type { View } from 'react-native';
import type { PhotoEdit } from '@domain/media/crop';
import type { ByteRange, MediaKind, StoredFile } from '@domain/media/file';
import type { Result } from '@domain/result';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface ProgressOptions {
  onProgress: OnProgress;
  signal: AbortSignal;
}

export interface MessageRef {
  conversationId: string;
  messageId: string;
}

export interface MediaStore {
  /** The URL is a ticket: it can be saved, and each `upload` with it goes on from the last. */
  getUploadUrl(kind: MediaKind, sizeBytes: number): Promise<Result<string>>;
  upload(
    uri: string,
    url: string,
    onProgress: OnProgress,
    signal?: AbortSignal,
  ): Promise<Result<StoredFile>>;
  getDownloadUrl(key: string): Promise<Result<string>>;
  /** Resolves to the key that the message must hold. */
  attach(key: string, messageRef: MessageRef): Promise<Result<string>>;
  discard(url: string): Promise<Result>;
}

/**
 * A path starts with `kept/`, or with `cache/` for what the system may remove. Only paths are
 * saved: iOS moves an app's folders at each update.
 */
export interface Files {
  uriOf(path: string): Promise<string | null>;
  sizeOf(uri: string): Promise<number>;
  read(uri: string, range: ByteRange): Promise<Uint8Array>;
  copyIn(uri: string, path: string): Promise<void>;
  /** Leaves no file unless all of it came. */
  download(
    url: string,
    path: string,
    progress: ProgressOptions,
    headers?: Record<string, string>,
  ): Promise<void>;
  /** Makes one file of several, holding no more than one of them in memory. */
  join(partPaths: string[], path: string): Promise<void>;
  /** PUTs part of a file, holding no more than that in memory. Resolves to the HTTP status. */
  sendRange(uri: string, range: ByteRange, url: string, progress: ProgressOptions): Promise<number>;
  /** Every file beneath a folder. */
  list(folder: string): Promise<{ path: string; sizeBytes: number; savedAt: number }[]>;
  removeFolder(folder: string): Promise<void>;
  /** Removes what a picker, the compressor or the recorder made, and never the member's original. */
  removeTemporary(uri: string): void;
  /** In the app that handles its type. */
  open(uri: string, name: string): Promise<void>;
  share(uri: string, name: string): Promise<void>;
  /** Adds a photo or a video to the phone's gallery. It asks for permission at first use. */
  saveToGallery(uri: string, name: string): Promise<Result>;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface PickedFile extends Picture {
  kind: 'document' | 'image' | 'video';
  name: string;
  durationMs: number;
}

export interface IncomingShare {
  text: string;
  files: PickedFile[];
}

export type PickSource =
  | 'camera'
  | 'documents'
  | 'gallery'
  | 'one-photo'
  | 'photo-or-video'
  | 'photos'
  | 'one-video'
  | 'reel-camera'
  | 'video-camera';

export interface SoundStatus {
  isPlaying: boolean;
  hasEnded: boolean;
  positionMs: number;
}

export interface Sound {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setSpeed(speed: number): void;
  /** From 0 to 1. */
  setVolume(volume: number): void;
  close(): void;
}

export interface MediaTools {
  /** Resolves to nothing when the member backs out. */
  pick(source: PickSource): Promise<PickedFile[]>;
  /** To an upright picture within `fitPhoto`, from any format that the device reads, HEIC included. */
  shrinkPhoto(uri: string, side: number, format: 'jpeg' | 'webp'): Promise<Picture>;
  /** Resolves to a temporary picture. */
  cropPhoto(uri: string, edit: PhotoEdit, format: 'jpeg' | 'webp'): Promise<Picture>;
  compressVideo(uri: string, progress: ProgressOptions): Promise<string>;
  thumbnailOf(videoUri: string, atMs?: number): Promise<Picture>;
  /** Resolves to a temporary picture of the view. A PNG is see-through where the view is. */
  captureView(view: View, format: 'jpg' | 'png'): Promise<string>;
  /** The text of each QR in a picture. */
  readQrCodes(uri: string): Promise<string[]>;
  openSound(uri: string, onStatus: (status: SoundStatus) => void): Promise<Sound>;
  /** Empties the video player's own cache. No player may be open. */
  forgetStreams(): Promise<void>;
}
