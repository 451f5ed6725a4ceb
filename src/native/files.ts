// The phone's files.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { CHUNK_TYPE, type ByteRange } from '@domain/media/file';
import type { Files } from '@/types/media';
import { downloadResuming } from './download';
import { openInAnotherApp, saveToGallery, shareWithAnotherApp } from './otherApps';
import { withScratchFile } from './scratchFile';

type Listing = Awaited<ReturnType<Files['list']>>;

const rootOf = (path: string): Directory =>
  path.startsWith('cache/') ? Paths.cache : Paths.document;

// By way of a scratch file, so that half a file is never taken for a whole one.
function writeWhole(path: string, fill: (scratch: File) => Promise<unknown>): Promise<void> {
  return withScratchFile(async (scratch) => {
    await fill(scratch);
    const file = new File(rootOf(path), path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await scratch.move(file, { overwrite: true });
  });
}

// `File.slice` would read the whole file.
function readRange(uri: string, { start, length }: ByteRange): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function listBeneath(folder: string): Listing {
  const directory = new Directory(rootOf(folder), folder);
  return (directory.exists ? directory.list() : []).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof File
      ? { path, sizeBytes: entry.size, savedAt: entry.lastModified ?? 0 }
      : listBeneath(path);
  });
}

/** For a file that a library wrote to a folder of its own, where `removeTemporary` would leave it. */
export async function moveIntoCache(uri: string): Promise<string> {
  const file = new File(uri);
  if (!uri.startsWith(Paths.cache.uri)) await file.move(Paths.cache);
  return file.uri;
}

export const phoneFiles: Files = {
  async uriOf(path) {
    const file = new File(rootOf(path), path);
    return file.exists ? file.uri : null;
  },
  sizeOf: async (uri) => new File(uri).size,
  read: async (uri, range) => readRange(uri, range),
  copyIn: (uri, path) => writeWhole(path, (scratch) => new File(uri).copy(scratch)),
  download: (url, path, progress, headers) =>
    writeWhole(path, (scratch) => downloadResuming(url, scratch, progress, headers?.range)),
  join: (partPaths, path) =>
    writeWhole(path, async (scratch) => {
      scratch.create();
      for (const part of partPaths)
        scratch.write(await new File(rootOf(part), part).bytes(), { append: true });
    }),
  // Only an upload from a file reports its progress.
  sendRange: (uri, range, url, { onProgress, signal }) =>
    withScratchFile(async (scratch) => {
      scratch.write(readRange(uri, range));
      const { status } = await scratch.upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': CHUNK_TYPE },
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent / range.length),
      });
      return status;
    }),
  list: async (folder) => listBeneath(folder),
  async removeFolder(folder) {
    const directory = new Directory(rootOf(folder), folder);
    if (directory.exists) directory.delete();
  },
  removeTemporary(uri) {
    const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
    if (file?.exists) file.delete();
  },
  open: (uri, name) => openInAnotherApp(uri, name),
  share: (uri, name) => shareWithAnotherApp(uri, name),
  saveToGallery: (uri, name) => saveToGallery(uri, name),
};
