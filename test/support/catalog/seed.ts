// New fixtures for the screen catalog, with a usual amount of everything that a screen lists.
import { chunk } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { PROJECT_ID } from '../../../dev/ports';
import { must } from '../../../dev/samples/builders';
import { decide, fileReport, makeModerator, newCase } from '../moderation';
import { newProject } from '../money';
import { ports } from '../fixtures';
import { follow, setPrivate } from '../privacy';
import { WORDS } from './cast';
import { seedChats } from './seeds/chats';
import { seedMoney } from './seeds/money';
import { seedNeighbourhood } from './seeds/neighbourhood';
import { each, seedPeople } from './seeds/people';
import { seedPosts, seedReels, seedStatuses } from './seeds/pieces';

const ABORTED = 409;

async function seedCases(fixtures) {
  const { project, member, moderator, newcomer, crowd, outcasts, fraud, spam } = fixtures;
  const suspension = {
    reason: 'spam',
    since: new Date(),
    until: new Date(Date.now() + 7 * DAY_MS),
  };
  await makeModerator(moderator, project);
  must(await fileReport(member, fraud, { reason: 'fraud' }));
  must(await fileReport(newcomer, spam, { reason: 'spam', words: WORDS.complaint }));
  await each(outcasts, async ({ id }, index) => {
    must(await fileReport(crowd[index], { type: 'user', id }));
    await project.db.doc(paths.account(id)).update({ suspension });
  });

  const { stranger, ali } = fixtures;
  const appealed = await newCase(
    ali,
    { type: 'user', id: stranger.id },
    { reason: 'impersonation' },
    project,
  );
  const sentence = { term: 'day', reason: 'impersonation' };
  await project.db.doc(paths.case(appealed.id)).update({
    state: 'actioned',
    decision: { removesContent: false, sentence, moderatorId: 'another' },
    appeal: { words: WORDS.appeal, state: 'open' },
  });
  must(await decide(moderator, await newCase(ali, { type: 'user', id: crowd[0].id }, {}, project)));
  await Promise.all([setPrivate(stranger), follow(stranger, newcomer)]);
}

async function askEmulator(projectId, method, request) {
  const documents = `projects/${projectId}/databases/(default)/documents`;
  const reply = await fetch(`http://127.0.0.1:${ports.firestore}/v1/${documents}:${method}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify(request),
  });
  // Other fixtures are being seeded. The SDKs try such a commit again too.
  if (reply.status === ABORTED) return askEmulator(projectId, method, request);
  if (!reply.ok) throw new Error(`The emulator refused ${method}: ${await reply.text()}`);
  return reply.json();
}

/** Copies a project into the one that the phones use. */
async function moveIn({ projectId }) {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const writes = (await askEmulator(projectId, 'runQuery', { structuredQuery }))
    .filter(({ document }) => !document.name.includes(`/${collections.rateLimits}/`))
    .map(({ document: { name, fields } }) => ({
      update: { name: name.replace(projectId, PROJECT_ID), fields },
    }));
  for (const some of chunk(writes, 500)) await askEmulator(PROJECT_ID, 'commit', { writes: some });
}

/**
 * `scale` multiplies every count. For you, Explore, the sounds, the agents and the cases belong to
 * everyone, so they also hold what other worlds in the database have added.
 */
export async function seedFixtures({ scale = 1 } = {}) {
  // Apart, because the emulator runs each listener of a project again at every commit to it.
  const project = newProject();
  const fixtures = await seedPeople(project, scale);
  for (const parts of [
    [seedPosts, seedReels, seedStatuses],
    [seedChats],
    [seedNeighbourhood],
    [seedMoney, seedCases],
  ]) {
    Object.assign(fixtures, ...(await each(parts, (part) => part(fixtures, scale))));
  }
  await moveIn(project);
  return fixtures;
}
