import { paths } from '@domain/paths';
import { consumeRateLimit, perDay } from '@functions/platform/rateLimit';
import { eventually, until } from '../support/eventually';
import { newMember, read, server } from '../support/fixtures';
import { startPhone } from '../support/headlessPhone';
import { taggedPhoto, taggedVideo } from '../support/mediaFiles';
import { newPost } from '../support/posts';
import { wholeFeed } from '../support/reels';

test('a reel that is published offline outlives a restart, and then goes out once', async () => {
  const author = await newMember();
  const phone = await startPhone(author);
  const publications = () =>
    Object.values(phone.member.media.publisher.store.getState().publications);
  phone.goOffline();

  const { uri } = phone.device.files.picked('video', await taggedVideo({ seconds: 3 }));
  const { value: key } = await phone.member.media.uploads.keep('video', uri);
  await phone.member.media.publisher.publish({
    kind: 'reel',
    id: key,
    videoKey: key,
    form: { caption: 'Later', topics: ['art'], soundId: null },
  });
  await phone.restart();
  expect(publications()).toMatchObject([{ work: { form: { caption: 'Later' } }, refusal: null }]);

  phone.goOnline();
  await eventually(() => expect(publications()).toEqual([]));
  expect(await wholeFeed(author, { kind: 'author', userId: author.id })).toMatchObject([
    { caption: 'Later' },
  ]);
  await eventually(async () =>
    expect(await phone.device.files.list(`kept/${author.id}`)).toEqual([]),
  );
});

test('a post that landed unanswered, was then refused and is edited, shows the edit', async () => {
  const author = await newMember();
  const [phone, { postId }] = await Promise.all([
    startPhone(author),
    newPost(author, { caption: 'First try' }),
  ]);
  const { publisher, uploads } = phone.member.media;
  const { uri } = phone.device.files.picked('image', await taggedPhoto());
  const photos = [{ mediaKey: (await uploads.keep('image', uri)).value, aspect: 1 }];
  const work = {
    kind: 'post',
    id: postId,
    photos,
    caption: 'First try',
    taggedUserIds: [],
    coAuthorId: null,
  };
  const spend = (count) =>
    consumeRateLimit(server, `posts.publish:${author.id}`, perDay(100), count);
  await spend(100);
  await publisher.publish(work);
  await until(() => publisher.store.getState().publications[postId].refusal);

  await spend(-100);
  const edited = { ...work, caption: 'Edited' };
  publisher.saveDraft(edited);
  await publisher.publish(edited);
  await until(async () => (await read(paths.post(postId)))?.caption === 'Edited');
});

test('a like and a hidden account outlive a restart, and a like that was taken back stays so', async () => {
  const [author, viewer] = await Promise.all([newMember(), newMember()]);
  const posts = await Promise.all([newPost(author), newPost(author)]);
  const [liked, unliked] = posts.map(({ postId }) => ({ kind: 'post', id: postId }));
  const phone = await startPhone(viewer);

  phone.goOffline();
  const { engagement, people } = phone.member;
  people.hidings.add({ userId: author.id, isHidden: true });
  engagement.likes.add({ piece: liked, isLiked: true });
  for (const isLiked of [true, false]) engagement.likes.add({ piece: unliked, isLiked });
  await phone.hasSaved('isLiked\\":false');
  await phone.restart();
  phone.goOnline();

  await eventually(() =>
    expect(Object.keys(phone.device.storage.rows).join()).not.toContain('/vault/'),
  );
  expect(await read(paths.edge(viewer.id, author.id))).toMatchObject({ isHidden: true });
  expect(await read(paths.like(liked, viewer.id))).toBeDefined();
  expect(await read(paths.like(unliked, viewer.id))).toBeUndefined();
});
