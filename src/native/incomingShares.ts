// What other apps send to Istikan through the share sheet.
import { partition } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { refuse, succeed } from '@domain/result';
import type { Device } from '@/types/device';
import type { IncomingShare, PickedFile } from '@/types/media';
import { takeTurns } from '@/utils/takeTurns';
import { recoverPicked, unmeasuredFile } from './pickers';

// On Android a `file:` address could name one of the app's own private files.
const isFile = ({ value }: SharePayload): boolean =>
  value.startsWith(Platform.OS === 'android' ? 'content://' : 'file://');

// Copied, because clearing the share removes the library's files.
async function copyOut(payload: ResolvedSharePayload): Promise<PickedFile> {
  const original = new File(payload.contentUri?.replace(/^file:\/+/, 'file:///') ?? '');
  const copy = new File(Paths.cache, randomUUID() + original.extension);
  await original.copy(copy);
  return unmeasuredFile(copy.uri, payload.originalName ?? '', payload.mimeType);
}

async function takeShare(): Promise<IncomingShare> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return { text: '', files: [] };
  const [files, texts] = partition(payloads, isFile);
  try {
    // Only for files: resolving a link would visit it, and fail offline.
    const resolved = files.length > 0 ? await getResolvedSharedPayloadsAsync() : [];
    return {
      text: texts.map(({ value }) => value).join('\n'),
      files: await Promise.all(resolved.filter(isFile).map(copyOut)),
    };
  } finally {
    clearSharedPayloads();
  }
}

export const onShare: Device['onShare'] = (listener) => {
  const inTurn = takeTurns();
  const check = (take: () => Promise<IncomingShare>): void =>
    void inTurn('share', take).then(
      (share) => (share.text !== '' || share.files.length > 0) && listener(succeed(share)),
      () => listener(refuse('file-missing')),
    );

  check(takeShare);
  check(async () => ({ text: '', files: await recoverPicked() }));
  // A share always brings the app to the front.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') check(takeShare);
  });
  return () => subscription.remove();
};
