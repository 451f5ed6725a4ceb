// What a viewer cares for, learnt from what they do and forgotten with time.
import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { DAY_MS } from '../time';

const HALF_LIFE_MS = 14 * DAY_MS;
const MAX_SUBJECTS = 100;
/** The weight at which a match is three quarters of the way from indifferent to certain. */
const STRONG_WEIGHT = 3;
// A cap lets a change of heart show within a few dozen reels.
const MAX_WEIGHT = 3 * STRONG_WEIGHT;

const SIGNAL_WEIGHTS = {
  dismissed: -3,
  skipped: -0.5,
  watched: 0,
  finished: 1,
  liked: 1.5,
  commented: 2,
  gifted: 3,
};
export type Signal = keyof typeof SIGNAL_WEIGHTS;

/** A weight by subject: above zero for what they like, below for what they skip. */
export type Interests = Record<string, number>;

export function faded(interests: Interests, elapsedMs: number): Interests {
  return mapValues(interests, (weight) => weight * 0.5 ** (Math.max(elapsedMs, 0) / HALF_LIFE_MS));
}

export function taught(interests: Interests, subjects: string[], signal: Signal): Interests {
  const changed = subjects.map((subject): [string, number] => [
    subject,
    clamp((interests[subject] ?? 0) + SIGNAL_WEIGHTS[signal], -MAX_WEIGHT, MAX_WEIGHT),
  ]);
  const strongestFirst = Object.entries({ ...interests, ...Object.fromEntries(changed) }).sort(
    ([, one], [, other]) => Math.abs(other) - Math.abs(one),
  );
  return Object.fromEntries(strongestFirst.slice(0, MAX_SUBJECTS));
}

/** From 0 to 1, and a half for the unknown. The strongest feeling decides, so more tags win nothing. */
export function interestMatch(interests: Interests, subjects: string[]): number {
  const weights = subjects.map((subject) => interests[subject] ?? 0);
  return (1 + Math.tanh((maxBy(weights, Math.abs) ?? 0) / STRONG_WEIGHT)) / 2;
}

export function favourites(interests: Interests, count: number): string[] {
  return Object.entries(interests)
    .filter(([, weight]) => weight > 0)
    .sort(([, one], [, other]) => other - one)
    .slice(0, count)
    .map(([subject]) => subject);
}
