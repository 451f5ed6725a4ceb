import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, previewKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { releaseMedia, sweepUploads } from '@functions/media/release';
import { must } from '../../dev/samples/builders';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { age } from '../../dev/server/passTime';
import { taggedPhoto } from '../support/mediaFiles';
import { outcomesAtOnce } from '../support/outcomes';
import { db, newMember, read, server, serverAt } from '../support/fixtures';

let sender, reader, outsider;
beforeAll(async () => {
  [sender, reader, outsider] = await Promise.all([newMember(), newMember(), newMember()]);
});

const newPhoto = async ({ id }) => must(await uploadAs(server, id, 'image', await taggedPhoto()));
const visibleTo = async (member, ...keys) =>
  Object.keys(must(await member.act('media.getDownloadUrls', { keys })));
const somewhere = () => ({
  conversationId: `${outsider.id}_${reader.id}`,
  messageId: randomUUID(),
});

async function sentPhoto() {
  const photo = await newPhoto(sender);
  const messageRef = await sendAs(server, [sender.id, reader.id], {
    ...photo,
    kind: 'image',
    text: '',
  });
  return {
    key: photo.mediaKey,
    message: db.doc(paths.message(messageRef.conversationId, messageRef.messageId)),
  };
}

async function sweepAfter(key, elapsedMs) {
  await age(db.doc(paths.upload(key)), elapsedMs);
  await sweepUploads(server);
}

test('someone outside the chat gets no download URL, for the file or its preview', async () => {
  const { key } = await sentPhoto();
  expect(await visibleTo(reader, key, previewKeyOf(key))).toHaveLength(2);
  expect(await visibleTo(outsider, key, previewKeyOf(key))).toEqual([]);
});

test('an expired message gives no URL, even before the sweep', async () => {
  const { key, message } = await sentPhoto();
  await message.update({ timerSeconds: 86_400 });
  const tomorrow = serverAt(Date.now() + DAY_MS + HOUR_MS);
  expect(await visibleTo(reader, key)).toEqual([key]);
  expect(must(await reader.act('media.getDownloadUrls', { keys: [key] }, tomorrow))).toEqual({});
});

test('only the owner can resume, finish, attach, wear or delete a file', async () => {
  const { mediaKey: key } = await newPhoto(sender);
  const { displayName, username } = outsider;
  const attempts = await Promise.all([
    outsider.act('media.resumeUpload', { key }),
    outsider.act('finishUpload', { key }),
    outsider.act('media.discard', { key }),
    outsider.act('account.updateProfile', { displayName, username, avatarKey: key }),
    outsider.act('media.attach', { key, ...somewhere() }),
  ]);
  expect(attempts.map(({ reason }) => reason)).toEqual([
    ...Array(4).fill('not-allowed'),
    'media-gone',
  ]);
  expect(await server.bucket.list(key)).toHaveLength(2);
  must(await sender.act('media.discard', { key }));
  expect(await server.bucket.list(key)).toEqual([]);
});

test('a file stays while its message does, and a forwarded copy outlives both', async () => {
  const { key, message } = await sentPhoto();
  const forwarding = { key, ...somewhere() };
  expect((await outsider.act('media.attach', forwarding)).reason).toBe('media-gone');
  const copyKey = must(await reader.act('media.attach', forwarding));
  expect(copyKey).toMatch(new RegExp(`^${reader.id}_`));
  expect(must(await reader.act('media.attach', forwarding))).toBe(copyKey);

  expect((await sender.act('media.discard', { key })).reason).toBe('not-allowed');
  await sweepAfter(key, 40 * DAY_MS);
  expect(await server.bucket.list(key)).toHaveLength(2);
  expect((await read(paths.upload(key))).checkAt).toBeNull();

  await message.update({ content: { kind: 'deleted' } });
  expect(await visibleTo(reader, key)).toEqual([]);
  await releaseMedia(server, message.path);
  expect(await server.bucket.list(key)).toEqual([]);
  expect(await server.bucket.list(copyKey)).toHaveLength(2);
});

test('the sweep removes an upload that was abandoned for a day, then its record', async () => {
  const { mediaKey: key } = await newPhoto(sender);
  await sweepAfter(key, 23 * HOUR_MS);
  expect(await server.bucket.list(key)).toHaveLength(2);
  await sweepAfter(key, 2 * HOUR_MS);
  expect(await server.bucket.list(key)).toEqual([]);
  expect((await sender.act('media.resumeUpload', { key })).reason).toBe('upload-expired');
  await sweepAfter(key, 2 * HOUR_MS);
  expect(await read(paths.upload(key))).toBeUndefined();
});

test('anyone sees a profile photo, until it is replaced', async () => {
  const { displayName, username } = sender;
  const save = (change) =>
    sender.act('account.updateProfile', { displayName, username, ...change });
  const [first, second] = [(await newPhoto(sender)).mediaKey, (await newPhoto(sender)).mediaKey];
  must(await save({ avatarKey: first }));
  must(await save({}));
  expect(await visibleTo(outsider, first, second)).toEqual([first]);
  must(await save({ avatarKey: second }));
  expect(await visibleTo(outsider, first, second)).toEqual([second]);
  await sweepUploads(server);
  expect(await server.bucket.list(first)).toEqual([]);
});

test('a member has 2 GB a day, and a refused file uses none of it', async () => {
  const member = await newMember();
  const today = serverAt(Date.now());
  const start = (sizeBytes, on = today) =>
    member.act('media.startUpload', { kind: 'video', sizeBytes }, on);
  expect(await outcomesAtOnce(20, () => start(MAX_FILE_BYTES))).toEqual({ ok: 20 });
  expect(await start(MAX_FILE_BYTES)).toMatchObject({
    reason: 'upload-allowance',
    retryAt: expect.any(Number),
  });
  must(await start(1000));
  must(await start(MAX_FILE_BYTES, serverAt(Date.now() + DAY_MS)));
});

test('with no storage in the settings, files say that they are unavailable', async () => {
  const bare = { ...server, bucket: null };
  expect((await uploadAs(bare, sender.id, 'document', Buffer.from('x'))).reason).toBe(
    'media-unavailable',
  );
});
