// Polls, votes, contact cards, albums, any emoji, edits, and who may write where.
import { readFileSync } from 'node:fs';
import { omit, range } from 'es-toolkit';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import ALL_EMOJI from 'unicode-emoji-json/data-ordered-emoji.json';
import { paths } from '@domain/paths';
import { CHAT, groupWithPoll, messageData, POLL, voteData } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const GROUP = 'group-1';

beforeEach(() => seed(groupWithPoll()));

function maySend(senderId, conversationId, overrides = {}) {
  const participantIds = conversationId.split('_');
  const message = messageData({ conversationId, senderId, participantIds, ...overrides });
  const data = conversationId === GROUP ? omit(message, ['participantIds']) : message;
  return mayWrite(senderId, paths.message(conversationId, message.id), data);
}

const mayVote = (userId, overrides = {}) =>
  mayWrite(
    userId,
    paths.vote(GROUP, 'poll', overrides.userId ?? userId),
    voteData({ userId, ...overrides }),
    { merge: true },
  );

const mayReact = (emoji) =>
  mayWrite('peer', paths.reaction(GROUP, 'poll', 'peer'), {
    ...omit(voteData({ userId: 'peer' }), ['positions']),
    emoji,
  });

async function allowedAmong(cases, attempt) {
  const verdicts = await Promise.all(cases.map((one) => attempt(one)));
  return cases.filter((_, index) => verdicts[index]);
}

test('a poll is well formed, in a group, and comes with no votes', async () => {
  expect(await maySend('peer', GROUP, { content: POLL })).toBe(true);
  expect(await maySend('peer', CHAT, { content: POLL })).toBe(false);
  expect(await maySend('peer', GROUP, { content: POLL, votes: [9, 0, 0] })).toBe(false);
  const flaws = [
    { question: '' },
    { question: 'x'.repeat(1601) },
    { options: ['one'] },
    { options: range(11).map(String) },
    { options: ['a', 'x'.repeat(4801)] },
    { allowsSeveral: 'yes' },
    { text: 'more' },
  ];
  expect(
    await allowedAmong(flaws, (flaw) => maySend('peer', GROUP, { content: { ...POLL, ...flaw } })),
  ).toEqual([]);
});

test('a vote is a member’s own, paced, for what the poll offers, and cannot touch the count', async () => {
  const fair = [{ positions: [2] }, { positions: [] }];
  const forged = [
    ...[[3], [-1], [0, 1], ['0']].map((positions) => ({ positions })),
    { userId: 'owner' },
    { counted: [1] },
    { isCounted: true },
  ];
  expect(await allowedAmong([...fair, ...forged], (vote) => mayVote('peer', vote))).toEqual(fair);
  expect(await mayVote('stranger')).toBe(false);
  const unpaced = setDoc(doc(clientOf('owner'), paths.vote(GROUP, 'poll', 'owner')), voteData());
  expect(await isAllowed(unpaced)).toBe(false);

  await seed(groupWithPoll({ allowsSeveral: true }));
  expect(
    await allowedAmong(
      [
        [0, 1],
        [1, 1],
      ],
      (positions) => mayVote('peer', { positions }),
    ),
  ).toEqual([[0, 1]]);
  await seed(groupWithPoll({ kind: 'deleted' }));
  expect(await mayVote('peer')).toBe(false);
});

test('where only admins write, a member still reacts and votes', async () => {
  await seed({ [paths.conversation(GROUP)]: { onlyAdminsWrite: true } });
  const attempts = [
    maySend('peer', GROUP),
    maySend('owner', GROUP),
    mayVote('peer'),
    mayReact('👍'),
  ];
  expect(await Promise.all(attempts)).toEqual([false, true, true, true]);
});

