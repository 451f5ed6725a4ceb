// One customer's page in a keeper's debt book.
import { z } from 'zod';
import { parseDisplayName } from '../account/profile';
import { DONE, refuse, succeed, type Result } from '../result';
import { baghdadDate, storedInstant, type Instant } from '../time';
import { chargesAfter, chargeSchema, withUnpaid } from './charges';
import type { DebtLine } from './line';

export const MAX_PAGES = 3000;
export const MAX_OPEN_DISPUTES = 20;

export const debtPageSchema = z.object({
  id: z.string(),
  keeperId: z.string(),
  /** As the keeper wrote it. */
  name: z.string(),
  /** What a monthly bill multiplies, such as amperes. Zero unless they are a subscriber. */
  quantity: z.number(),
  /** The sum of the lines. Negative when the customer has paid ahead. */
  owedIqd: z.int(),
  charges: z.array(chargeSchema),
  /** The member who was offered the page. `isLinked` once they have accepted. */
  customerId: z.string().nullable(),
  isLinked: z.boolean(),
  /** It keeps its lines, and another line brings it back. */
  isRemoved: z.boolean(),
  /** The lines whose dispute the keeper has not answered. */
  disputedIds: z.array(z.string()),
  remindedAt: storedInstant.nullable(),
  /** Tells a device that is still waiting for its reply that the line is already counted. */
  lastLineId: z.string().nullable(),
  /** Rises with each change, since a reply and the sync can pass each other. */
  revision: z.int(),
  createdAt: storedInstant,
});
export type DebtPage = z.infer<typeof debtPageSchema>;

export interface PageRef {
  keeperId: string;
  pageId: string;
}

export const UNLINKED = { customerId: null, isLinked: false } as const;

export const customerSchema = debtPageSchema.pick({ name: true, quantity: true, isRemoved: true });
export type Customer = z.infer<typeof customerSchema>;

export function parseCustomerName(typed: string): Result<string> {
  const name = parseDisplayName(typed);
  return !name.ok && name.reason === 'name-empty' ? refuse('customer-unnamed') : name;
}

export function blankPage({ keeperId, pageId }: PageRef, now: Instant): DebtPage {
  return {
    id: pageId,
    keeperId,
    name: '',
    quantity: 0,
    isRemoved: false,
    ...UNLINKED,
    owedIqd: 0,
    charges: [],
    disputedIds: [],
    remindedAt: null,
    lastLineId: null,
    revision: 0,
    createdAt: now,
  };
}

export function withCustomer(page: DebtPage, customer: Customer): Result<DebtPage> {
  if (!customer.isRemoved) return succeed({ ...page, ...customer });
  if (page.owedIqd !== 0) return refuse('page-not-settled');
  return succeed({ ...page, ...customer, ...UNLINKED, quantity: 0 });
}

export function withLine(page: DebtPage, line: DebtLine): DebtPage {
  const others = page.disputedIds.filter((id) => id !== line.about?.id);
  return {
    ...page,
    owedIqd: page.owedIqd + line.amountIqd,
    charges: chargesAfter(page, line),
    disputedIds: line.kind === 'dispute' && line.about ? [...others, line.about.id] : others,
    lastLineId: line.id,
    isRemoved: false,
  };
}

export function isLinkedTo({ customerId, isLinked }: DebtPage, userId: string): boolean {
  return isLinked && customerId === userId;
}

/** The time of the oldest charge that is not yet paid. Null when nothing is owed. */
export function owingSince(page: DebtPage): Instant | null {
  if (page.owedIqd <= 0) return null;
  return withUnpaid(page).find(({ unpaidIqd }) => unpaidIqd > 0)?.at ?? page.createdAt;
}

/** Whoever has owed longest comes first. Those who owe nothing follow, the newest first. */
export function byLongestOwing(pages: DebtPage[]): DebtPage[] {
  return pages
    .map((page) => ({ page, since: owingSince(page) ?? Number.MAX_VALUE }))
    .sort((one, other) => one.since - other.since || other.page.createdAt - one.page.createdAt)
    .map(({ page }) => page);
}

export function checkReminder({ owedIqd, isLinked, remindedAt }: DebtPage, now: Instant): Result {
  if (!isLinked) return refuse('page-not-linked');
  if (owedIqd <= 0) return refuse('nothing-owed');
  const isRepeat = remindedAt !== null && baghdadDate(remindedAt) >= baghdadDate(now);
  return isRepeat ? refuse('already-reminded') : DONE;
}

export function checkDebtPayment({ owedIqd }: DebtPage, amountIqd: number): Result {
  if (owedIqd <= 0) return refuse('nothing-owed');
  return amountIqd > owedIqd ? refuse('more-than-owed', { amountIqd: owedIqd }) : DONE;
}
