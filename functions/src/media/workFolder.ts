// A temporary folder for the files of one call.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Bucket } from '../platform/s3Bucket';

export async function inWorkFolder<Value>(
  work: (folder: string) => Promise<Value>,
): Promise<Value> {
  const folder = await mkdtemp(path.join(tmpdir(), 'istikan-'));
  return work(folder).finally(() => rm(folder, { recursive: true }));
}

/** Resolves to the path of the copy. */
export async function fetchInto(folder: string, bucket: Bucket, key: string): Promise<string> {
  const filePath = path.join(folder, key);
  await writeFile(filePath, await bucket.read(key));
  return filePath;
}
