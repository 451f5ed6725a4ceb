// The cleaner for each kind of file.
import type { MediaKind } from '@domain/media/file';
import type { Cleaner } from './cleaner';
import { cleanDocument } from './document';
import { cleanImage } from './image';
import { cleanVideo } from './video';
import { cleanVoice } from './voice';

export const CLEANERS: Record<MediaKind, Cleaner> = {
  document: cleanDocument,
  image: cleanImage,
  video: cleanVideo,
  voice: cleanVoice,
};
