// What a creator is told of their audience and their earnings.
import { z } from 'zod';
import { ledgerEntrySchema } from '../wallet/ledger';
import { shownReelSchema } from './reel';

export const PERIOD_DAYS = { week: 7, month: 30 } as const;
export type Period = keyof typeof PERIOD_DAYS;

const dayFiguresSchema = z.object({
  /** Midnight in Baghdad. */
  startsAt: z.number(),
  views: z.int(),
  /** How many of that day's views have reached the end. */
  finishes: z.int(),
  /** Who began to follow that day, and still does. */
  followers: z.int(),
  giftsIqd: z.int(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

export const insightsSchema = z.object({
  /** Oldest first. */
  days: z.array(dayFiguresSchema),
  /** Every gift in the ledger, less what was reversed. */
  earningsIqd: z.int(),
  bestReels: z.array(shownReelSchema),
  latestGifts: z.array(ledgerEntrySchema),
});
export type Insights = z.infer<typeof insightsSchema>;

export const MEASURES = ['views', 'watchThrough', 'followers', 'giftsIqd'] as const;
export type Measure = (typeof MEASURES)[number];

/** Watch-through is a percentage. */
export function measureOf(days: DayFigures[], measure: Measure): number {
  const total = (name: keyof DayFigures): number => days.reduce((sum, day) => sum + day[name], 0);
  if (measure !== 'watchThrough') return total(measure);
  return Math.round((100 * total('finishes')) / (total('views') || 1));
}
