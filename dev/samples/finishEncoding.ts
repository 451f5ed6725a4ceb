// Sees an encoding through, also in a project whose writes fire no trigger.
import { setTimeout as wait } from 'node:timers/promises';
import { encodingSchema } from '@domain/media/encoding';
import { paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import { encodeTask } from '@functions/encoders';
import { runEncoding } from '@functions/media/encodings';
import { readOne } from '@functions/platform/documents';
import type { Server } from '@functions/platform/server';

export async function finishEncoding(
  server: Server,
  ownerId: string,
  task: { kind: string; id: string },
): Promise<Result> {
  const path = paths.encoding(ownerId, task);
  for (; ; await wait(100)) {
    await runEncoding(server, server.db.doc(path), encodeTask);
    const encoding = await readOne(server.db, path, encodingSchema);
    if (encoding?.refusal !== null) return encoding?.refusal ?? DONE;
  }
}
