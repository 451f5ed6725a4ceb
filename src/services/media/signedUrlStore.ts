// The MediaStore on the operator's S3-compatible storage, which the app reaches by signed URLs only.
import { clamp } from 'es-toolkit/math';
import type { UploadPlan } from '@domain/media/contracts';
import { CHUNK_BYTES, CHUNK_SIZES, type StoredFile } from '@domain/media/file';
import { succeed, type Result } from '@domain/result';
import type { MediaStore } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import { backoffMs } from '../core/retry';
import { batchDownloadUrls } from './downloadUrls';
import { sendChunks } from './sendChunks';
import { whenEncoded } from './whenEncoded';

const TICKET = 'upload:';
const MAX_FRUITLESS_TRIES = 3;
// So that a cut, which loses the two in flight, wastes a small part of what the link carried.
const CHUNKS_BETWEEN_CUTS = 8;

export function createSignedUrlStore(
  context: Pick<MemberContext, 'userId' | 'database' | 'device' | 'request' | 'scope'>,
): MediaStore {
  const { request } = context;
  const keyOf = (url: string): string => url.slice(TICKET.length);
  // The URLs that come with a new ticket spare its first upload a round trip.
  const unusedPlans = new Map<string, UploadPlan>();
  let chunkBytes = CHUNK_BYTES;

  function resizeChunks({ outcome, sentBytes }: { outcome: Result; sentBytes: number }): void {
    const isCut = !outcome.ok && outcome.reason === 'unreachable';
    const chunksSent = sentBytes / chunkBytes;
    let factor = chunksSent >= 3 * CHUNKS_BETWEEN_CUTS ? 2 : 1;
    if (isCut && chunksSent < CHUNKS_BETWEEN_CUTS) factor = sentBytes === 0 ? 1 / 4 : 1 / 2;
    chunkBytes = clamp(chunkBytes * factor, Math.min(...CHUNK_SIZES), CHUNK_BYTES);
  }

  async function planFor(key: string): Promise<Result<UploadPlan>> {
    const unused = unusedPlans.get(key);
    unusedPlans.delete(key);
    return unused ? succeed(unused) : request('media.resumeUpload', { key, chunkBytes });
  }

  const finish = (key: string, signal: AbortSignal): Promise<Result<StoredFile>> =>
    whenEncoded(
      context,
      { kind: 'upload', id: key },
      () => request('finishUpload', { key }),
      signal,
    );

  return {
    async getUploadUrl(kind, sizeBytes) {
      const plan = await request('media.startUpload', { kind, sizeBytes, chunkBytes });
      if (!plan.ok) return plan;
      unusedPlans.set(plan.value.key, plan.value);
      return succeed(TICKET + plan.value.key);
    },
    async upload(uri, url, onProgress, signal = new AbortController().signal) {
      let hasAdvanced = false;
      for (let fruitless = 0; ;) {
        const plan = await planFor(keyOf(url));
        const sent = plan.ok
          ? await sendChunks(context, uri, plan.value, { onProgress, signal })
          : { outcome: plan, sentBytes: 0 };
        const { outcome, sentBytes } = sent;
        if (plan.ok && !signal.aborted) resizeChunks(sent);
        const isWhole = plan.ok && sentBytes === plan.value.missingBytes;
        if (isWhole || signal.aborted) return finish(keyOf(url), signal);

        // After any advance it is worth going on: the link only blinked, or the URLs ran out.
        hasAdvanced ||= sentBytes > 0;
        fruitless = sentBytes > 0 ? 0 : fruitless + 1;
        if (outcome.ok || fruitless === 0) continue;
        if (outcome.reason !== 'unreachable' || fruitless > MAX_FRUITLESS_TRIES)
          return { ...outcome, hasAdvanced };
        await context.scope.sleep(backoffMs(1, outcome.reason));
      }
    },
    getDownloadUrl: batchDownloadUrls(request),
    attach: (key, messageRef) => request('media.attach', { key, ...messageRef }),
    discard: (url) => request('media.discard', { key: keyOf(url) }),
  };
}
