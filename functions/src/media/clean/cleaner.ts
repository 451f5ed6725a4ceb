// What each kind of file goes through before anyone else can have it.
import type { StoredFile } from '@domain/media/file';
import type { Result } from '@domain/result';

export interface Cleaned extends Omit<StoredFile, 'mediaKey' | 'sizeBytes'> {
  filePath: string;
  /** A small JPEG. */
  preview?: Buffer;
}

/** It may write files beside the one that it is given. */
export type Cleaner = (receivedPath: string) => Promise<Result<Cleaned>>;
