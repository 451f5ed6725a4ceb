// A project of its own, with members who have money in it.
import { once } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { copiesOf } from './chatMoney';
import { makeAgent, newMemberOf, newProject, signed } from './money';

export function newNeighbourhood() {
  const project = newProject();
  const { db } = project;
  const getModel = once(() => newMemberOf(project));
  const getAgent = once(async () => makeAgent(await newMemberOf(project), 5_000_000, {}, project));
  return {
    project,
    getAgent,
    /** One for each balance. */
    async newNeighbours(...balancesIqd) {
      const [model, agent] = await Promise.all([getModel(), getAgent()]);
      const members = await copiesOf(project, model, balancesIqd.length);
      for (const [position, amountIqd] of balancesIqd.entries())
        if (amountIqd)
          must(
            await agent.act('agents.topUp', signed({ memberId: members[position].id, amountIqd })),
          );
      return members;
    },
    balanceOf: async ({ id }) => (await db.doc(paths.wallet(id)).get()).get('balanceIqd'),
    /** What their Activity has told them of debts and sulfas, oldest first. */
    async eventsOf({ id }) {
      const { docs } = await db.collection(collections.activity(id)).orderBy('createdAt').get();
      return docs.flatMap((item) => item.get('event') ?? []);
    },
    setAccount: ({ id }, fields) => db.doc(paths.account(id)).update(fields),
    differences: async () => (await reconcile(project)).differences,
  };
}
