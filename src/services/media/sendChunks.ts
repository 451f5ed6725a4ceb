// Sends the chunks that an upload lacks, until all have gone or one fails.
import type { UploadPlan } from '@domain/media/contracts';
import { DONE, refuse, type Result } from '@domain/result';
import type { ProgressOptions } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import { unlessStalled } from './unlessStalled';

// One fills the link while the other awaits its reply, and a cut loses no more than 1 MB.
const CHUNKS_IN_FLIGHT = 2;

export async function sendChunks(
  { device: { files, reportError }, scope }: Pick<MemberContext, 'device' | 'scope'>,
  uri: string,
  { missing, missingBytes }: UploadPlan,
  { onProgress, signal }: ProgressOptions,
): Promise<{ outcome: Result; sentBytes: number }> {
  const sizeBytes = await files.sizeOf(uri);
  const waiting = [...missing];
  let doneBytes = sizeBytes - missingBytes;
  let outcome: Result = DONE;
  let sentBytes = 0;

  async function send({ url, ...range }: UploadPlan['missing'][number]): Promise<void> {
    let countedBytes = 0;
    const count = (fraction: number): void => {
      doneBytes += Math.round(fraction * range.length) - countedBytes;
      countedBytes = Math.round(fraction * range.length);
      onProgress(doneBytes / sizeBytes);
    };
    const status = await unlessStalled(scope, { onProgress: count, signal }, (progress) =>
      files.sendRange(uri, range, url, progress),
    ).catch(() => null);
    if (status === 200) {
      sentBytes += range.length;
      count(1);
    } else if (status && status >= 500) {
      reportError(new Error(`The bucket answered a chunk with ${status}`));
      outcome = refuse('server-fault');
    } else {
      outcome = refuse(status ? 'upload-refused' : 'unreachable');
    }
  }

  async function work(): Promise<void> {
    for (let next = waiting.shift(); next && outcome.ok; next = waiting.shift()) await send(next);
  }

  onProgress(doneBytes / sizeBytes);
  await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, work));
  return { outcome, sentBytes };
}
