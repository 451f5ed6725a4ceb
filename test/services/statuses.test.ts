import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { collections, paths } from '@domain/paths';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS } from '@domain/time';
import { sweepStatuses } from '@functions/statuses/removeStatus';
import { must } from '../../dev/samples/builders';
import { finishEncoding } from '../../dev/samples/finishEncoding';
import { uploadAs } from '../../dev/samples/uploadAs';
import { age } from '../../dev/server/passTime';
import { eventually } from '../support/eventually';
import { db, newChat, newMember, read, server, serverAt, yearsAgo } from '../support/fixtures';
import { startPhone } from '../support/headlessPhone';
import { hasLocation, taggedPhoto, taggedVideo } from '../support/mediaFiles';
import { exhibitsOf, fileReport, newCase } from '../support/moderation';
import { postIdsIn } from '../support/posts';
import { newStatus, statusIdsFor } from '../support/statuses';

async function twoContacts() {
  const pair = await Promise.all([newMember(), newMember()]);
  await newChat(...pair);
  return pair;
}

const urlFor = async (member, { scene: { media } }, on) =>
  must(await member.act('media.getDownloadUrls', { keys: [media.mediaKey] }, on))[media.mediaKey];

const expectRings = (phone, statuses) =>
  eventually(() => {
    const rings = Object.values(phone.member.statuses.store.getState().rings);
    expect(rings.flatMap(({ pointers }) => Object.keys(pointers)).sort()).toEqual(
      statuses.map(({ statusId }) => statusId).sort(),
    );
  });

test('a status and its photo reach contacts, and neither a stranger nor a teenager who was only added', async () => {
  const [[author, friend], stranger, teenager] = await Promise.all([
    twoContacts(),
    newMember(),
    newMember({ birthDate: yearsAgo(15) }),
  ]);
  await stranger.act('people.setContact', { userId: author.id, isContact: true });
  await author.act('people.setContact', { userId: teenager.id, isContact: true });
  const status = await newStatus(author, { photo: await taggedPhoto() });

  expect(await statusIdsFor(friend)).toEqual([status.statusId]);
  const photo = await fetch(await urlFor(friend, status));
  expect(await hasLocation(Buffer.from(await photo.arrayBuffer()))).toBe(false);
  for (const outsider of [stranger, teenager]) {
    expect([await statusIdsFor(outsider), await urlFor(outsider, status)]).toEqual([[], undefined]);
    expect(await fileReport(outsider, { type: 'status', id: status.statusId })).toMatchObject({
      reason: 'status-gone',
    });
  }
});

test('a ring follows the author’s choices at once: close friend, contact, block', async () => {
  const [author, friend] = await twoContacts();
  const phone = await startPhone(friend);
  const about = async (action, change) =>
    must(await author.act(action, { userId: friend.id, ...change }));

  const earlier = await newStatus(author, { audience: 'closeFriends' });
  await about('statuses.setCloseFriend', { isCloseFriend: true });
  const close = await newStatus(author, { audience: 'closeFriends' });
  const open = await newStatus(author);
  await expectRings(phone, [earlier, close, open]);
  await about('statuses.setCloseFriend', { isCloseFriend: false });
  await expectRings(phone, [open]);
  await about('people.setContact', { isContact: false });
  await expectRings(phone, []);
  await about('people.setContact', { isContact: true });
  await expectRings(phone, [open, await newStatus(author)]);
  await about('people.setBlocked', { isBlocked: true });
  await expectRings(phone, []);
});

test('a view reaches the author and a new device, and the sweep leaves only a report’s copy', async () => {
  const [author, friend] = await twoContacts();
  const status = await newStatus(author, { photo: await taggedPhoto() });
  const { statusId, scene } = status;
  const viewings = db.collection(collections.viewings(statusId));
  const phone = await startPhone(friend);
  const cachedFiles = () => phone.device.files.list(`cache/${friend.id}`);
  phone.member.statuses.preload(statusId);
  phone.member.statuses.markSeen(statusId);
  await eventually(async () =>
    expect([(await viewings.get()).size, (await cachedFiles()).length]).toEqual([1, 1]),
  );
  const { member: onNewDevice } = await startPhone(friend);
  await eventually(() =>
    expect(onNewDevice.statuses.store.getState().seenStatuses).toHaveProperty([statusId]),
  );
  const reported = await newCase(friend, { type: 'status', id: statusId });

  expect(await urlFor(friend, status, serverAt(Date.now() + DAY_MS))).toBeUndefined();
  await age(db.doc(paths.status(statusId)), DAY_MS);
  await sweepStatuses(server);
  expect({
    status: await read(paths.status(statusId)),
    views: (await viewings.get()).size,
    files: await server.bucket.list(scene.media.mediaKey),
    ownRing: await statusIdsFor(author),
  }).toEqual({ status: undefined, views: 0, files: [], ownRing: [] });
  await expectRings(phone, []);
  await eventually(async () => expect(await cachedFiles()).toEqual([]));
  const [{ mediaKeys, detail }] = await exhibitsOf(reported);
  expect(await server.bucket.list(mediaKeys[0])).toContain(mediaKeys[0]);
  expect(detail.lettering).toEqual(scene.lettering);
});

