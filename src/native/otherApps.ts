// Hands a file or a place to another app.
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { Point } from '@domain/point';
import { DONE, refuse, type Result } from '@domain/result';

const GRANT_READ_URI_PERMISSION = 1;

// The other app goes by the name. The copy lies beside the original, so that it goes when that does.
async function copyNamed(uri: string, name: string): Promise<File> {
  const original = new File(uri);
  const folder = new Directory(original.parentDirectory, 'named');
  folder.create({ idempotent: true });
  // The library leaves these unescaped in the file's URI, which Android then cannot parse.
  const copy = new File(folder, name.replace(/[[\]^]/g, '_'));
  await original.copy(copy, { overwrite: true });
  return copy;
}

export async function shareWithAnotherApp(uri: string, name: string): Promise<void> {
  await shareAsync((await copyNamed(uri, name)).uri);
}

export async function saveToGallery(uri: string, name: string): Promise<Result> {
  // Only to add: the app never reads the gallery.
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return refuse('gallery-denied');
  await Asset.create((await copyNamed(uri, name)).uri);
  return DONE;
}

/** On iOS the share sheet is the way to open a file. On Android it is, when no app views the type. */
export async function openInAnotherApp(uri: string, name: string): Promise<void> {
  const file = await copyNamed(uri, name);
  if (Platform.OS !== 'android') return shareAsync(file.uri);
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => shareAsync(file.uri));
}

export function openInMaps({ lat, lng }: Point): Promise<unknown> {
  const place = `${lat},${lng}`;
  return Linking.openURL(
    Platform.OS === 'ios' ? `maps:?ll=${place}&q=${place}` : `geo:${place}?q=${place}`,
  );
}
