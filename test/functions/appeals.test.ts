import { inQueueOrder } from '@domain/moderation/case';
import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { sweepCases } from '@functions/moderation/sweepCases';
import { must } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { db, newMember, read, server, yearsAgo } from '../support/fixtures';
import { decide, newCase, newModerator } from '../support/moderation';
import { newReel } from '../support/reels';

const everything = async (path) => (await db.collection(path).get()).docs.map((one) => one.data());
const heardBy = ({ id }) => everything(collections.activity(id));
const caseOn = async (author, caption = '', report = {}, by = reporter) =>
  newCase(by, { type: 'reel', id: (await newReel(author, { caption })).id }, report);

let moderator, colleague, reporter;
beforeAll(async () => {
  [moderator, colleague, reporter] = await Promise.all([
    newModerator(),
    newModerator(),
    newMember(),
  ]);
});

test('a reporter’s words reach moderators unsigned, and both sides hear the outcome', async () => {
  const [author, witness] = await Promise.all([newMember(), newMember()]);
  const report = { reason: 'impersonation', words: 'That is my face' };
  const removed = await caseOn(author, 'Zqfake account', report, witness);
  expect(await everything(collections.statements(removed.id))).toEqual([
    { ...report, createdAt: expect.anything() },
  ]);
  const search = async (query) =>
    must(await moderator.act('moderation.searchCases', { query })).map(({ id }) => id);
  expect(await search(author.username)).toEqual([]);

  must(await decide(moderator, removed, { removesContent: true, reason: 'fraud' }));
  const dismissed = await caseOn(author, '', {}, witness);
  must(await decide(moderator, dismissed));
  expect((await heardBy(witness)).map(({ kind }) => kind).sort()).toEqual([
    'reportActioned',
    'reportDismissed',
  ]);
  const told = [await heardBy(author), must(await author.act('moderation.listSanctions', {}))];
  expect(told).toMatchObject([
    [{ kind: 'contentRemoved', reason: 'fraud' }],
    [{ reason: 'fraud', removed: { excerpt: 'Zqfake account' }, term: null, appealState: null }],
  ]);
  expect(JSON.stringify(told)).not.toMatch(new RegExp(`${witness.id}|${moderator.id}|my face`));
  expect([await search(`@${author.username}`), await search('zqfake')]).toEqual([
    [dismissed.id, removed.id],
    [removed.id],
  ]);
});

test('blackmail and minors’ cases share the top of the queue, oldest first', async () => {
  const [author, teenager] = await Promise.all([
    newMember(),
    newMember({ birthDate: yearsAgo(15) }),
  ]);
  const cases = [
    await caseOn(author, 'spam'),
    await caseOn(author, 'blackmail', { reason: 'blackmail' }),
    await caseOn(author, 'minor', {}, teenager),
  ].map((one) => ({ ...one, openedAt: one.openedAt.toMillis() }));
  expect(inQueueOrder([...cases, ...cases]).map(({ excerpt }) => excerpt)).toEqual([
    'blackmail',
    'minor',
    'spam',
  ]);
});

test('a decision is appealed once, to another moderator, and only its own sentence is undone', async () => {
  const author = await newMember();
  async function appealed(term) {
    const { id: caseId } = await caseOn(author);
    must(await decide(moderator, { id: caseId }, { sentence: { term, reason: 'spam' } }));
    must(await author.act('moderation.appeal', { caseId, words: 'It was not me' }));
    return caseId;
  }
  const [light, heavy] = [await appealed('day'), await appealed('permanent')];
  const hear = (by, caseId, isGranted) => by.act('moderation.decideAppeal', { caseId, isGranted });
  const suspension = async () => (await read(paths.account(author.id))).suspension;
  await age(db.doc(paths.case(heavy)), 100 * DAY_MS);
  await sweepCases(server);

  expect((await hear(moderator, heavy, true)).reason).toBe('own-decision');
  must(await hear(colleague, heavy, true));
  const { since, until } = await suspension();
  expect(until.toMillis() - since.toMillis()).toBe(DAY_MS);
  expect((await hear(colleague, heavy, false)).reason).toBe('case-closed');
  expect((await author.act('moderation.appeal', { caseId: heavy, words: 'Again' })).reason).toBe(
    'already-appealed',
  );

  must(await hear(colleague, light, true));
  expect(await suspension()).toBeNull();
  must(await hear(colleague, await appealed('week'), false));
  expect(await suspension()).not.toBeNull();
  const kinds = (await heardBy(author))
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'suspended');
  expect(kinds.sort()).toEqual(['appealGranted', 'appealGranted', 'appealRefused']);
});
