// What in one wallet's day deserves a person's look. None is proof: a busy shop has many payers too.
import { sumBy, uniqBy } from 'es-toolkit';
import type { EntryType, LedgerEntry } from '@domain/wallet/ledger';
import { DAILY_LIMIT_IQD } from '@domain/wallet/limits';

const MANY_MEMBERS = 10;
const MANY_AGENTS = 3;
const LARGE_IQD = 500_000;
const NEARLY_ALL = 0.9;

export type Pattern = 'manyPayers' | 'manyPayees' | 'manyAgents' | 'passedThrough' | 'atDailyLimit';

export function unusualPatterns(day: LedgerEntry[]): Pattern[] {
  const ofType = (...types: EntryType[]): LedgerEntry[] =>
    day.filter(({ type, isReturned }) => types.includes(type) && !isReturned);
  const peopleIn = (entries: LedgerEntry[]): number =>
    uniqBy(entries, ({ counterpartyId }) => counterpartyId).length;
  const totalOf = (entries: LedgerEntry[]): number =>
    Math.abs(sumBy(entries, ({ amountIqd }) => amountIqd));

  const sentIqd = totalOf(ofType('transferOut', 'giftOut', 'eidiyaOut'));
  const inIqd = totalOf(ofType('transferIn', 'giftIn', 'eidiyaIn', 'topup'));
  const outIqd = sentIqd + totalOf(ofType('withdrawal'));
  const verdicts: [Pattern, boolean][] = [
    ['manyPayers', peopleIn(ofType('transferIn')) >= MANY_MEMBERS],
    ['manyPayees', peopleIn(ofType('transferOut')) >= MANY_MEMBERS],
    ['manyAgents', peopleIn(ofType('topup', 'withdrawal')) >= MANY_AGENTS],
    ['passedThrough', inIqd >= LARGE_IQD && outIqd >= NEARLY_ALL * inIqd],
    ['atDailyLimit', sentIqd >= NEARLY_ALL * DAILY_LIMIT_IQD],
  ];
  return verdicts.flatMap(([pattern, isFound]) => (isFound ? pattern : []));
}
