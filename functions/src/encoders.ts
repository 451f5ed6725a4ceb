// The work behind each kind of encoding.
import { cleanUpload } from './media/cleanUpload';
import type { Encoder } from './media/encodings';
import { encodeReel } from './reels/encodeReel';
import { encodeExport } from './reels/exportReel';
import { encodeStatus } from './statuses/flattenStatus';

export const encodeTask: Encoder = (server, task) => {
  switch (task.kind) {
    case 'upload':
      return cleanUpload(server, task.id);
    case 'reel':
      return encodeReel(server, task.id);
    case 'export':
      return encodeExport(server, task.id);
    case 'status':
      return encodeStatus(server, task.id, task.overlayKey);
  }
};
