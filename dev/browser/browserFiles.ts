// Files in a browser: blobs in its cache storage, which outlives the tab.
import { CHUNK_TYPE } from '@domain/media/file';
import { DONE } from '@domain/result';
import type { Files, ProgressOptions } from '@/types/media';

const uris = new Map<string, string>();
const blobs = new Map<string, Blob>();
const openDisk = (): Promise<Cache> => caches.open('files');
const blobOf = async (uri: string): Promise<Blob> => blobs.get(uri) ?? (await fetch(uri)).blob();

async function save(path: string, blob: Blob): Promise<void> {
  const headers = { 'content-length': String(blob.size), 'saved-at': String(Date.now()) };
  await (await openDisk()).put(`/${path}`, new Response(blob, { headers }));
}

async function pathsBeneath(folder: string): Promise<string[]> {
  const paths = (await (await openDisk()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
  return paths.filter((path) => path.startsWith(`${folder}/`));
}

// `fetch` reports no progress of an upload.
function request(
  url: string,
  body: Blob | null,
  { onProgress, signal }: ProgressOptions,
  headers: Record<string, string> = {},
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open(body ? 'PUT' : 'GET', url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.responseType = 'blob';
    (body ? xhr.upload : xhr).onprogress = ({ loaded, total }) =>
      onProgress(total && loaded / total);
    xhr.onloadend = () => (xhr.status ? resolve(xhr) : reject(new Error('The transfer was cut')));
    signal.addEventListener('abort', () => xhr.readyState === xhr.DONE || xhr.abort());
    xhr.send(body);
  });
}

// As bare bytes, so that a web page sent as a document is saved and never shown.
async function saveAs(uri: string, name: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([await blobOf(uri)], { type: CHUNK_TYPE }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const browserFiles: Files = {
  async uriOf(path) {
    const blob = uris.has(path) ? null : await (await (await openDisk()).match(`/${path}`))?.blob();
    if (blob && !uris.has(path)) {
      const uri = URL.createObjectURL(blob);
      uris.set(path, uri);
      blobs.set(uri, blob);
    }
    return uris.get(path) ?? null;
  },
  sizeOf: async (uri) => (await blobOf(uri)).size,
  read: async (uri, { start, length }) =>
    new Uint8Array(await (await blobOf(uri)).slice(start, start + length).arrayBuffer()),
  copyIn: async (uri, path) => save(path, await blobOf(uri)),
  async download(url, path, progress, headers) {
    const xhr = await request(url, null, progress, headers);
    if (xhr.status >= 300) throw new Error(`The download was answered with ${xhr.status}`);
    await save(path, xhr.response as Blob);
  },
  async join(partPaths, path) {
    const disk = await openDisk();
    const parts = partPaths.map(async (part) => {
      const saved = await disk.match(`/${part}`);
      if (!saved) throw new Error('A part is missing');
      return saved.blob();
    });
    await save(path, new Blob(await Promise.all(parts)));
  },
  async sendRange(uri, { start, length }, url, progress) {
    const part = (await blobOf(uri)).slice(start, start + length, CHUNK_TYPE);
    return (await request(url, part, progress)).status;
  },
  async list(folder) {
    const disk = await openDisk();
    return Promise.all(
      (await pathsBeneath(folder)).map(async (path) => {
        const headers = (await disk.match(`/${path}`))?.headers;
        const sizeBytes = Number(headers?.get('content-length'));
        return { path, sizeBytes, savedAt: Number(headers?.get('saved-at')) };
      }),
    );
  },
  async removeFolder(folder) {
    for (const path of await pathsBeneath(folder)) {
      const uri = uris.get(path) ?? '';
      URL.revokeObjectURL(uri);
      blobs.delete(uri);
      uris.delete(path);
      await (await openDisk()).delete(`/${path}`);
    }
  },
  removeTemporary: (uri) => URL.revokeObjectURL(uri),
  open: saveAs,
  share: saveAs,
  saveToGallery: (uri, name) => saveAs(uri, name).then(() => DONE),
};
