// A MediaStore in the app's document directory, for one phone alone: nobody else gets its files.
import { mediaKeyOf, originalKeyOf } from '@domain/media/file';
import { DONE, refuse, succeed } from '@domain/result';
import type { Device } from '@/types/device';
import type { MediaStore } from '@/types/media';

const folderOf = (key: string): string => `kept/local-media/${key}`;

function openLocalStore({ files, newId }: Device, userId: string): MediaStore {
  return {
    getUploadUrl: async (kind) => succeed(mediaKeyOf(userId, newId(), kind)),
    async upload(uri, mediaKey, onProgress) {
      await files.copyIn(uri, `${folderOf(mediaKey)}/file`);
      onProgress(1);
      return succeed({ mediaKey, sizeBytes: await files.sizeOf(uri) });
    },
    // It makes no previews: a photo stands in for its own.
    async getDownloadUrl(key) {
      const uri = await files.uriOf(`${folderOf(originalKeyOf(key))}/file`);
      return uri ? succeed(uri) : refuse('media-gone');
    },
    attach: async (key) => succeed(key),
    discard: (key) => files.removeFolder(folderOf(key)).then(() => DONE),
  };
}

export function withLocalMedia(device: Device): Device {
  return {
    ...device,
    files: { ...device.files, download: device.files.copyIn },
    openMediaStore: (userId) => openLocalStore(device, userId),
  };
}
