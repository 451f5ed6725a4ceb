// The contract of the real MediaStore, on the stand-in and on the S3 server in ISTIKAN_TEST_MEDIA.
import { randomBytes, randomUUID } from 'node:crypto';
import { CHUNK_BYTES, CHUNK_TYPE } from '@domain/media/file';
import { HOUR_MS } from '@domain/time';
import { createS3Bucket, s3SettingsSchema } from '@functions/platform/s3Bucket';
import { createScope } from '@/services/core/scope';
import { createSignedUrlStore } from '@/services/media/signedUrlStore';
import { must } from '../../dev/samples/builders';
import { sendAs } from '../../dev/samples/uploadAs';
import { createMemoryDevice } from '../support/memoryDevice';
import { newMember, server as devServer } from '../support/fixtures';

const realSettings = process.env.ISTIKAN_TEST_MEDIA;
const BUCKETS = [['the stand-in', devServer.bucket]];
if (realSettings)
  BUCKETS.push([
    'a real S3 server',
    createS3Bucket(s3SettingsSchema.parse(JSON.parse(realSettings))),
  ]);

const statusOf = async (url, request) => (await fetch(url, request)).status;
const put = (url, length, type = CHUNK_TYPE) =>
  statusOf(url, { method: 'PUT', headers: { 'content-type': type }, body: Buffer.alloc(length) });

describe.each(BUCKETS)('on %s', (_name, bucket) => {
  const server = { ...devServer, bucket };
  const hoursAgo = { ...server, now: () => Date.now() - 2 * HOUR_MS };
  const device = createMemoryDevice();
  const page = Buffer.concat([
    Buffer.from('<html><script></script>'),
    randomBytes(3.5 * CHUNK_BYTES),
  ]);
  const { uri } = device.files.picked('document', page);
  let sender, reader;

  const storeOf = (member, on = server) =>
    createSignedUrlStore({
      device,
      scope: createScope(device.reportError),
      request: (action, input) => member.act(action, input, on),
    });

  async function sentKey() {
    const store = storeOf(sender);
    const file = must(
      await store.upload(uri, must(await store.getUploadUrl('document', page.length)), jest.fn()),
    );
    await sendAs(server, [sender.id, reader.id], { ...file, kind: 'document', name: 'page.html' });
    return file.mediaKey;
  }

  beforeAll(async () => ([sender, reader] = await Promise.all([newMember(), newMember()])));
  afterEach(() => jest.restoreAllMocks());

  test('a web page comes back whole, as a download and never as a page', async () => {
    const key = await sentKey();
    const url = must(await storeOf(reader).getDownloadUrl(key));
    const reply = await fetch(url);
    expect(Buffer.from(await reply.arrayBuffer()).equals(page)).toBe(true);
    expect(reply.headers.get('content-type')).toBe('application/octet-stream');
    expect(reply.headers.get('content-disposition')).toBe('attachment');
    expect(await (await fetch(url, { headers: { range: 'bytes=1-4' } })).text()).toBe('html');
    expect(await bucket.list(key)).toEqual([key]);
  });

  test('a cut upload goes on from its ticket alone, and sends only what is missing', async () => {
    const ticket = must(await storeOf(sender).getUploadUrl('document', page.length));
    const { sendRange } = device.files;
    const sending = jest.spyOn(device.files, 'sendRange');
    sending.mockImplementation((...args) =>
      args[1].start < 2 * CHUNK_BYTES ? sendRange(...args) : Promise.reject(new Error('Cut')),
    );
    expect((await storeOf(sender).upload(uri, ticket, jest.fn())).reason).toBe('unreachable');

    sending.mockClear().mockImplementation(sendRange);
    const progress = [];
    const file = must(
      await storeOf(sender).upload(uri, ticket, (fraction) => progress.push(fraction)),
    );
    expect(sending.mock.calls.map(([, { start }]) => start / CHUNK_BYTES)).toEqual([2, 3]);
    expect([progress[0], progress.at(-1)]).toEqual([expect.closeTo(2 / 3.5), 1]);
    expect(page.equals(await bucket.read(file.mediaKey))).toBe(true);
    expect(must(await storeOf(sender).upload(uri, ticket, jest.fn()))).toEqual(file);
  });

  test('no more than two chunks are in memory at once', async () => {
    const { sendRange } = device.files;
    let [held, most] = [0, 0];
    jest.spyOn(device.files, 'sendRange').mockImplementation((...args) => {
      most = Math.max(most, ++held);
      return sendRange(...args).finally(() => held--);
    });
    await sentKey();
    expect(most).toBe(2);
  });

  test('an expired, altered or unsigned download URL is refused', async () => {
    const [key, otherKey] = [await sentKey(), await sentKey()];
    const url = must(await storeOf(reader).getDownloadUrl(key));
    const refused = [
      must(await storeOf(reader, hoursAgo).getDownloadUrl(key)),
      url.replace(key, otherKey),
      url.replace('X-Amz-Expires=', 'X-Amz-Expires=9'),
      url.replace('application%2Foctet-stream', 'text%2Fhtml'),
      url.replace(/\?.*/, ''),
    ];
    expect(await Promise.all(refused.map((address) => statusOf(address)))).toEqual(
      Array(5).fill(403),
    );
    expect(await statusOf(url, { method: 'DELETE' })).toBe(403);
  });

  test('an upload URL takes only its own size and type, and only for an hour', async () => {
    const start = async (on) =>
      must(await sender.act('media.startUpload', { kind: 'document', sizeBytes: 10 }, on));
    const {
      key,
      missing: [{ url }],
    } = await start(server);
    const [stale] = (await start(hoursAgo)).missing;
    expect([await put(url, 11), await put(url, 10, 'text/html'), await put(stale.url, 10)]).toEqual(
      [403, 403, 403],
    );
    expect(await put(url, 10)).toBe(200);
    expect(await bucket.list(key)).toHaveLength(1);
    must(await sender.act('media.discard', { key }, server));
    expect(await bucket.list(key)).toEqual([]);
  });

  test('forwarding makes a whole copy', async () => {
    const messageRef = { conversationId: 'elsewhere', messageId: randomUUID() };
    const copyKey = must(await storeOf(reader).attach(await sentKey(), messageRef));
    expect(page.equals(await bucket.read(copyKey))).toBe(true);
  });
});
