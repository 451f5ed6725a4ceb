// A phone's files and media tools in memory. A file's URI is its path.
import { randomUUID } from 'node:crypto';
import { CHUNK_TYPE } from '@domain/media/file';

export function createMemoryFiles() {
  const disk = new Map();
  const beneath = (folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    disk,
    beneath,
    /** As a picker would return it. */
    picked(kind, bytes, name = 'file') {
      const uri = `picked/${randomUUID()}`;
      disk.set(uri, bytes);
      return { kind, uri, name, width: 0, height: 0, durationMs: 0 };
    },
    uriOf: async (path) => (disk.has(path) ? path : null),
    sizeOf: async (uri) => disk.get(uri).length,
    read: async (uri, { start, length }) => disk.get(uri).subarray(start, start + length),
    copyIn: async (uri, path) => void disk.set(path, disk.get(uri)),
    async download(url, path, { signal }, headers) {
      const reply = await fetch(url, { headers, signal });
      if (!reply.ok) throw new Error(`Answered with ${reply.status}`);
      disk.set(path, Buffer.from(await reply.arrayBuffer()));
    },
    join: async (parts, path) =>
      void disk.set(path, Buffer.concat(parts.map((part) => disk.get(part)))),
    async sendRange(uri, { start, length }, url, { signal }) {
      const body = disk.get(uri).subarray(start, start + length);
      const headers = { 'content-type': CHUNK_TYPE };
      return (await fetch(url, { method: 'PUT', headers, body, signal })).status;
    },
    list: async (folder) =>
      beneath(folder).map((path, savedAt) => ({ path, sizeBytes: disk.get(path).length, savedAt })),
    removeTemporary: (uri) => disk.delete(uri),
    removeFolder: async (folder) => beneath(folder).forEach((path) => disk.delete(path)),
  };
}

export const createIdleMediaTools = () => ({
  shrinkPhoto: async (uri) => ({ uri, width: 1, height: 1 }),
  compressVideo: async (uri) => uri,
  forgetStreams: async () => undefined,
  thumbnailOf: () => Promise.reject(new Error('No decoder')),
});