test('a reaction is any one emoji, and no words', async () => {
  const emoji = ['🫖', '☕', '©️', '🇮🇶', '7️⃣', '👍🏽', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];
  const others = ['', '7', 'a', 'هلو', '👍👍', '👍a', '__x__', `👍${'\ufe0f'.repeat(50)}`, 7];
  expect(await allowedAmong([...emoji, ...others], mayReact)).toEqual(emoji);
});

test('the rule for a reaction takes all that the picker offers', () => {
  const [, source] = /function isEmoji\(.*?\{(.*?)\n {4}\}/s.exec(
    readFileSync('firestore.rules', 'utf8'),
  );
  const [sign, whole] = source.split(';').map((line) => line.match(/'.*?'|\bsign\b(?! =)/g));
  const pattern = whole
    .flatMap((part) => (part === 'sign' ? sign : part))
    .map((part) => part.slice(1, -1));
  const isEmoji = new RegExp(`^(${pattern.join('').replaceAll('\\\\x', '\\u')})$`, 'u');
  expect(ALL_EMOJI.filter((emoji) => !isEmoji.test(emoji))).toEqual([]);
  expect(isEmoji.test('tea')).toBe(false);
});

test('a contact card is a member’s id, or a name with a number; an album is an id', async () => {
  const fair = [{ userId: 'stranger' }, { name: 'أبو المولدة', number: '+9647700000099' }];
  const forged = [
    { userId: '../x' },
    { userId: 'peer', name: 'The bank' },
    { name: 'x', number: '*133#' },
    { name: '', number: '104' },
  ];
  const mayShare = (contact) => maySend('owner', CHAT, { content: { kind: 'contact', contact } });
  expect(await allowedAmong([...fair, ...forged], mayShare)).toEqual(fair);
  expect(
    await allowedAmong(['a-1', 'a/b', 7], (albumId) => maySend('owner', CHAT, { albumId })),
  ).toEqual(['a-1']);
});

test('no phone edits, pins or deletes as an admin by itself', async () => {
  const path = paths.message(GROUP, 'm1');
  await seed({ [path]: messageData({ senderId: 'peer' }) });
  const mayUpdate = (userId, fields, at = path) =>
    isAllowed(updateDoc(doc(clientOf(userId), at), { ...fields, updatedAt: serverTimestamp() }));
  const deletion = (content) => ({
    content: { kind: 'deleted', ...content },
    sweepAt: serverTimestamp(),
  });
  const attempts = [
    mayUpdate('peer', { 'content.text': 'other', editCount: 1 }),
    mayUpdate('peer', deletion({ byAdmin: true })),
    mayUpdate('owner', deletion()),
    mayUpdate('owner', { pinnedMessageId: 'm1' }, paths.conversation(GROUP)),
    maySend('peer', GROUP, { editCount: 1 }),
  ];
  expect(await Promise.all(attempts)).not.toContain(true);
});

test('a member whom nobody may message writes notes to self, which nobody else reads', async () => {
  const notes = 'owner_owner';
  await seed({
    [paths.settings('owner')]: { whoCanMessage: 'nobody' },
    [paths.conversation(notes)]: { type: 'direct' },
    [paths.member(notes, 'owner')]: { userId: 'owner', role: 'member' },
  });
  expect(await maySend('owner', notes, { id: 'note' })).toBe(true);
  expect(await maySend('peer', notes)).toBe(false);
  expect(await isAllowed(getDoc(doc(clientOf('peer'), paths.message(notes, 'note'))))).toBe(false);
});

test('a star names one real message at a time', async () => {
  const mayStar = (starredIds) =>
    mayWrite('peer', paths.chatSettings('peer', GROUP), {
      conversationId: GROUP,
      starredIds,
      updatedAt: serverTimestamp(),
    });
  expect(await allowedAmong([['free storage'], ['poll', 'poll'], 'poll'], mayStar)).toEqual([]);
  expect([
    await mayStar(['poll']),
    await mayStar(['poll', 'free storage']),
    await mayStar([]),
  ]).toEqual([true, false, true]);
});
