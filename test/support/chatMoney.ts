// Bills and Eidiyas, made on the server side of a test.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { act, must } from '../../dev/samples/builders';
import { signed } from './money';

export const billOf = (chatId, people, amountIqd, { split = 'each', note = '' } = {}) => ({
  idempotencyKey: randomUUID(),
  chatId,
  note,
  terms: { userIds: people.map(({ id }) => id), split, amountIqd },
});

export const newBill = async (organiser, ...terms) =>
  must(await organiser.act('wallet.sendBill', billOf(...terms)));

export const paymentOf = ({ id, organiserId, shares }) =>
  signed({ billId: id, payeeId: organiserId, amountIqd: shares.at(-1).amountIqd });

export const newEidiya = async (sender, chatId, shareIqd, shareCount, greeting = '') =>
  must(await sender.act('wallet.sendEidiya', signed({ chatId, shareIqd, shareCount, greeting })));

/** Copies of a member whose wallet is empty, with the same PIN: far quicker than signing each up. */
export async function copiesOf(project, model, count) {
  const { db } = project;
  const kinds = [paths.account, paths.pinRecord, paths.profile, paths.settings, paths.wallet];
  const originals = await db.getAll(...kinds.map((pathOf) => db.doc(pathOf(model.id))));
  const ids = Array.from({ length: count }, () => randomUUID());
  const batch = db.batch();
  for (const id of ids)
    kinds.forEach((pathOf, at) => batch.set(db.doc(pathOf(id)), originals[at].data()));
  await batch.commit();
  return ids.map((id) => ({
    id,
    act: (action, input, on = project) => act(on, id, action, input),
  }));
}
