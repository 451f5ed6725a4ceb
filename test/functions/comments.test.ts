// Replies, likes, a pinned comment and mentions, and who hears of them.
import { range } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { eventually } from '../support/eventually';
import { db, newMember, read } from '../support/fixtures';
import { newPost } from '../support/posts';
import { newComment, newReel } from '../support/reels';

const members = (count) => Promise.all(range(count).map(() => newMember()));
const listed = async (viewer, piece, parentId = null) =>
  must(await viewer.act('engagement.listComments', { piece, parentId, after: null })).items;
const toldTo = async ({ id }) =>
  (await db.collection(collections.activity(id)).get()).docs.map((item) => item.get('kind')).sort();

test('replies stand under their comment, and go with it, as do their likes and notices', async () => {
  const [author, asker, other] = await members(3);
  const { piece } = await newReel(author);
  const { id: commentId } = await newComment(asker, piece, 'Where?');
  const [reply] = await Promise.all([
    newComment(author, piece, `Basra, with @${other.username.toUpperCase()}`, commentId),
    newComment(other, piece, 'Yes', commentId),
  ]);
  const like = { piece, commentId: reply.id, parentId: commentId, isLiked: true };
  for (const fan of [asker, asker, other]) must(await fan.act('engagement.setCommentLiked', like));

  expect(await listed(asker, piece)).toMatchObject([{ text: 'Where?', replyCount: 2 }]);
  expect(await listed(asker, piece, commentId)).toContainEqual(
    expect.objectContaining({ id: reply.id, likeCount: 2, isLiked: true }),
  );
  expect(await Promise.all([author, asker, other].map(toldTo))).toEqual([
    ['comment', 'comment'],
    ['reply', 'reply'],
    ['mention'],
  ]);
  const underReply = { piece, commentId: 'deeper', parentId: reply.id, text: 'No' };
  expect((await asker.act('engagement.addComment', underReply)).reason).toBe('comment-gone');

  must(await asker.act('engagement.deleteComment', { piece, commentId }));
  expect(await db.doc(paths.comment(piece, commentId)).listCollections()).toEqual([]);
  expect((await Promise.all([author, asker, other].map(toldTo))).flat()).toEqual([]);
  await eventually(async () => {
    expect((await db.collection(collections.tallies(piece)).get()).size).toBe(0);
    expect((await read(paths.piece(piece))).totals.commentCount).toBe(0);
  });
});

test('a pinned comment comes first, once', async () => {
  const [author, fan] = await members(2);
  const { piece } = await newReel(author);
  const { id: commentId } = await newComment(fan, piece, 'first');
  await newComment(fan, piece, 'second');
  must(await author.act('engagement.pinComment', { piece, commentId }));
  expect(await listed(fan, piece)).toMatchObject([
    { text: 'first', isPinned: true },
    { text: 'second', isPinned: false },
  ]);
  must(await fan.act('engagement.deleteComment', { piece, commentId }));
  expect(await listed(fan, piece)).toMatchObject([{ text: 'second' }]);
});

test('a mention reaches nobody who refuses tags, has blocked, or may not see the piece', async () => {
  const [author, refuser, blocker, outsider] = await members(4);
  const { piece } = await newReel(author);
  await db.doc(paths.settings(refuser.id)).update({ whoCanTag: 'nobody' });
  await newComment(author, piece, `@${refuser.username} @${blocker.username}`);
  expect(await toldTo(blocker)).toEqual(['mention']);
  must(await blocker.act('people.setBlocked', { userId: author.id, isBlocked: true }));
  must(await author.act('people.setPrivate', { isPrivate: true }));
  await newComment(author, piece, `@${blocker.username} @${outsider.username}`);
  expect((await Promise.all([refuser, blocker, outsider].map(toldTo))).flat()).toEqual([]);
});

test('across a block a comment can be neither answered nor liked, and a reply can be reported', async () => {
  const [author, one, other] = await members(3);
  const { piece } = await newReel(author);
  const { id: parentId } = await newComment(one, piece);
  const { id } = await newComment(other, piece, 'Rude', parentId);
  const target = { type: 'comment', id, piece, parentId };
  must(await one.act('moderation.report', { target, reason: 'abuse', alsoBlock: false }));
  must(await one.act('people.setBlocked', { userId: other.id, isBlocked: true }));
  const answers = await Promise.all([
    other.act('engagement.addComment', { piece, commentId: 'again', parentId, text: 'Rude' }),
    other.act('engagement.setCommentLiked', { piece, commentId: parentId, isLiked: true }),
  ]);
  expect(answers.map(({ reason }) => reason)).toEqual(['comment-gone', 'comment-gone']);
  expect([await listed(one, piece, parentId), await toldTo(one)]).toEqual([[], []]);
});

test('after a decline the author hears of it and invites another, who hears of likes and comments', async () => {
  const [author, first, second, fan] = await members(4);
  const { postId } = await newPost(author, { coAuthorId: first.id });
  const piece = { kind: 'post', id: postId };
  const invite = ({ id }) => author.act('posts.invite', { postId, coAuthorId: id });
  expect((await invite(second)).reason).toBe('not-allowed');
  must(await first.act('posts.untie', { postId, tie: 'coAuthor' }));
  expect(await toldTo(author)).toEqual(['coAuthorDeclined']);
  expect((await invite(first)).reason).toBe('already-declined');
  must(await invite(second));
  must(await second.act('posts.accept', { postId }));

  must(await fan.act('engagement.setLiked', { piece, isLiked: true }));
  await newComment(fan, piece);
  expect(await toldTo(second)).toEqual(['comment', 'like']);
  must(await author.act('posts.delete', { postId }));
  expect((await Promise.all([author, second].map(toldTo))).flat()).toEqual([]);
});
