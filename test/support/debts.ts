// Pages of a debt book, made on the server side of a test.
import { randomUUID } from 'node:crypto';
import { chunk, range } from 'es-toolkit';
import { newLine } from '@domain/debts/line';
import { previewOf, unbilledAmong } from '@domain/debts/monthlyBills';
import { blankPage, debtPageSchema, withLine } from '@domain/debts/page';
import { collections, paths } from '@domain/paths';
import { baghdadMonth, HOUR_MS } from '@domain/time';
import { writePage } from '@functions/ledger/writePage';
import { must } from '../../dev/samples/builders';
import { server } from './fixtures';
import { signed } from './money';

export const lineOf = ({ pageId }, kind, amountIqd, note = '') => ({
  pageId,
  lineId: randomUUID(),
  kind,
  amountIqd,
  note,
});

/** Resolves to the line's id. */
export async function writeLine(keeper, ...details) {
  const line = lineOf(...details);
  must(await keeper.act('debts.addLine', line));
  return line.lineId;
}

/** With a `customer` it is offered to them, and they accept unless `isLinked` is false. */
export async function newPage(keeper, options = {}) {
  const { name = 'Abu Ali', quantity = 0, owedIqd = 0, customer, isLinked = true } = options;
  const pageId = randomUUID();
  const page = { keeperId: keeper.id, pageId };
  must(await keeper.act('debts.savePage', { pageId, name, quantity }));
  if (owedIqd) await writeLine(keeper, page, 'took', owedIqd);
  if (customer) must(await keeper.act('debts.invite', { pageId, customerId: customer.id }));
  if (customer && isLinked) must(await customer.act('debts.accept', page));
  return page;
}

export const debtPaymentOf = ({ keeperId, pageId }, amountIqd) =>
  signed({ payeeId: keeperId, pageId, amountIqd });

export async function pagesOf({ id }, { db } = server) {
  const { docs } = await db.collection(collections.debtPages(id)).get();
  return docs.map((page) => debtPageSchema.parse(page.data()));
}

export async function linesOf({ keeperId, pageId }, { db } = server) {
  const lines = db.collection(collections.debtLines(keeperId, pageId)).orderBy('createdAt');
  return (await lines.get()).docs.map((line) => line.data());
}

/** What the app would send after its preview. */
export async function billingOf(keeper, unitPriceIqd, on = server, month = baghdadMonth(on.now())) {
  const preview = previewOf(unbilledAmong(await pagesOf(keeper, on), month), unitPriceIqd);
  return { month, unitPriceIqd, preview };
}

/** Pages that each owe 5,000 IQD. Far quicker than adding each, and not rate-limited. */
export async function fillBook({ db }, { id: keeperId }, count, fieldsOf = () => ({})) {
  const pages = range(count).map(() => ({ keeperId, pageId: randomUUID() }));
  for (const some of chunk([...pages.entries()], 200)) {
    const writes = db.batch();
    for (const [index, pageRef] of some) {
      const at = Date.now() - ((index * 7919) % 1000) * HOUR_MS;
      const line = newLine({ id: 'first', kind: 'took', amountIqd: 5000 }, at);
      const blank = {
        ...blankPage(pageRef, at),
        name: `دار ${index + 1}`,
        quantity: 3 + (index % 8),
      };
      const page = withLine({ ...blank, ...fieldsOf(index) }, line);
      const ref = db.doc(paths.debtPage(keeperId, pageRef.pageId));
      writePage(writes, { ref, exists: false, get: () => undefined }, { page, line });
    }
    await writes.commit();
  }
  return pages;
}
