// Spoils the valid input that the access table has for each action.
import { randomUUID } from 'node:crypto';
import { ACTION_NAMES } from '@domain/api';
import { paths } from '@domain/paths';
import { callableUrl } from '../../dev/ports';
import { act } from '../../dev/samples/builders';
import { ACTIONS } from '../support/access/table';
import { branchesOf, NAMES_AN_ID, oddButAccepted, shapeOf, spoiled } from '../support/badInput';
import { db, newChat, newMember, newNumber, ports, server } from '../support/fixtures';
import { makeAgent } from '../support/money';
import { rememberScrypt } from '../support/rememberedScrypt';

afterAll(rememberScrypt());

const SAMPLING = { seed: 1, numRuns: 4 };
// A refusal that needs nothing of the server can neither be slowed by it nor change it.
const OUT_OF_BOUNDS = new Proxy(server, {
  get(_, part) {
    if (part !== 'now') throw new Error('It got past the contract');
    return Date.now;
  },
});

let owner, me;

beforeAll(async () => {
  [owner, me] = await Promise.all([0, 1].map(() => newMember({ balanceIqd: 500_000 })));
  await Promise.all([makeAgent(me, 5000), newChat(owner, me)]);
  me.isFriend = true;
});

async function failuresAmong(cases, ask, isRight) {
  const failures = cases.map(async ({ damage, where, input }) => {
    const failure = await ask(input).then((answer) => !isRight(answer) && 'accepted', String);
    return failure ? `${damage} at ${where}: ${failure.slice(0, 200)}` : [];
  });
  return [...new Set((await Promise.all(failures)).flat())];
}

test.each(ACTION_NAMES)(
  '%s refuses bad input untouched, and odd input does not crash it',
  async (action) => {
    const { given, input: inputOf, role = 'member' } = ACTIONS[action];
    const cast = { owner, friends: [me] };
    const valid = await inputOf({
      ...cast,
      ...(await given?.(cast)),
      me: { ...me, phone: newNumber() },
    });
    const askOn = (on) => (input) => act(on, me.id, action, input);
    const standing = db.doc(paths.account(me.id));

    await standing.update({ role });
    const failures = [
      await failuresAmong(spoiled(action, valid, SAMPLING), askOn(OUT_OF_BOUNDS), ({ ok }) => !ok),
      await failuresAmong(oddButAccepted(action, valid), askOn(server), (answer) => 'ok' in answer),
    ];
    expect(failures.flat()).toEqual([]);
  },
);

/** A valid input shows one branch of a union and may leave fields out. This sees them all. */
function loopholesIn(shape, where, name = '') {
  return branchesOf(shape).flatMap((branch) => {
    const { type, properties = {}, items, pattern } = branch;
    const isListed = 'enum' in branch || 'const' in branch;
    const isClosed = {
      object: branch.additionalProperties === false,
      array: 'maxItems' in branch,
      string: isListed || !!pattern || ('maxLength' in branch && !NAMES_AN_ID.test(name)),
      undefined: isListed,
    };
    return [
      ...(isClosed[type] === false ? [where] : []),
      ...(items ? loopholesIn(items, `${where}[]`, name) : []),
      ...Object.entries(properties).flatMap(([key, one]) =>
        loopholesIn(one, `${where}.${key}`, key),
      ),
    ];
  });
}

test('no contract has an open object, an unbounded list or text, or an id of any letters', () => {
  expect(ACTION_NAMES.flatMap((action) => loopholesIn(shapeOf(action), action))).toEqual([]);
});

const groupId = `group-${randomUUID()}`;
// Deeper than JSON.stringify can go.
const NESTED = '['.repeat(50_000) + ']'.repeat(50_000);

test.each([
  ['no request', null],
  ['an unknown action', { action: 'groups.constructor', input: {} }],
  ['another callable’s action', { action: 'wallet.settle', input: { idempotencyKey: groupId } }],
  ['an extra field', { action: 'groups.leave', input: { groupId }, userId: 'a' }],
  ['deep nesting', { action: 'groups.leave', input: { groupId: 'NESTED' } }],
  ['an unknown @type', { action: 'groups.leave', input: { groupId: { '@type': 'date' } } }],
  [
    'a list of megabytes',
    { action: 'groups.add', input: { groupId, userIds: Array(1e6).fill('a') } },
  ],
])('over HTTP, %s is an invalid request', async (_, data) => {
  const reply = await fetch(callableUrl(ports, 'api'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data }).replace('"NESTED"', NESTED),
  });
  expect((await reply.json()).result.result).toEqual({ ok: false, reason: 'invalid-request' });
});
