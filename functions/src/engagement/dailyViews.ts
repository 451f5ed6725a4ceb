// A creator's views by day, in one document a month. Roll-ups add to it, so a crowd does not.
import { groupBy, sumBy, uniq } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { paths } from '@domain/paths';
import type { Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';

const countsSchema = z.object({ views: z.int(), finishes: z.int() });
type Counts = z.infer<typeof countsSchema>;

/** `date` is the day in Baghdad on which the member first viewed the reel. */
export interface Viewing extends Counts {
  date: string;
}

const monthOf = (date: string): string => date.slice(0, 7);

export function addViewings(
  db: Firestore,
  writes: Writes,
  authorId: string,
  viewings: Viewing[],
): void {
  for (const [date, some] of Object.entries(groupBy(viewings, (one) => one.date))) {
    const added = (name: keyof Counts): FieldValue =>
      FieldValue.increment(sumBy(some, (one) => one[name]));
    writes.set(
      db.doc(paths.monthsViews(authorId, monthOf(date))),
      { [date]: { views: added('views'), finishes: added('finishes') } },
      { merge: true },
    );
  }
}

/** By date. A day with no views has no entry. */
export async function readDailyViews(
  db: Firestore,
  authorId: string,
  dates: string[],
): Promise<Record<string, Counts>> {
  const months = await readAll(
    db,
    ...uniq(dates.map(monthOf)).map((month) => paths.monthsViews(authorId, month)),
  );
  const schema = z.record(z.string(), countsSchema);
  return Object.fromEntries(months.flatMap((month) => Object.entries(decode(month, schema) ?? {})));
}
