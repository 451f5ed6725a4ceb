// Sulfas, made on the server side of a test.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { roundIdOf } from '@domain/sulfa/rounds';
import { DAY_MS } from '@domain/time';
import { advanceSulfa } from '@functions/sulfa/rounds';
import { must } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { server } from './fixtures';
import { signed } from './money';

export const sulfaOf = (chatId, members, terms = {}) => ({
  idempotencyKey: randomUUID(),
  chatId,
  amountIqd: 1000,
  period: 'month',
  isDrawn: false,
  memberIds: members.map(({ id }) => id),
  ...terms,
});

export const answer = (member, { id: sulfaId }, kind, other?) =>
  member.act('sulfa.change', { sulfaId, change: { kind, ...(other && { userId: other.id }) } });

/** The first member proposes it. */
export const proposeSulfa = async (chatId, members, terms?) =>
  must(await members[0].act('sulfa.propose', sulfaOf(chatId, members, terms)));

export async function startSulfa(chatId, members, terms?) {
  const sulfa = await proposeSulfa(chatId, members, terms);
  for (const member of members.slice(1)) must(await answer(member, sulfa, 'accept'));
  return sulfa;
}

/** The order must be the one that was proposed. */
export const roundPaymentOf = ({ id, memberIds, amountIqd }, turn) =>
  signed({ billId: roundIdOf(id, turn), payeeId: memberIds[turn - 1], amountIqd });

export async function passDays({ id }, days, on = server) {
  await age(on.db.doc(paths.sulfa(id)), days * DAY_MS);
  await advanceSulfa(on, id);
}
