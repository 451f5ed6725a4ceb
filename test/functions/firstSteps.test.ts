// What the server does for a new member's first minutes.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { newMember, read } from '../support/fixtures';

test('a suggested username is free, and never one that is reserved', async () => {
  const username = randomUUID()
    .replace(/[^a-f]/g, 'x')
    .slice(0, 16);
  const [, newcomer] = await Promise.all([newMember({ username }), newMember()]);
  const suggest = async (displayName) =>
    must(await newcomer.act('account.suggestUsername', { displayName }));
  expect(await suggest(`${username}z`)).toBe(`${username}z`);
  expect(await suggest(username)).toMatch(new RegExp(`^${username}\\d\\d$`));
  expect((await newcomer.act('account.suggestUsername', { displayName: 'Admin' })).reason).toBe(
    'username-taken',
  );
});

test('adding several leaves out oneself, the blocked and the unknown', async () => {
  const [me, friend, blocked] = await Promise.all(range(3).map(() => newMember()));
  must(await me.act('people.setBlocked', { userId: blocked.id, isBlocked: true }));
  const userIds = [me.id, friend.id, friend.id, blocked.id, 'nobody'];
  expect(must(await me.act('people.addContacts', { userIds }))).toEqual({ addedIds: [friend.id] });
  expect((await read(paths.edge(me.id, friend.id))).isContact).toBe(true);
});
