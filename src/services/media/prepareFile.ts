// Turns a picked file into a message's content: compressed, checked, and copied somewhere durable.
import { noop } from 'es-toolkit/function';
import type { FileContent } from '@domain/chats/content';
import { KILOBYTE, MAX_PHOTO_PIXELS } from '@domain/media/file';
import { tidyFileName } from '@domain/media/fileName';
import { refuse, succeed, type Result } from '@domain/result';
import type { Device } from '@/types/device';
import type { PickedFile, ProgressOptions } from '@/types/media';
import type { Uploads } from './uploads';

// A phone turns see-through parts black in a JPEG. The server lays them on white.
const MAY_BE_SEE_THROUGH = /\.(png|webp)$/i;
const SMALL_PICTURE_BYTES = 500 * KILOBYTE;

export type PrepareFile = (
  picked: PickedFile,
  options?: Partial<ProgressOptions> & { caption?: string; longestSide?: number },
) => Promise<Result<FileContent>>;

export function createPrepareFile({ files, mediaTools }: Device, uploads: Uploads): PrepareFile {
  const preparePhoto: PrepareFile = async (picked, options = {}) => {
    const { caption: text = '', longestSide = MAX_PHOTO_PIXELS } = options;
    const goesAsItIs =
      picked.width > 0 &&
      MAY_BE_SEE_THROUGH.test(picked.name) &&
      (await files.sizeOf(picked.uri)) <= SMALL_PICTURE_BYTES;
    const photo = goesAsItIs
      ? picked
      : await mediaTools.shrinkPhoto(picked.uri, longestSide).catch(() => null);
    if (!photo) return refuse('file-damaged');

    const { uri, width, height } = photo;
    const kept = await uploads.keep('image', uri, uri);
    if (uri !== picked.uri) files.removeTemporary(uri);
    return kept.ok ? succeed({ kind: 'image', mediaKey: kept.value, text, width, height }) : kept;
  };

  const prepareVideo: PrepareFile = async (picked, options = {}) => {
    const {
      caption: text = '',
      onProgress = noop,
      signal = new AbortController().signal,
    } = options;
    // A video that the phone cannot compress goes as it is, if it fits.
    const uri = await mediaTools
      .compressVideo(picked.uri, { onProgress, signal })
      .catch(() => (signal.aborted ? null : picked.uri));
    if (!uri) return refuse('compression-failed');
    // A video that this device cannot show still goes: the server converts it.
    const thumbnail = await mediaTools.thumbnailOf(uri).catch(() => null);
    const kept = await uploads.keep('video', uri, thumbnail?.uri);
    const sizeBytes = await files.sizeOf(uri);
    if (thumbnail) files.removeTemporary(thumbnail.uri);
    if (uri !== picked.uri) files.removeTemporary(uri);
    if (!kept.ok) return kept;

    const { width, height } = thumbnail ?? picked;
    const measures = { width, height, durationMs: Math.round(picked.durationMs), sizeBytes };
    return succeed({ kind: 'video', mediaKey: kept.value, text, ...measures });
  };

  return async (picked, options) => {
    const sizeBytes = await files.sizeOf(picked.uri);
    if (sizeBytes === 0) return refuse('file-empty');
    if (picked.kind === 'image') return preparePhoto(picked, options);
    if (picked.kind === 'video') return prepareVideo(picked, options);
    const kept = await uploads.keep('document', picked.uri);
    const name = tidyFileName(picked.name);
    return kept.ok ? succeed({ kind: 'document', mediaKey: kept.value, name, sizeBytes }) : kept;
  };
}
