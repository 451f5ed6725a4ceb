// A poll in a group. A vote is its voter's own document, and the server rolls votes up into totals
// on the message. firestore.rules holds the same limits.
import { z } from 'zod';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyLine } from '../text';

export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 10;
const MAX_QUESTION_CHARACTERS = 200;
const MAX_OPTION_CHARACTERS = 60;

export const pollSchema = z.object({
  kind: z.literal('poll'),
  question: z.string(),
  options: z.array(z.string()),
  allowsSeveral: z.boolean(),
});
export type Poll = z.infer<typeof pollSchema>;

export const voteSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  userId: z.string(),
  /** Positions in the poll's options. Empty once taken back. */
  positions: z.array(z.int()),
  /** What the totals hold for this member. Only the server writes it. */
  counted: z.array(z.int()).default([]),
});
export type Vote = z.infer<typeof voteSchema>;

/** Blank options are left out. */
export function parsePoll(typed: Omit<Poll, 'kind'>): Result<Poll> {
  const question = tidyLine(typed.question);
  const options = typed.options.map(tidyLine).filter((option) => !isBlank(option));
  if (isBlank(question)) return refuse('question-empty');
  if (isLongerThan(question, MAX_QUESTION_CHARACTERS)) return refuse('question-too-long');
  if (options.length < MIN_OPTIONS) return refuse('options-too-few');
  if (options.some((option) => isLongerThan(option, MAX_OPTION_CHARACTERS)))
    return refuse('option-too-long');
  if (new Set(options).size < options.length) return refuse('options-repeated');
  return succeed({ kind: 'poll', question, options, allowsSeveral: typed.allowsSeveral });
}

/** The total of each option, once these votes have replaced what was counted of them. */
export function withVotes(
  { options }: Poll,
  totals: number[] | undefined,
  votes: Pick<Vote, 'positions' | 'counted'>[],
): number[] {
  return options.map((_, position) => {
    const gained = votes.filter(({ positions }) => positions.includes(position)).length;
    const lost = votes.filter(({ counted }) => counted.includes(position)).length;
    return Math.max(0, (totals?.[position] ?? 0) + gained - lost);
  });
}
