// Ali's shop and generator, in whose book Zainab has a page, and a sulfa that waits for her.
import { previewOf } from '@domain/debts/monthlyBills';
import { groupIdOf } from '@domain/groups/group';
import { baghdadMonth, DAY_MS } from '@domain/time';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import type { SampleIds } from './people';

const AMPERE_IQD = 12_000;

const CUSTOMERS = [
  { pageId: 'zainab', name: 'بيت زينب (تجريبي)', quantity: 5, amountIqd: 8500, note: 'طحين وشاي' },
  {
    pageId: 'haider',
    name: 'أبو حيدر (تجريبي)',
    quantity: 8,
    amountIqd: 27_000,
    note: 'قنينة غاز',
  },
  { pageId: 'mustafa', name: 'أم مصطفى (تجريبي)', quantity: 3, amountIqd: 4250, note: '' },
];

async function seedBook(server: Server, { ali, zainab }: SampleIds): Promise<void> {
  for (const [weeksAgo, { pageId, name, quantity, ...taken }] of CUSTOMERS.entries()) {
    const chosenAt = server.now() - weeksAgo * 7 * DAY_MS;
    must(await act(server, ali, 'debts.savePage', { pageId, name, quantity }));
    must(
      await act(server, ali, 'debts.addLine', {
        pageId,
        lineId: 'first',
        kind: 'took',
        chosenAt,
        ...taken,
      }),
    );
  }
  must(await act(server, ali, 'debts.invite', { pageId: 'zainab', customerId: zainab }));
  must(await act(server, zainab, 'debts.accept', { keeperId: ali, pageId: 'zainab' }));
  const preview = previewOf(CUSTOMERS, AMPERE_IQD);
  must(
    await act(server, ali, 'debts.billMonth', {
      month: baghdadMonth(server.now()),
      unitPriceIqd: AMPERE_IQD,
      preview,
    }),
  );
}

export async function seedNeighbourhood(server: Server, ids: SampleIds): Promise<void> {
  const { rojan, sara, zainab } = ids;
  await seedBook(server, ids);
  const { id: sulfaId } = must(
    await act(server, sara, 'sulfa.propose', {
      idempotencyKey: 'sample',
      chatId: groupIdOf('group', 'sample-picnic'),
      amountIqd: 50_000,
      period: 'week',
      isDrawn: true,
      memberIds: [sara, rojan, zainab],
    }),
  );
  must(await act(server, rojan, 'sulfa.change', { sulfaId, change: { kind: 'accept' } }));
}
