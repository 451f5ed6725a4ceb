// Turns a picked file into a message's content: compressed, checked, and copied somewhere durable.
import { noop } from 'es-toolkit/function';
import type { FileContent } from '@domain/chats/content';
import { KILOBYTE } from '@domain/media/file';
import { tidyFileName } from '@domain/media/fileName';
import { formatOf, mayBeAnimated, mayBeSeeThrough, type Format } from '@domain/media/format';
import { PHOTO_SIDE } from '@domain/media/photoSize';
import { refuse, succeed, type Refusal, type Result } from '@domain/result';
import type { Device } from '@/types/device';
import type { PickedFile, ProgressOptions } from '@/types/media';
import { readSignature } from './readSignature';
import type { Uploads } from './uploads';

const SMALL_PICTURE_BYTES = 500 * KILOBYTE;
// The server takes none of these, so they go only if the device can convert them.
const DEVICE_ONLY_FORMATS: Format[] = ['avif', 'flv', 'heic', 'mpeg', 'tiff', 'wmv'];

export type PrepareFile = (
  picked: PickedFile,
  options?: Partial<ProgressOptions> & { caption?: string; side?: number },
) => Promise<Result<FileContent>>;

function refusalOfFormat(signature: Uint8Array): Refusal | null {
  const format = formatOf(signature);
  if (!format || !DEVICE_ONLY_FORMATS.includes(format)) return null;
  return refuse('format-unsupported', { fileFormat: format.toUpperCase() });
}

export function createPrepareFile({ files, mediaTools }: Device, uploads: Uploads): PrepareFile {
  const preparePhoto: PrepareFile = async (picked, options = {}) => {
    const { caption: text = '', side = PHOTO_SIDE } = options;
    const signature = await readSignature(files, picked.uri);
    const isSmallDrawing =
      picked.width > 0 &&
      ['png', 'webp'].includes(formatOf(signature) ?? '') &&
      (await files.sizeOf(picked.uri)) <= SMALL_PICTURE_BYTES;
    // A phone keeps one frame, and turns see-through parts black in a JPEG. The server does neither.
    const format = mayBeSeeThrough(signature) ? 'webp' : 'jpeg';
    const photo =
      isSmallDrawing || mayBeAnimated(signature)
        ? picked
        : await mediaTools.shrinkPhoto(picked.uri, side, format).catch(() => null);
    if (!photo) return refusalOfFormat(signature) ?? refuse('file-damaged');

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
    const unsupported = refusalOfFormat(await readSignature(files, uri));
    if (unsupported) return unsupported;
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
