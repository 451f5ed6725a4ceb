// The MediaStore on the operator's S3-compatible storage, which the app reaches by signed URLs only.
import type { UploadPlan } from '@domain/media/contracts';
import type { StoredFile } from '@domain/media/file';
import { succeed, type Result } from '@domain/result';
import type { MediaStore } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import { batchDownloadUrls } from './downloadUrls';
import { sendChunks } from './sendChunks';
import { whenEncoded } from './whenEncoded';

const TICKET = 'upload:';

export function createSignedUrlStore(
  context: Pick<MemberContext, 'userId' | 'database' | 'device' | 'request' | 'scope'>,
): MediaStore {
  const { request } = context;
  const keyOf = (url: string): string => url.slice(TICKET.length);
  // The URLs that come with a new ticket spare its first upload a round trip.
  const unusedPlans = new Map<string, UploadPlan>();

  async function planFor(key: string): Promise<Result<UploadPlan>> {
    const unused = unusedPlans.get(key);
    unusedPlans.delete(key);
    return unused ? succeed(unused) : request('media.resumeUpload', { key });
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
