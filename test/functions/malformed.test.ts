// One malformed document costs only itself, in the lists and the jobs of the functions.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { runJobs } from '@functions/jobs';
import { cashIn, must } from '../../dev/samples/builders';
import { drawPicture } from '../../dev/samples/pictures';
import { postAs } from '../../dev/samples/posts';
import { callData } from '../support/callData';
import { newGroup } from '../support/groups';
import { makeAgent, newMemberOf, newProject, newWithdrawal } from '../support/money';
import { newComment, newReel } from '../support/reels';
import { PIN } from '../support/fixtures';

const logged = jest.spyOn(jest.requireActual('firebase-functions').logger, 'error');
logged.mockImplementation(() => {});

const project = newProject();
const newPerson = (details) => newMemberOf(project, { pin: undefined, ...details });
const two = (make) => Promise.all([make(), make()]);
const spoil = (path, fields) => project.db.doc(path).update(fields);
let viewer;

beforeAll(async () => (viewer = await newPerson()));
beforeEach(() => logged.mockClear());

async function expectOnly({ id }, action, input, listOf = ({ items }) => items) {
  expect(listOf(must(await viewer.act(action, input))).map((item) => item.id)).toEqual([id]);
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('Malformed'), expect.anything());
}

test('reels, their hashtags and their comments', async () => {
  const author = await newPerson();
  const publish = () => newReel(author, { caption: '#tea' }, project);
  const good = await publish();
  for (const fields of [{ authorId: null }, { caption: 7 }, { createdAt: 'now' }])
    await spoil(paths.reel((await publish()).id), fields);
  await spoil(paths.reel(good.id), { totals: 7 });
  must(await viewer.act('people.setFollowed', { userId: author.id, isFollowed: true }));
  for (const feed of [
    { kind: 'forYou' },
    { kind: 'following' },
    { kind: 'author', userId: author.id },
  ])
    await expectOnly(good, 'reels.list', { feed, after: null });
  expect(must(await viewer.act('reels.search', { query: '#tea' })).hashtags).toEqual(['#tea']);

  const { piece } = good;
  const [comment, bad] = await two(() => newComment(author, piece));
  await spoil(paths.comment(piece, bad.id), { text: null });
  await expectOnly(comment, 'engagement.listComments', { piece, after: null });
});

test('posts', async () => {
  const { id: userId } = await newPerson();
  const [good, bad] = await two(async () =>
    postAs(project, userId, [await drawPicture('tea', 8, 8)], {}),
  );
  await spoil(paths.post(bad.postId), { mediaKeys: 'none' });
  await expectOnly({ id: good.postId }, 'posts.list', {
    list: { kind: 'posts', userId },
    after: null,
  });
});

test('people and channels', async () => {
  const [good, bad] = await two(() => newPerson({ displayName: 'Twin' }));
  const { id: userId } = viewer;
  for (const probe of [good, bad])
    must(await probe.act('people.setFollowed', { userId, isFollowed: true }));
  await spoil(paths.profile(bad.id), { displayName: 7 });
  await expectOnly(good, 'people.listFollows', { userId, side: 'followers', after: null });
  await expectOnly(good, 'reels.search', { query: 'twin' }, ({ people }) => people);

  const [id, badId] = await two(() => newGroup(good, [], { type: 'channel', title: 'News' }));
  await spoil(paths.conversation(badId), { title: null });
  await expectOnly({ id }, 'groups.findChannels', { query: 'news' }, (found) => found);
});

test('the jobs go on past a malformed hold, call and upload, and then fail aloud', async () => {
  const { db } = project;
  const [agent, member] = await two(() => newMemberOf(project));
  await makeAgent(agent, 0, {}, project);
  await cashIn(project, { agentId: agent.id, pin: PIN }, member.id, 5000);
  await newWithdrawal(member, 5000, project);
  const call = callData(agent.id, member.id, { createdAt: new Date() });
  await db.doc(paths.call(call.id)).set(call);
  const { key } = must(await member.act('media.startUpload', { kind: 'image', sizeBytes: 10 }));

  const first = new Date(0);
  await db.doc(paths.hold(agent.id, randomUUID())).set({ state: 'pending', expiresAt: first });
  await db.doc(paths.call(randomUUID())).set({ state: 'ringing', createdAt: first });
  await db.doc(paths.upload(randomUUID())).set({ shard: 0, checkAt: first });
  await expect(runJobs({ ...project, now: () => Date.now() + 2 * DAY_MS })).rejects.toThrow();

  const fieldOf = async (path, field) => (await db.doc(path).get()).get(field);
  expect([
    await fieldOf(paths.wallet(member.id), 'heldIqd'),
    await fieldOf(paths.call(call.id), 'state'),
    await fieldOf(paths.upload(key), 'state'),
  ]).toEqual([0, 'missed', 'dropped']);
});
