// The system's camera, gallery and file pickers.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import { MAX_REEL_S } from '@domain/reels/edit';
import type { PickedFile, PickSource } from '@/types/media';

const SEVERAL = {
  allowsMultipleSelection: true,
  orderedSelection: true,
  selectionLimit: MAX_FILES_AT_ONCE,
};

const LAUNCHERS: Record<Exclude<PickSource, 'documents'>, () => Promise<ImagePickerResult>> = {
  camera: () => launchCameraAsync({ mediaTypes: 'images' }),
  gallery: () => launchImageLibraryAsync({ mediaTypes: ['images', 'videos'], ...SEVERAL }),
  'one-photo': () => launchImageLibraryAsync({ mediaTypes: 'images' }),
  'photo-or-video': () => launchImageLibraryAsync({ mediaTypes: ['images', 'videos'] }),
  photos: () => launchImageLibraryAsync({ mediaTypes: 'images', ...SEVERAL }),
  'one-video': () => launchImageLibraryAsync({ mediaTypes: 'videos' }),
  'reel-camera': () => launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: MAX_REEL_S }),
  'video-camera': () => launchCameraAsync({ mediaTypes: 'videos' }),
};

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ type, uri, fileName, width, height, duration }) => ({
    kind: type === 'video' ? 'video' : 'image',
    uri,
    name: fileName ?? '',
    width,
    height,
    durationMs: duration ?? 0,
  }));
}

export function unmeasuredFile(uri: string, name: string, mimeType = ''): PickedFile {
  const [type] = mimeType.split('/');
  const kind = type === 'image' || type === 'video' ? type : 'document';
  return { kind, uri, name, width: 0, height: 0, durationMs: 0 };
}

export async function pick(source: PickSource): Promise<PickedFile[]> {
  if (source === 'documents') {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name }) => unmeasuredFile(uri, name));
  }
  return filesOf(await LAUNCHERS[source]());
}

/** What was taken or chosen while Android closed the app behind the picker. */
export async function recoverPicked(): Promise<PickedFile[]> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending ? filesOf(pending) : [];
}
