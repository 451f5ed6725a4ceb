// A choice that arrives late must not undo a later one.
import { serverTimestamp } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { CHAT, messageData } from '../support/chatData';
import { mayWrite, seed } from '../support/rules';

const SETTINGS = paths.chatSettings('owner', CHAT);
const REACTION = { messageId: 'm0', userId: 'owner', emoji: '🌹', isCounted: false };

async function allowedInTurn(path, fieldsAt, hoursFromNow) {
  await seed({ [paths.message(CHAT, 'm0')]: messageData() });
  const now = Date.now();

  const allowed = [];
  for (const hours of hoursFromNow) {
    const fields = { ...fieldsAt(new Date(now + hours * HOUR_MS)), conversationId: CHAT };
    allowed.push(
      await mayWrite('owner', path, { ...fields, updatedAt: serverTimestamp() }, { merge: true }),
    );
  }
  return allowed;
}

test.each([
  ['a mute', SETTINGS, (at) => ({ mutedUntil: new Date(0), chosenAt: { mutedUntil: at } })],
  ['a pin', SETTINGS, (at) => ({ pinnedAt: new Date(0), chosenAt: { pinnedAt: at } })],
  ['a reaction', paths.reaction(CHAT, 'm0', 'owner'), (chosenAt) => ({ ...REACTION, chosenAt })],
])('%s may be repeated or newer, but not older or from the future', async (_, path, fieldsAt) => {
  expect(await allowedInTurn(path, fieldsAt, [-2, -2, -3, -1, 1])).toEqual([
    true,
    true,
    false,
    true,
    false,
  ]);
});

test('settings are kept only for a chat that the member is or was in', async () => {
  await seed({ [paths.member('group-left', 'owner')]: { userId: 'owner', ended: 'left' } });
  const mayMute = (conversationId) =>
    mayWrite('owner', paths.chatSettings('owner', conversationId), {
      conversationId,
      mutedUntil: new Date(0),
      updatedAt: serverTimestamp(),
    });
  expect(await Promise.all([CHAT, 'group-left', 'group-other', 'junk'].map(mayMute))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('only real messages are hidden, one at a time, and none comes back', async () => {
  for (const id of ['m1', 'm2']) await seed({ [paths.message(CHAT, id)]: messageData() });
  const allowed = [];
  const tries = [['junk'], ['x'.repeat(300_000)], ['m1', 'm2'], ['m1'], ['m1'], ['m1', 'm2'], []];
  for (const hiddenIds of tries) {
    const settings = { conversationId: CHAT, hiddenIds, updatedAt: serverTimestamp() };
    allowed.push(await mayWrite('owner', SETTINGS, settings));
  }
  expect(allowed).toEqual([false, false, false, true, true, true, false]);
});

test.each(['clearedAt', 'deletedAt'])('%s never moves back', async (field) => {
  expect(await allowedInTurn(SETTINGS, (at) => ({ [field]: at }), [-2, -3, -1])).toEqual([
    true,
    false,
    true,
  ]);
  expect(await allowedInTurn(SETTINGS, () => ({ [field]: 'later' }), [0])).toEqual([false]);
});
