import { randomUUID } from 'node:crypto';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { handlers } from '@functions/handlers';
import { passGate } from '@functions/platform/gate';
import { consumeRateLimit, perDay } from '@functions/platform/rateLimit';
import { must } from '../../dev/samples/builders';
import { db, newMember, newNumber, read, serverAt, yearsAgo } from '../support/fixtures';
import { outcomesAtOnce } from '../support/outcomes';

const two = () => Promise.all([newMember(), newMember()]);
const publicSide = ({ id, displayName, username }) => ({
  id,
  displayName,
  username,
  isAgent: false,
  avatarKey: null,
});
const startChat = (from, to) => from.act('chats.startDirect', { userId: to.id });

test('a person is found by username or number, and only their public side comes back', async () => {
  const [seeker, sought] = await two();
  const find = (query) => seeker.act('people.find', { query });
  for (const query of [`@${sought.username.toUpperCase()}`, sought.phone.replace('+964', '0')]) {
    expect(must(await find(query))).toEqual(publicSide(sought));
  }
  expect((await find(newNumber())).reason).toBe('person-not-found');
  expect((await find(seeker.username)).reason).toBe('yourself');
});

test('a username that spells someone’s number does not stand in for them', async () => {
  const [seeker, sought] = await two();
  const query = sought.phone.replace('+964', '0');
  await newMember({ username: query });
  expect(must(await seeker.act('people.find', { query })).id).toBe(sought.id);
});

test('an address book is matched 500 numbers at a time, and adds nobody', async () => {
  const [seeker, friend] = await two();
  const numbers = [newNumber(), friend.phone, seeker.phone];
  expect(must(await seeker.act('people.matchNumbers', { numbers }))).toEqual([
    { number: friend.phone, person: publicSide(friend) },
  ]);
  expect(await read(paths.edge(seeker.id, friend.id))).toBeUndefined();
  const tooMany = Array.from({ length: 501 }, newNumber);
  expect((await seeker.act('people.matchNumbers', { numbers: tooMany })).reason).toBe(
    'invalid-request',
  );
});

test('accounts with no SIM share one limit on numbers for their network', async () => {
  const [withSim, withoutSim] = await two();
  await db.doc(paths.account(withoutSim.id)).update({ phone: null });
  const [on, ip] = [serverAt(Date.now()), randomUUID()];
  await consumeRateLimit(on, `numbers-from:${ip}`, perDay(20_000), 20_000);
  const reasonsOf = ({ id: userId }) =>
    Promise.all(
      [
        { action: 'people.matchNumbers', input: { numbers: [newNumber()] } },
        { action: 'people.find', input: { query: newNumber() } },
      ].map(async (request) => {
        const context = { userId, ip, authTime: Math.ceil(Date.now() / 1000) };
        return (await passGate(on, handlers, context, request)).reason;
      }),
    );
  expect(await reasonsOf(withoutSim)).toEqual(['too-many-requests', 'too-many-requests']);
  expect(await reasonsOf(withSim)).toEqual([undefined, 'person-not-found']);
});

test('starting a chat lets the other person answer, and adds nobody', async () => {
  const [starter, other] = await two();
  must(await startChat(starter, other));
  const { isContact, mayAnswer } = await read(paths.edge(starter.id, other.id));
  expect([isContact, mayAnswer]).toEqual([undefined, true]);
  expect(await read(paths.edge(other.id, starter.id))).toBeUndefined();
});

test('two people who start a chat at once share one', async () => {
  const pair = await two();
  expect(await outcomesAtOnce(2, (index) => startChat(pair[index], pair[1 - index]))).toEqual({
    ok: 2,
  });
  expect(await read(paths.conversation(directChatId(pair[0].id, pair[1].id)))).toMatchObject({
    type: 'direct',
  });
});

test('a teenager is reached only by someone they added, and a block reads the same', async () => {
  const [adult, teen] = await Promise.all([newMember(), newMember({ birthDate: yearsAgo(15) })]);
  const asStranger = await startChat(adult, teen);
  expect(asStranger).toEqual({ ok: false, reason: 'cannot-reach' });

  must(await teen.act('people.setContact', { userId: adult.id, isContact: true }));
  expect((await startChat(adult, teen)).ok).toBe(true);

  must(await teen.act('people.setBlocked', { userId: adult.id, isBlocked: true }));
  expect(await startChat(adult, teen)).toEqual(asStranger);
  expect((await startChat(teen, adult)).reason).toBe('you-blocked');
});
