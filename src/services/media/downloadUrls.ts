// Asks for download URLs in batches, so that a screen full of photos is one call.
import { delay } from 'es-toolkit/promise';
import { MAX_KEYS_AT_ONCE } from '@domain/media/contracts';
import { refuse, succeed, type Result } from '@domain/result';
import type { MediaStore } from '@/types/media';
import type { SendRequest } from '../core/api';

const GATHER_MS = 20;

export function batchDownloadUrls(request: SendRequest): MediaStore['getDownloadUrl'] {
  let gathering: { keys: string[]; urls: Promise<Result<Record<string, string>>> } | null = null;

  async function ask(keys: string[]): Promise<Result<Record<string, string>>> {
    await delay(GATHER_MS);
    if (gathering?.keys === keys) gathering = null;
    return request('media.getDownloadUrls', { keys });
  }

  return async (key) => {
    if (!gathering || gathering.keys.length === MAX_KEYS_AT_ONCE) {
      const keys: string[] = [];
      gathering = { keys, urls: ask(keys) };
    }
    gathering.keys.push(key);
    const urls = await gathering.urls;
    if (!urls.ok) return urls;
    const url = urls.value[key];
    return url ? succeed(url) : refuse('media-gone');
  };
}