test('a repeat is the same status, with the same end, and nobody else can take its id or its file', async () => {
  const [author, friend] = await twoContacts();
  const status = await newStatus(author, { photo: await taggedPhoto() });
  const { expiresAt } = await read(paths.status(status.statusId));
  must(await author.act('statuses.publish', { ...status, audience: 'closeFriends' }));
  expect(await read(paths.status(status.statusId))).toMatchObject({
    expiresAt,
    audience: 'closeFriends',
  });
  expect([await statusIdsFor(author), await statusIdsFor(friend)]).toEqual([[status.statusId], []]);
  expect([
    await friend.act('statuses.publish', status),
    await friend.act('statuses.publish', { ...status, statusId: randomUUID() }),
  ]).toMatchObject([{ reason: 'status-gone' }, { reason: 'not-allowed' }]);
});

test('the server measures a video for itself', async () => {
  const author = await newMember();
  const clip = await taggedVideo({ seconds: 62, isSilent: true, flags: '-r 1 -pix_fmt yuv420p' });
  const { mediaKey } = must(await uploadAs(server, author.id, 'video', clip));
  const scene = { ...BLANK_SCENE, media: { mediaKey, durationMs: 1000 } };
  expect(
    await author.act('statuses.publish', { statusId: randomUUID(), audience: 'contacts', scene }),
  ).toMatchObject({ reason: 'status-video-too-long' });
});

test('what is shared offline outlives a restart and goes out once and in order, a draft waits, and what was cancelled never goes', async () => {
  const [author, friend] = await twoContacts();
  const phone = await startPhone(author);
  const { publisher, uploads } = phone.member.media;
  const keepPhoto = async () =>
    must(await uploads.keep('image', phone.device.files.picked('image', await taggedPhoto()).uri));
  const statusOf = (text, media = null) => ({
    kind: 'status',
    id: randomUUID(),
    audience: 'contacts',
    scene: { ...BLANK_SCENE, media, lettering: { ...BLANK_SCENE.lettering, text } },
  });
  const postOf = async (caption) => ({
    kind: 'post',
    id: randomUUID(),
    photos: [{ mediaKey: await keepPhoto(), aspect: 1 }],
    caption,
    taggedUserIds: [friend.id],
    coAuthorId: null,
  });
  const status = statusOf('Later', {
    mediaKey: await keepPhoto(),
    width: 1,
    height: 1,
    durationMs: 0,
  });
  const [cancelled, next] = [statusOf('Never'), statusOf('And then')];
  const [post, draft] = [await postOf('Later'), await postOf('Half')];

  phone.goOffline();
  publisher.saveDraft(draft);
  for (const work of [status, cancelled, next, post]) must(await publisher.publish(work));
  publisher.discard(cancelled.id);
  await eventually(() => expect(JSON.stringify(phone.device.storage.rows)).not.toContain('Never'));
  await phone.restart();
  phone.goOnline();

  await eventually(() => {
    const { publications } = phone.member.media.publisher.store.getState();
    expect(Object.values(publications)).toMatchObject([{ work: draft, isDraft: true }]);
    expect(phone.device.files.beneath('kept')).toEqual([
      expect.stringContaining(draft.photos[0].mediaKey),
    ]);
  });
  expect(await statusIdsFor(friend)).toEqual([status.id, next.id].sort());
  const [first, second] = await db.getAll(
    ...[status, next].map(({ id }) => db.doc(paths.status(id))),
  );
  expect(first.createTime.toMillis()).toBeLessThan(second.createTime.toMillis());
  expect(await postIdsIn(friend, 'tagged', friend)).toEqual([post.id]);
});

test('a video is flattened under what was drawn on it, and the copy goes with the status', async () => {
  const author = await newMember();
  const upload = async (kind, bytes) =>
    must(await uploadAs(server, author.id, kind, bytes)).mediaKey;
  const [statusId, mediaKey] = [randomUUID(), await upload('video', await taggedVideo())];
  must(
    await author.act('statuses.publish', {
      statusId,
      audience: 'contacts',
      scene: { ...BLANK_SCENE, media: { mediaKey } },
    }),
  );
  async function flatten(bytes) {
    const input = { statusId, overlayKey: await upload('document', bytes) };
    expect(must(await author.act('flattenStatus', input))).toBeNull();
    const encoded = await finishEncoding(server, author.id, { kind: 'status', id: statusId });
    return encoded.ok ? author.act('flattenStatus', input) : encoded;
  }
  const whiteTop = await sharp({
    create: { width: 9, height: 4, channels: 4, background: 'white' },
  })
    .extend({ bottom: 12, background: 'transparent' })
    .png()
    .toBuffer();

  expect(await flatten(Buffer.from('<svg/>'))).toMatchObject({ reason: 'file-mislabelled' });
  const input = await server.bucket.read(must(await flatten(whiteTop)));
  const [top, , middle] = execFileSync(
    'ffmpeg',
    '-v error -i - -s 2x4 -sws_flags neighbor -pix_fmt gray -f rawvideo -'.split(' '),
    { input },
  ).filter((_, at) => at % 2 === 0);
  expect(top).toBeGreaterThan(245);
  expect(middle).toBeLessThan(245);

  must(await author.act('statuses.delete', { statusId }));
  expect(await server.bucket.list(mediaKey)).toEqual([]);
});
