import { eventually } from '../support/eventually';
import { startPhone } from '../support/headlessPhone';
import { taggedVideo } from '../support/mediaFiles';
import { wholeFeed } from '../support/reels';
import { newMember } from '../support/world';

test('a reel that is published offline outlives a restart, and then goes out once', async () => {
  const author = await newMember();
  const phone = await startPhone(author);
  const publications = () => Object.values(phone.member.reels.store.getState().publications);
  phone.goOffline();

  const { uri } = phone.device.files.picked('video', await taggedVideo({ seconds: 3 }));
  const { value: key } = await phone.member.media.uploads.keep('video', uri);
  await phone.member.reels.publisher.publish(key, {
    caption: 'Later',
    topics: ['art'],
    soundId: null,
  });
  await phone.restart();
  expect(publications()).toMatchObject([{ form: { caption: 'Later' }, refusal: null }]);

  phone.goOnline();
  await eventually(() => expect(publications()).toEqual([]));
  expect(await wholeFeed(author, { kind: 'author', userId: author.id })).toMatchObject([
    { caption: 'Later' },
  ]);
  await eventually(async () =>
    expect(await phone.device.files.list(`kept/${author.id}`)).toEqual([]),
  );
});
