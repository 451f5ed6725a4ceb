// Deletes an upload that its owner has given up. One that a document shows goes with the document.
import { DONE, refuse } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { dropUpload } from './release';
import { readOwnUpload } from './uploads';

export const discard: Handler<'media.discard'> = {
  rateLimit: perHour(600),
  allowsNoProfile: true,
  allowsSuspended: true,
  async run(server, { userId }, { key }) {
    const upload = await readOwnUpload(server.db, key, userId);
    if (!upload.ok) return upload;
    return (await dropUpload(server, key)) ? DONE : refuse('not-allowed');
  },
};
