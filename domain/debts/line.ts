// One line of a customer's page. A line is never changed: a later one answers it.
import { z } from 'zod';
import { openEnum } from '../builds';
import { refuse, succeed, type Result } from '../result';
import { storedInstant, type Instant } from '../time';
import { readDinars } from '../wallet/amount';
import type { LedgerEntry } from '../wallet/ledger';
import { MIN_AMOUNT_IQD } from '../wallet/limits';

const MAX_LINE_IQD = 100_000_000;

const lineKindSchema = openEnum(
  z.enum([
    'took',
    'bill',
    'cash',
    'wallet',
    // A payment from the wallet that went back.
    'returned',
    'correction',
    // These two carry no amount.
    'dispute',
    'upheld',
    // Never stored. It stands for a kind from a newer build.
    'other',
  ]),
  'other',
);

const lineSummarySchema = z.object({
  id: z.string(),
  kind: lineKindSchema,
  /** What it adds to the debt. */
  amountIqd: z.int(),
  /** Earlier than `createdAt` if the keeper was offline. */
  writtenAt: storedInstant,
  month: z.string().optional(),
});

export const debtLineSchema = lineSummarySchema.extend({
  note: z.string(),
  /** Of a monthly bill. */
  rate: z.object({ quantity: z.number(), unitPriceIqd: z.int() }).optional(),
  /** The line that this one answers. */
  about: lineSummarySchema.optional(),
  createdAt: storedInstant,
});
export type DebtLine = z.infer<typeof debtLineSchema>;
export type LineKind = DebtLine['kind'];

/** The server's own ids hold an underscore, which one from an app cannot. */
export const lineIdSchema = z.string().regex(/^[A-Za-z0-9-][\w-]{0,79}$/);

export function checkLineAmount(amountIqd: number): Result<number> {
  if (amountIqd > MAX_LINE_IQD) return refuse('line-too-large');
  if (!Number.isInteger(amountIqd)) return refuse('amount-fraction');
  return amountIqd < MIN_AMOUNT_IQD ? refuse('amount-below-minimum') : succeed(amountIqd);
}

export function parseLineAmount(typed: string): Result<number> {
  const dinars = readDinars(typed);
  return dinars.ok ? checkLineAmount(dinars.value) : dinars;
}

/** `amountIqd` has no sign: the kind gives it one. */
export function newLine(
  { amountIqd, ...line }: Pick<DebtLine, 'id' | 'kind' | 'amountIqd'> & Partial<DebtLine>,
  now: Instant,
): DebtLine {
  const sign = line.kind === 'cash' || line.kind === 'wallet' ? -1 : 1;
  return { note: '', writtenAt: now, createdAt: now, ...line, amountIqd: sign * amountIqd };
}

/** From either side's entry. */
export function lineOfEntry(entry: LedgerEntry, keeperId: string): DebtLine {
  const toKeeperIqd = entry.walletUserId === keeperId ? entry.amountIqd : -entry.amountIqd;
  const kind = toKeeperIqd > 0 ? 'wallet' : 'returned';
  const id = `${kind}_${entry.refId}`;
  return newLine({ id, kind, amountIqd: Math.abs(toKeeperIqd) }, entry.createdAt);
}

export type AnswerKind = Extract<LineKind, 'correction' | 'dispute' | 'upheld'>;

/** Fixed, so that a line gets each kind of answer once. */
export function answerIdOf(kind: AnswerKind, lineId: string): string {
  return `${kind}_${lineId}`;
}

/** What came through the wallet is the ledger's word, which neither side can question. */
export function mayAnswer(kind: AnswerKind, line: DebtLine): boolean {
  if (line.kind === 'correction') return kind !== 'correction';
  return line.kind === 'took' || line.kind === 'bill' || line.kind === 'cash';
}

export function answerTo(line: DebtLine, kind: AnswerKind, now: Instant): DebtLine {
  const { id, amountIqd, writtenAt, month } = line;
  return newLine(
    {
      id: answerIdOf(kind, id),
      kind,
      amountIqd: kind === 'correction' ? -amountIqd : 0,
      about: { id, kind: line.kind, amountIqd, writtenAt, ...(month && { month }) },
    },
    now,
  );
}
