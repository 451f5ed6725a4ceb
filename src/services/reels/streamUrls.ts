// The URLs that players stream from. One is used again while it lasts, so that caches know it.
import type { Result } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import type { MediaStore } from '@/types/media';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';

// Half of a URL's life, which leaves the other half to watch in.
const REUSE_FOR_MS = 5 * MINUTE_MS;

export interface StreamUrls {
  get(key: string): Promise<Result<string>>;
  forget(key: string): void;
  forgetAll(): void;
}

export function createStreamUrls(
  context: MemberContext,
  getDownloadUrl: MediaStore['getDownloadUrl'],
): StreamUrls {
  const cached = new Map<string, { url: Result<string>; at: number }>();

  return {
    async get(key) {
      for (const [oldKey, { at }] of cached)
        if (Date.now() - at > REUSE_FOR_MS) cached.delete(oldKey);
      const earlier = cached.get(key);
      if (earlier) return earlier.url;

      const url = await withRetry(context, () => getDownloadUrl(key));
      if (url.ok) cached.set(key, { url, at: Date.now() });
      return url;
    },
    forget: (key) => cached.delete(key),
    forgetAll: () => cached.clear(),
  };
}
