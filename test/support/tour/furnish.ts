// A new world for the tour, with a usual amount of everything that a screen lists.
import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { must } from '../../../dev/samples/builders';
import { fileReport, makeModerator } from '../moderation';
import { db } from '../world';
import { furnishChats } from './furniture/chats';
import { furnishMoney } from './furniture/money';
import { each, furnishPeople } from './furniture/people';
import { furnishPosts, furnishReels, furnishStatuses } from './furniture/pieces';

async function furnishCases({ member, moderator, newcomer, crowd, outcasts, fraud, spam }) {
  const suspension = {
    reason: 'spam',
    since: new Date(),
    until: new Date(Date.now() + 7 * DAY_MS),
  };
  await makeModerator(moderator);
  must(await fileReport(member, fraud, { reason: 'fraud' }));
  must(await fileReport(newcomer, spam, { reason: 'spam' }));
  await each(outcasts, async ({ id }, index) => {
    must(await fileReport(crowd[index], { type: 'user', id }));
    await db.doc(paths.account(id)).update({ suspension });
  });
}

/**
 * `scale` multiplies every count. For you, Explore, the sounds, the agents and the cases belong to
 * everyone, so they also hold what other worlds in the database have added.
 */
export async function furnish({ scale = 1 } = {}) {
  const world = await furnishPeople(scale);
  for (const parts of [
    [furnishChats, furnishPosts, furnishReels, furnishStatuses],
    [furnishMoney, furnishCases],
  ]) {
    Object.assign(world, ...(await each(parts, (part) => part(world, scale))));
  }
  return world;
}
