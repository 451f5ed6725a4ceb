// Runs every action of the access table as each of its cast.
import { ACTION_NAMES } from '@domain/api';
import { paths } from '@domain/paths';
import { retireAgent } from '@functions/admin/roles';
import { act, must } from '../../dev/samples/builders';
import { ACTIONS } from '../support/access/table';
import { makeAgent, admin } from '../support/money';
import { db, newChat, newMember, server, suspend } from '../support/fixtures';

const IS_FRIEND = {
  friend: true,
  stranger: false,
  blocked: true,
  suspended: true,
  signedOut: true,
  wrongRole: false,
};

let owner, cast, friends;

async function forEachOf(parts, work) {
  const outcomes = Object.entries(parts).map(async ([name, part]) => [
    name,
    await work(part, name),
  ]);
  return Object.fromEntries(await Promise.all(outcomes));
}

const setBlocked = async (isBlocked) =>
  must(await owner.act('people.setBlocked', { userId: cast.blocked.id, isBlocked }));

const changeAccounts = (changeOf) =>
  forEachOf(cast, ({ id }, name) => db.doc(paths.account(id)).update(changeOf(name)));

beforeAll(async () => {
  owner = await newMember({ balanceIqd: 50_000 });
  cast = await forEachOf(IS_FRIEND, async (isFriend) => {
    // Each keeps a float, for the rows in which they are agents.
    const member = await makeAgent(await newMember({ balanceIqd: 50_000 }), 5000);
    must(await retireAgent(admin, member.id));
    if (isFriend) await newChat(owner, member);
    return { ...member, isFriend };
  });
  friends = Object.values(cast).filter(({ isFriend }) => isFriend);
});

afterEach(async () => {
  await Promise.all([
    changeAccounts(() => ({
      role: 'member',
      suspension: null,
      deletionRequestedAt: null,
      twoFactorEnabled: false,
      sessions: {},
      endedSessions: null,
    })),
    setBlocked(false),
  ]);
  must(await owner.act('people.setContact', { userId: cast.blocked.id, isContact: true }));
});

test.each(Object.keys(ACTIONS))('%s', async (action) => {
  const { given, input, isEmpty, role, ...stated } = ACTIONS[action];
  const scene = { owner, friends, ...(await given?.({ owner, friends })) };
  const inputs = await forEachOf(cast, (me) => input({ ...scene, me }));
  const otherRole = role === 'moderator' ? 'agent' : 'moderator';
  await changeAccounts((name) => ({
    role: name === 'wrongRole' ? otherRole : (role ?? 'member'),
    twoFactorEnabled: Boolean(role),
  }));
  await Promise.all([setBlocked(true), suspend(cast.suspended)]);

  async function answerTo(userId, sent) {
    const { ok, reason, value } = await act(server, userId, action, sent);
    return ok && isEmpty?.(value) ? 'empty' : (reason ?? 'ok');
  }
  const answers = await forEachOf(cast, ({ id }, name) =>
    answerTo(name === 'signedOut' ? null : id, inputs[name]),
  );
  if (stated.owner) answers.owner = await answerTo(owner.id, await input({ ...scene, me: owner }));

  expect(answers).toEqual({
    friend: 'ok',
    stranger: 'ok',
    blocked: 'ok',
    signedOut: 'signed-out',
    suspended: 'suspended',
    wrongRole: role ? 'not-allowed' : (stated.stranger ?? 'ok'),
    ...stated,
  });
});

test('every action has a row', () => {
  expect(ACTION_NAMES.filter((name) => !ACTIONS[name])).toEqual([]);
});
