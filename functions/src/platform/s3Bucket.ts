// A bucket on any S3-compatible server. Every request, the server's own too, uses a signed URL.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import { z } from 'zod';
import { CHUNK_TYPE, MEGABYTE } from '@domain/media/file';
import { MINUTE_MS, SECOND_MS, type Instant } from '@domain/time';
import { secureUrlSchema } from './transportSecurity';

export const s3SettingsSchema = z.strictObject({
  bucketUrl: secureUrlSchema.refine(
    // A copy names its source by this path.
    (address) => /^\/[^/]+\/?$/.test(new URL(address).pathname),
    "End the address with the bucket's name, as in https://files.example.com/istikan",
  ),
  region: z.string().default('us-east-1'),
  accessKeyId: z.string().min(1),
  secretAccessKey: z.string().min(1),
});
export type S3Settings = z.infer<typeof s3SettingsSchema>;

interface Grant {
  method: 'DELETE' | 'GET' | 'PUT';
  /** The request must carry exactly these. */
  headers?: Record<string, string>;
  query?: Record<string, string>;
}

export interface Bucket {
  sign(name: string, grant: Grant & { from: Instant; forMs: number }): Promise<string>;
  read(name: string): Promise<Uint8Array>;
  /** Takes bytes or a file's path, and resolves to the size. */
  write(name: string, source: Buffer | string): Promise<number>;
  copy(fromName: string, toName: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(prefix: string): Promise<string[]>;
}

const OWN_REQUEST_MS = 5 * MINUTE_MS;
const RETRIES = 3;
const FIRST_RETRY_MS = 200;

/** Asking again would get the same answer. */
class RefusedError extends Error {}

export function createS3Bucket({ bucketUrl, ...credentials }: S3Settings): Bucket {
  const client = new AwsClient({ ...credentials, service: 's3' });
  const root = bucketUrl.replace(/\/$/, '');

  const sign: Bucket['sign'] = async (name, { method, headers, query, from, forMs }) => {
    const search = new URLSearchParams({ ...query, 'X-Amz-Expires': String(forMs / SECOND_MS) });
    const datetime = new Date(from).toISOString().replace(/[:-]|\.\d+/g, '');
    // Without `allHeaders`, neither the size nor the type would be signed.
    const aws = { signQuery: true, allHeaders: true, datetime };
    return (await client.sign(`${root}/${name}?${search}`, { method, headers, aws })).url;
  };

  /** `element` is what a true answer holds, since S3 may report a failure under a 200. */
  function send(
    name: string,
    grant: Grant,
    { openBody, element }: { openBody?(): Buffer | Readable; element?: string } = {},
  ): Promise<Buffer> {
    const signal = AbortSignal.timeout(OWN_REQUEST_MS);
    async function attempt(): Promise<Buffer> {
      const url = await sign(name, { ...grant, from: Date.now(), forMs: OWN_REQUEST_MS });
      // To be able to follow a redirect, `fetch` would keep a streamed body whole.
      const request = { ...grant, body: openBody?.(), signal, duplex: 'half', redirect: 'error' };
      const reply = await fetch(url, request as RequestInit);
      const bytes = Buffer.from(await reply.arrayBuffer());
      const answered = `Storage answered a ${grant.method} with`;
      if (reply.status >= 500 || reply.status === 429)
        throw new Error(`${answered} ${reply.status}`);
      if (!reply.ok) throw new RefusedError(`${answered} ${reply.status}`);
      if (element && !bytes.includes(`<${element}`)) throw new Error(`${answered} no ${element}`);
      return bytes;
    }
    return retry(attempt, {
      retries: RETRIES,
      delay: (failures) => FIRST_RETRY_MS * 2 ** failures * Math.random(),
      shouldRetry: (error) => !(error instanceof RefusedError),
      signal,
    });
  }

  // An answer holds up to 1,000 names.
  async function list(prefix: string, after?: string): Promise<string[]> {
    const query = { 'list-type': '2', prefix, ...(after && { 'start-after': after }) };
    const xml = String(await send('', { method: 'GET', query }, { element: 'ListBucketResult' }));
    // Our names hold nothing that XML escapes.
    const names = xml.match(/(?<=<Key>)[^<]+/g) ?? [];
    return xml.includes('<IsTruncated>true')
      ? [...names, ...(await list(prefix, names.at(-1)))]
      : names;
  }

  return {
    sign,
    read: (name) => send(name, { method: 'GET' }),
    async write(name, source) {
      const isFile = typeof source === 'string';
      const sizeBytes = isFile ? (await stat(source)).size : source.length;
      const openBody = (): Buffer | Readable =>
        isFile ? createReadStream(source, { highWaterMark: MEGABYTE }) : source;
      const headers = { 'content-length': String(sizeBytes), 'content-type': CHUNK_TYPE };
      await send(name, { method: 'PUT', headers }, { openBody });
      return sizeBytes;
    },
    async copy(fromName, toName) {
      const headers = { 'x-amz-copy-source': new URL(`${root}/${fromName}`).pathname };
      await send(toName, { method: 'PUT', headers }, { element: 'CopyObjectResult' });
    },
    async remove(name) {
      await send(name, { method: 'DELETE' });
    },
    list: (prefix) => list(prefix),
  };
}
