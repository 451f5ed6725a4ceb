// A figure that is not what the books say elsewhere.
import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

// A damaged document may hold anything where a figure should be.
const figureSchema = z.union([z.number(), z.nan()]);

export const differenceSchema = z.object({
  check: z.enum(['balance', 'running', 'held', 'shares', 'debt', 'paid', 'issued', 'bank']),
  /** The document that is wrong, or the collection of what was issued. */
  path: z.string(),
  foundIqd: figureSchema,
  expectedIqd: figureSchema,
});
export type Difference = z.infer<typeof differenceSchema>;

export function compare(
  check: Difference['check'],
  path: string,
  foundIqd: number,
  expectedIqd: number,
): Difference[] {
  return foundIqd === expectedIqd ? [] : [{ check, path, foundIqd, expectedIqd }];
}

export async function sumOf(moment: Transaction, query: Query, field: string): Promise<number> {
  const sum = query.aggregate({ totalIqd: AggregateField.sum(field) });
  return (await moment.get(sum)).data().totalIqd;
}
