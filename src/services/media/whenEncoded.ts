// Asks for something that may need an encoding first, and listens for that to end.
import { encodingSchema, type EncodingTask } from '@domain/media/encoding';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { Database } from '../core/database';

type Task = Pick<EncodingTask, 'kind' | 'id'>;

function whenEnded(database: Database, path: string, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve) => {
    function end(result: Result): void {
      stop();
      resolve(result);
    }
    const stop = database.watchDocument(path, encodingSchema.pick({ refusal: true }), {
      // The outbox may be waiting on it.
      runsOffScreen: true,
      onValue: (encoding) => encoding?.refusal !== null && end(encoding?.refusal ?? DONE),
    });
    signal?.addEventListener('abort', () => end(refuse('upload-cancelled')));
  });
}

/** `ask` answers null when it has started the encoding. */
export async function whenEncoded<Value>(
  { userId, database }: { userId: string; database: Database },
  task: Task,
  ask: () => Promise<Result<Value | null>>,
  signal?: AbortSignal,
): Promise<Result<Value>> {
  while (!signal?.aborted) {
    const answer = await ask();
    if (!answer.ok) return answer;
    if (answer.value !== null) return succeed(answer.value);
    if (signal?.aborted) break;
    const ended = await whenEnded(database, paths.encoding(userId, task), signal);
    if (!ended.ok) return ended;
  }
  return refuse('upload-cancelled');
}
