// When an agent is open, by the clock in Baghdad.
import { z } from 'zod';
import { baghdadDate, DAY_MS, MINUTE_MS, startOfBaghdadDay, type Instant } from '../time';

const MINUTES_IN_DAY = DAY_MS / MINUTE_MS;
const minuteOfDay = z.int().min(0).max(MINUTES_IN_DAY);

export const hoursSchema = z.object({
  opensMinute: minuteOfDay,
  /** On the next day, if it is not after `opensMinute`. */
  closesMinute: minuteOfDay,
  /** Sunday is 0. */
  closedWeekdays: z.array(z.int().min(0).max(6)),
});
export type Hours = z.infer<typeof hoursSchema>;

export function isOpen(
  { opensMinute, closesMinute, closedWeekdays }: Hours,
  now: Instant,
): boolean {
  const openMinutes =
    (closesMinute - opensMinute + MINUTES_IN_DAY) % MINUTES_IN_DAY || MINUTES_IN_DAY;
  // Counted from opening time, the hours after midnight belong to the day before.
  const sinceOpening = now - opensMinute * MINUTE_MS;
  return (
    !closedWeekdays.includes(new Date(baghdadDate(sinceOpening)).getUTCDay()) &&
    sinceOpening - startOfBaghdadDay(sinceOpening) < openMinutes * MINUTE_MS
  );
}
