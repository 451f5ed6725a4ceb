// The MediaStore on the operator's S3-compatible storage, which the app reaches by signed URLs only.
import type { UploadPlan } from '@domain/media/contracts';
import type { StoredFile } from '@domain/media/file';
import { refuse, succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { MediaStore } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import { batchDownloadUrls } from './downloadUrls';
import { sendChunks } from './sendChunks';

const TICKET = 'upload:';
const POLL_MS = 3 * SECOND_MS;

export function createSignedUrlStore(
  context: Pick<MemberContext, 'request' | 'device' | 'scope'>,
): MediaStore {
  const { request, scope } = context;
  const keyOf = (url: string): string => url.slice(TICKET.length);
  // The URLs that come with a new ticket spare its first upload a round trip.
  const unusedPlans = new Map<string, UploadPlan>();

  async function planFor(key: string): Promise<Result<UploadPlan>> {
    const unused = unusedPlans.get(key);
    unusedPlans.delete(key);
    return unused ? succeed(unused) : request('media.resumeUpload', { key });
  }

  async function finish(key: string, signal: AbortSignal): Promise<Result<StoredFile>> {
    while (!signal.aborted) {
      const finished = await request('finishUpload', { key });
      if (!finished.ok) return finished;
      if (finished.value) return succeed(finished.value);
      await scope.sleep(POLL_MS);
    }
    return refuse('upload-cancelled');
  }

  return {
    async getUploadUrl(kind, sizeBytes) {
      const plan = await request('media.startUpload', { kind, sizeBytes });
      if (!plan.ok) return plan;
      unusedPlans.set(plan.value.key, plan.value);
      return succeed(TICKET + plan.value.key);
    },
    async upload(uri, url, onProgress, signal = new AbortController().signal) {
      for (;;) {
        const plan = await planFor(keyOf(url));
        if (!plan.ok) return plan;
        const sent = await sendChunks(context, uri, plan.value.missing, { onProgress, signal });
        if (sent.outcome.ok || signal.aborted) return finish(keyOf(url), signal);
        // After any advance it is worth going on: the link only blinked, or the URLs ran out.
        if (!sent.hasAdvanced) return sent.outcome;
      }
    },
    getDownloadUrl: batchDownloadUrls(request),
    attach: (key, messageRef) => request('media.attach', { key, ...messageRef }),
    discard: (url) => request('media.discard', { key: keyOf(url) }),
  };
}
