// Files on their way out: copied somewhere durable first, then uploaded on a saved ticket.
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import {
  checkFileSize,
  kindOfKey,
  LOCAL_OWNER,
  mediaKeyOf,
  previewKeyOf,
  type MediaKind,
  type StoredFile,
} from '@domain/media/file';
import { refuse, succeed, type Result } from '@domain/result';
import type { MediaStateStore } from '@/stores/mediaStore';
import type { MediaStore } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import { keptFolder, pathOf } from './filePaths';

export interface Uploads {
  /** Resolves to the local key of a durable copy. */
  keep(kind: MediaKind, uri: string, previewUri?: string): Promise<Result<string>>;
  hasPreview(localKey: string): Promise<boolean>;
  /** Goes on from where an earlier call stopped, in this run of the app or another. */
  send(localKey: string): Promise<Result<StoredFile>>;
  /** Removes the copy of a file that has been used. */
  release(localKey: string): Promise<void>;
  /** Stops an upload, and removes what there is of it here and on the server. */
  cancel(localKey: string): Promise<void>;
  /** Removes the copies that an earlier run left with nothing to send them. */
  tidy(keysInUse: string[]): Promise<void>;
}

export function createUploads(
  { userId, device, scope, durableStore }: MemberContext,
  store: MediaStateStore,
  mediaStore: MediaStore,
): Uploads {
  const { files } = device;
  const tickets = durableStore.table('uploads', z.string());
  const running = new Map<string, AbortController>();
  const keptInThisRun = new Set<string>();
  const savedTicket = async (key: string): Promise<string | undefined> =>
    (await tickets.readAll()).get(key);

  function showProgress(key: string, fraction: number): void {
    const { uploaded } = store.getState();
    const rounded = Math.floor(fraction * 100) / 100;
    if (uploaded[key] !== rounded) store.setState({ uploaded: { ...uploaded, [key]: rounded } });
  }

  async function upload(key: string, signal: AbortSignal): Promise<Result<StoredFile>> {
    const uri = await files.uriOf(pathOf(userId, { key }));
    if (!uri) return refuse('file-missing');
    const uploadOn = (url: string): Promise<Result<StoredFile>> =>
      mediaStore.upload(uri, url, (fraction) => showProgress(key, fraction), signal);

    const saved = await savedTicket(key);
    const resumed = saved === undefined ? refuse('upload-expired') : await uploadOn(saved);
    if (resumed.ok || resumed.reason !== 'upload-expired' || signal.aborted) return resumed;

    const ticket = await mediaStore.getUploadUrl(kindOfKey(key), await files.sizeOf(uri));
    if (!ticket.ok) return ticket;
    if (!signal.aborted) await tickets.put(key, ticket.value);
    return uploadOn(ticket.value);
  }

  async function release(key: string): Promise<void> {
    store.setState({ uploaded: omit(store.getState().uploaded, [key]) });
    await Promise.all([tickets.remove(key), files.removeFolder(keptFolder(userId, key))]);
  }

  return {
    async keep(kind, uri, previewUri) {
      const size = checkFileSize(await files.sizeOf(uri));
      if (!size.ok) return size;
      const key = mediaKeyOf(LOCAL_OWNER, device.newId(), kind);
      keptInThisRun.add(key);
      try {
        await files.copyIn(uri, pathOf(userId, { key }));
        if (previewUri) await files.copyIn(previewUri, pathOf(userId, { key: previewKeyOf(key) }));
        return succeed(key);
      } catch {
        await release(key);
        return refuse('storage-full');
      }
    },
    hasPreview: async (key) =>
      (await files.uriOf(pathOf(userId, { key: previewKeyOf(key) }))) !== null,
    send(key) {
      const stopper = new AbortController();
      running.set(key, stopper);
      return upload(key, stopper.signal).finally(() => running.delete(key));
    },
    release,
    async cancel(key) {
      running.get(key)?.abort();
      const ticket = await savedTicket(key);
      await release(key);
      if (ticket) scope.run(mediaStore.discard(ticket));
    },

    async tidy(keysInUse) {
      for (const { path } of await files.list(keptFolder(userId))) {
        const key = path.split('/')[2] ?? '';
        if (!keysInUse.includes(key) && !keptInThisRun.has(key)) await release(key);
      }
    },
  };
}
