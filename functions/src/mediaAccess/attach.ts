// Binds a file to the message that will show it. A file shown elsewhere is forwarded, as a copy.
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import type { Caller, Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { copyMedia } from '../media/copy';
import { maySee } from './accessPolicies';
import { AWAIT_DOCUMENT_MS, readUpload, spendBytes, type UploadRecord } from '../media/uploads';

async function forward(
  server: Server,
  caller: Caller,
  upload: UploadRecord,
  shownIn: string,
): Promise<Result<string>> {
  if (!upload.file || !(await maySee(server, caller, upload))) return refuse('media-gone');
  const spent = await spendBytes(server, caller.userId, upload.file.sizeBytes);
  return spent.ok ? copyMedia(server, upload.key, { ownerId: caller.userId, shownIn }) : spent;
}

export const attach: Handler<'media.attach'> = {
  rateLimit: perHour(1200),
  run: (server, caller, { key, conversationId, messageId }) =>
    commitOptimistically(server.db, async (writes) => {
      const shownIn = paths.message(conversationId, messageId);
      const upload = await readUpload(server.db, key);
      if (!upload?.file) return refuse('media-gone');
      const isFree = upload.ownerId === caller.userId && (upload.shownIn ?? shownIn) === shownIn;
      if (!isFree) return forward(server, caller, upload, shownIn);

      const checkAt = new Date(server.now() + AWAIT_DOCUMENT_MS);
      writes.update(upload.snapshot.ref, { shownIn, checkAt }, unchangedSince(upload.snapshot));
      return succeed(key);
    }),
};
