// A member's birth date, which decides whether they may join and how they are protected.
import { z } from 'zod';
import { DONE, refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { baghdadDate, type Instant } from '../time';

export const MIN_AGE_YEARS = 13;
const ADULT_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const MAX_TYPED_LENGTH = 32;

/** Takes year-month-day in any digits, padded or not, and returns `YYYY-MM-DD`. */
export function parseBirthDate(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('birth-date-invalid');
  const date = foldTyped(typed)
    .split('-')
    .map((part) => part.trim().padStart(2, '0'))
    .join('-');
  return z.regexes.date.test(date) ? succeed(date) : refuse('birth-date-invalid');
}

function ageYears(birthDate: string, now: Instant): number {
  const today = baghdadDate(now);
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hadBirthday ? 0 : 1);
}

export function checkAge(birthDate: string, now: Instant): Result {
  const age = ageYears(birthDate, now);
  if (age < 0 || age > MAX_AGE_YEARS) return refuse('birth-date-invalid');
  return age < MIN_AGE_YEARS ? refuse('too-young') : DONE;
}

export function isMinor(birthDate: string, now: Instant): boolean {
  return ageYears(birthDate, now) < ADULT_AGE_YEARS;
}
