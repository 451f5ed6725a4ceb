// Stands in for an S3 server: it checks the same signatures, and keeps objects in a folder.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AwsV4Signer } from 'aws4fetch';
import cors from 'cors';
import { parseISO } from 'date-fns/parseISO';
import express, { type Request } from 'express';
import { MEGABYTE } from '@domain/media/file';
import { hasPassed, SECOND_MS } from '@domain/time';
import { DEV_BUCKET } from './devAdapters';

const LARGE_BUFFERS = { highWaterMark: MEGABYTE };
const signingKeys = new Map<string, ArrayBuffer>();

async function isSigned(request: Request): Promise<boolean> {
  const url = new URL(request.originalUrl, `http://${request.header('host')}`);
  const given = (name: string): string => url.searchParams.get(`X-Amz-${name}`) ?? '';
  const [signature, datetime] = [given('Signature'), given('Date')];
  const expiresAt = parseISO(datetime).getTime() + Number(given('Expires')) * SECOND_MS;
  if (!signature || hasPassed(expiresAt || 0, Date.now())) return false;

  const headers = given('SignedHeaders')
    .split(';')
    .map((name): [string, string] => [name, request.header(name) ?? '']);
  url.searchParams.delete('X-Amz-Signature');
  const expected = new AwsV4Signer({
    ...DEV_BUCKET.credentials,
    ...{ service: 's3', signQuery: true, allHeaders: true, cache: signingKeys },
    ...{ method: request.method, url: url.href, headers, datetime },
  });
  return signature === (await expected.signature());
}

// A cut request must leave no object.
async function receive(request: Request, file: string): Promise<void> {
  const partial = path.join(path.dirname(file), `.${randomUUID()}`);
  try {
    await pipeline(request, createWriteStream(partial, LARGE_BUFFERS));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Resolves to a function that stops it. */
export async function startDiskBucket(
  folder: string,
  host: string,
  port: number,
): Promise<() => void> {
  await mkdir(folder, { recursive: true });
  const fileOf = (name: string): string => path.join(folder, path.basename(name));

  const bucket = express
    .Router()
    .get('/', async ({ query }, response) => {
      const names = (await readdir(folder)).filter((name) => name.startsWith(String(query.prefix)));
      const contents = names.map((name) => `<Contents><Key>${name}</Key></Contents>`);
      response.type('xml').send(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
    })
    .get('/:name', ({ params, query }, response) => {
      const headers = {
        'content-type': query['response-content-type'] ?? 'application/octet-stream',
        'content-disposition': query['response-content-disposition'] ?? 'inline',
      };
      response.sendFile(params.name, { ...LARGE_BUFFERS, root: folder, headers }, (error) => {
        if (error && !response.headersSent) response.sendStatus(404);
      });
    })
    .put('/:name', async (request, response) => {
      const [file, source] = [fileOf(request.params.name), request.header('x-amz-copy-source')];
      await (source ? copyFile(fileOf(source), file) : receive(request, file)).then(
        () => response.end(source && '<CopyObjectResult/>'),
        () => response.sendStatus(source ? 404 : 400),
      );
    })
    .delete('/:name', async ({ params }, response) => {
      await rm(fileOf(params.name), { force: true });
      response.sendStatus(204);
    });

  const listener = express()
    .use(cors({ exposedHeaders: ['content-range'] }))
    .use(async (request, response, next) =>
      (await isSigned(request)) ? next() : response.sendStatus(403),
    )
    .use(`/${DEV_BUCKET.name}`, bucket)
    .listen(port, host);
  await once(listener, 'listening');
  return () => listener.close().closeAllConnections();
}
