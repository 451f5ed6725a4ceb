// Files on their way in. Each is fetched once and kept by its key, so it opens offline afterwards.
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues, omit } from 'es-toolkit/object';
import { typeOfChat } from '@domain/chats/conversation';
import { isLocalKey, kindOfKey, originalKeyOf } from '@domain/media/file';
import { mayBeSeeThrough } from '@domain/media/format';
import { refuse, succeed, type Result } from '@domain/result';
import type { FileState, MediaStateStore } from '@/stores/mediaStore';
import type { MediaStore, ProgressOptions } from '@/types/media';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from '../core/memberContext';
import { createCacheTrimmer } from './cacheTrimmer';
import { downloadInParts } from './downloadInParts';
import { cacheFolder, pathOf, PHOTOS_FOLDER, type FileRef } from './filePaths';
import { readSignature } from './readSignature';
import { unlessStalled } from './unlessStalled';

const GONE = refuse('media-gone');

export interface Downloads {
  /** Resolves to the file's URI on the device. */
  fetch(file: FileRef): Promise<Result<string>>;
  /** Shows the file if it is on the device, and never uses the network. */
  find(file: FileRef): Promise<void>;
  /** What is on the device, by chat. Files of no chat are under other keys. */
  measure(): Promise<Record<string, number>>;
  /** Frees the room that a chat's files take. They can be fetched again. */
  clear(conversationId: string): Promise<void>;
  /** Fills the cache from a file that the member sent, so that they never download it. */
  adopt(localKey: string, file: FileRef): Promise<boolean>;
  /** Removes the files of a message that has gone, or of a whole chat. */
  forget(conversationId: string, messageId?: string): Promise<void>;
  /** Except in channels, where their going would show who posts. */
  forgetUploadsOf(uploaderId: string): Promise<void>;
  /** The pictures of someone's reels and posts. */
  forgetPublishedBy(uploaderId: string, avatarKey?: string | null): Promise<void>;
}

export function createDownloads(
  { userId, connection, device: { files }, scope }: MemberContext,
  store: MediaStateStore,
  mediaStore: MediaStore,
): Downloads {
  const running = new Map<string, { stopper: AbortController; uri: Promise<Result<string>> }>();
  const trim = createCacheTrimmer(files, cacheFolder(userId));
  const show = (path: string, state: FileState): void =>
    store.setState({ files: { ...store.getState().files, [path]: state } });

  async function noteSaved(path: string): Promise<Result<string>> {
    const uri = await files.uriOf(path);
    if (!uri) return GONE;
    scope.run(files.sizeOf(uri).then(trim));
    return succeed(uri);
  }

  async function obtain(
    key: string,
    path: string,
    progress: ProgressOptions,
  ): Promise<Result<string>> {
    const cached = await files.uriOf(path);
    if (cached) return succeed(cached);
    if (isLocalKey(key)) return refuse('file-missing');

    progress.onProgress(0);
    await whenState(connection.store, ({ status }) => status !== 'connecting');
    const url = connection.isOffline() ? refuse('offline') : await mediaStore.getDownloadUrl(key);
    if (!url.ok) return url;
    const mayBeLarge =
      url.value.startsWith('http') && ['document', 'video'].includes(kindOfKey(key));
    let hasAdvanced = false;
    const onPart = (): void => void (hasAdvanced = true);

    return unlessStalled(scope, progress, (watched) =>
      mayBeLarge
        ? downloadInParts(files, url.value, path, { ...watched, onPart })
        : files.download(url.value, path, watched),
    ).then(
      () => noteSaved(path),
      () => {
        if (progress.signal.aborted) return GONE;
        // After any advance it is worth going on: the link only blinked, or the URL ran out.
        return hasAdvanced ? obtain(key, path, progress) : refuse('unreachable');
      },
    );
  }

  async function fetchOnce(
    key: string,
    path: string,
    signal: AbortSignal,
  ): Promise<Result<string>> {
    const onProgress = (fraction: number): void => {
      const progress = Math.floor(fraction * 100) / 100;
      if (progress !== store.getState().files[path]?.progress) show(path, { progress });
    };
    const uri = await obtain(key, path, { onProgress, signal }).finally(() => running.delete(path));
    if (!uri.ok) show(path, { refusal: uri });
    else if (uri.value !== store.getState().files[path]?.uri) show(path, { uri: uri.value });
    return uri;
  }

  function forgetFolder(folder: string): Promise<void> {
    const isWithin = (path: string): boolean => path.startsWith(`${folder}/`);
    for (const [path, { stopper }] of running) if (isWithin(path)) stopper.abort();
    const shown = store.getState().files;
    if (Object.keys(shown).some(isWithin)) {
      store.setState({
        files: mapValues(shown, (state, path) => (isWithin(path) ? { refusal: GONE } : state)),
      });
    }
    return files.removeFolder(folder);
  }

  async function forgetUploads(
    uploaderId: string,
    isForgotten: (topFolder: string, key: string) => boolean,
  ): Promise<void> {
    const root = cacheFolder(userId);
    const cached = await files.list(root);
    const folders = [...cached.map(({ path }) => path), ...running.keys()].flatMap((path) => {
      const within = path.slice(root.length + 1).split('/');
      const key = within.pop() ?? '';
      const isChosen = key.startsWith(`${uploaderId}_`) && isForgotten(within[0] ?? '', key);
      return isChosen ? cacheFolder(userId, ...within) : [];
    });
    await Promise.all([...new Set(folders)].map(forgetFolder));
  }

  return {
    fetch(file) {
      const path = pathOf(userId, file);
      const stopper = new AbortController();
      const download = running.get(path) ?? {
        stopper,
        uri: fetchOnce(file.key, path, stopper.signal),
      };
      running.set(path, download);
      return download.uri;
    },
    async find(file) {
      const path = pathOf(userId, file);
      const uri = await files.uriOf(path);
      if (uri) show(path, { uri });
    },

    async measure() {
      const root = cacheFolder(userId);
      const byFolder = groupBy(await files.list(root), ({ path }) =>
        path.slice(root.length + 1).replace(/\/.*/, ''),
      );
      return mapValues(byFolder, (within) => sumBy(within, ({ sizeBytes }) => sizeBytes));
    },

    async clear(conversationId) {
      const folder = cacheFolder(userId, conversationId);
      await forgetFolder(folder);
      const shown = store.getState().files;
      const cleared = Object.keys(shown).filter((path) => path.startsWith(`${folder}/`));
      store.setState({ files: omit(shown, cleared) });
    },

    async adopt(localKey, file) {
      const path = pathOf(userId, file);
      const source = await files.uriOf(pathOf(userId, { key: localKey }));
      // The server lays a see-through picture on white, and everyone should see the same.
      if (
        !source ||
        (file.key.endsWith('.jpg') && mayBeSeeThrough(await readSignature(files, source)))
      )
        return false;
      // On a full phone the message still goes, and the file can be downloaded later.
      const saved = await files.copyIn(source, path).then(
        () => noteSaved(path),
        () => GONE,
      );
      if (saved.ok) show(path, { uri: saved.value });
      return saved.ok;
    },
    forget: (conversationId, messageId) =>
      forgetFolder(cacheFolder(userId, conversationId, ...(messageId ? [messageId] : []))),
    forgetUploadsOf: (uploaderId) =>
      forgetUploads(uploaderId, (chatId) => typeOfChat(chatId) !== 'channel'),
    forgetPublishedBy: (uploaderId, avatarKey) =>
      forgetUploads(
        uploaderId,
        (folder, key) => folder === PHOTOS_FOLDER && originalKeyOf(key) !== avatarKey,
      ),
  };
}
