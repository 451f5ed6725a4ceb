// Sample posts, follows and bios. The tests share `postAs`.
import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@domain/api';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import { SAMPLE_PEOPLE, type SampleIds } from './people';
import { drawPicture, type PictureName } from './pictures';
import { uploadAs } from './uploadAs';

type Draft = Omit<ActionInput<'posts.publish'>, 'postId'>;

const BIOS = [
  ['zainab', 'بغدادية. أحب الچاي والتصوير.'],
  ['ali', 'من البصرة، وأسافر كل ما أگدر.'],
  ['rojan', 'شاخەوان لە هەولێرەوە.'],
  ['sara', 'Architect. Collecting old doors and good tea.'],
] as const;

export async function postAs(
  server: Server,
  authorId: string,
  photos: Buffer[],
  fields: Partial<Draft> = {},
): Promise<ActionInput<'posts.publish'>> {
  const mediaKeys = await Promise.all(
    photos.map(async (photo) => must(await uploadAs(server, authorId, 'image', photo)).mediaKey),
  );
  const post = {
    postId: randomUUID(),
    mediaKeys,
    caption: '',
    taggedUserIds: [],
    coAuthorId: null,
    ...fields,
  };
  must(await act(server, authorId, 'posts.publish', post));
  return post;
}

export async function seedPosts(server: Server, ids: SampleIds): Promise<void> {
  const { zainab, ali, rojan, sara } = ids;
  const post = async (
    authorId: string,
    names: PictureName[],
    fields: Partial<Draft>,
  ): Promise<string> => {
    const photos = await Promise.all(names.map((name) => drawPicture(name)));
    return (await postAs(server, authorId, photos, fields)).postId;
  };

  for (const [name, bio] of BIOS) {
    const { displayName, username } = SAMPLE_PEOPLE[name];
    must(await act(server, ids[name], 'account.updateProfile', { displayName, username, bio }));
    if (name === 'zainab') continue;
    must(await act(server, zainab, 'people.setFollowed', { userId: ids[name], isFollowed: true }));
    must(await act(server, ids[name], 'people.setFollowed', { userId: zainab, isFollowed: true }));
  }
  const [postId] = await Promise.all([
    post(rojan, ['snow', 'dusk'], {
      caption: 'ڕۆژێک لە کۆڕەک، لە بەیانییەوە تا ئێوارە',
      coAuthorId: sara,
    }),
    post(zainab, ['tea'], { caption: 'استكان العصر' }),
    post(ali, ['marsh', 'palms'], { caption: 'يوم بالأهوار', taggedUserIds: [zainab, sara] }),
    post(sara, ['minaret'], { caption: 'We climbed the Malwiya!', coAuthorId: zainab }),
  ]);
  must(await act(server, sara, 'posts.accept', { postId }));
}

/** A post that Zainab has saved, with a pinned comment and a reply. */
export async function seedDiscussion(server: Server, ids: SampleIds): Promise<void> {
  const { ali, sara, zainab } = ids;
  const { postId } = await postAs(server, ali, [await drawPicture('dusk')], {
    caption: 'الغروب على #شط_العرب',
  });
  const piece = { kind: 'post', id: postId } as const;
  const [commentId, replyId] = [randomUUID(), randomUUID()];
  const text = `@${SAMPLE_PEOPLE.zainab.username} we have to go here!`;
  const reply = { piece, commentId: replyId, parentId: commentId, text: 'هلا بيكم بالبصرة' };
  must(await act(server, sara, 'engagement.addComment', { piece, commentId, text }));
  must(await act(server, ali, 'engagement.addComment', reply));
  must(await act(server, ali, 'engagement.pinComment', { piece, commentId }));
  must(await act(server, zainab, 'engagement.setSaved', { piece, isSaved: true }));
}
