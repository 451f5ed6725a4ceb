// The member's debt book, their page in someone else's, and a sulfa.
import { paths } from '@domain/paths';
import { roundIdOf } from '@domain/sulfa/rounds';
import { fillBook } from '../../debts';
import { startSulfa } from '../../sulfa';

const CUSTOMERS = ['أبو حيدر', 'أم مصطفى', 'Kak Aram'];

export async function seedNeighbourhood({ project, member, ali, sara, picnicId }, scale) {
  const [sulfa] = await Promise.all([
    startSulfa(picnicId, [ali, member, sara], { amountIqd: 100_000 }),
    fillBook(project, member, 8 * scale, (index) =>
      CUSTOMERS[index] ? { name: CUSTOMERS[index] } : { quantity: 0 },
    ),
    fillBook(project, ali, 1, () => ({ customerId: member.id, isLinked: true })),
  ]);
  // The group's chat must end with the collection, which other entries look for.
  for (const id of [sulfa.id, roundIdOf(sulfa.id, 1)])
    await project.db.doc(paths.message(picnicId, id)).delete();
}
