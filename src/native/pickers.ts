// The system's camera, gallery and file pickers.
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import { MAX_REEL_S } from '@domain/reels/reel';
import type { PickedFile, PickSource } from '@/types/media';

const UNMEASURED = { width: 0, height: 0, durationMs: 0 };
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

export async function pick(source: PickSource): Promise<PickedFile[]> {
  if (source === 'documents') {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name }) => ({ kind: 'document', uri, name, ...UNMEASURED }));
  }
  const { assets } = await LAUNCHERS[source]();
  return (assets ?? []).map(({ type, uri, fileName, width, height, duration }) => ({
    kind: type === 'video' ? 'video' : 'image',
    uri,
    name: fileName ?? '',
    width,
    height,
    durationMs: duration ?? 0,
  }));
}
