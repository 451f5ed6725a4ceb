// The work done every five minutes. Each job is safe to run twice.
import { collections } from '@domain/paths';
import { sweepCalls } from './calls/recordCall';
import { countForgottenReactions } from './chats/countReactions';
import { sweepMessages } from './chats/sweepMessages';
import { rollUpForgottenTallies } from './engagement/totals';
import { sweepClosedGroups } from './groups/closeGroup';
import { expireHolds } from './ledger/expireHolds';
import { sweepUploads } from './media/release';
import type { Server } from './platform/server';
import { deleteExpired } from './platform/sweep';

export const JOB_INTERVAL_MINUTES = 5;

const jobs: ((server: Server) => Promise<void>)[] = [
  (server) => deleteExpired(server, collections.codes),
  (server) => deleteExpired(server, collections.rateLimits),
  countForgottenReactions,
  expireHolds,
  rollUpForgottenTallies,
  sweepCalls,
  sweepClosedGroups,
  sweepMessages,
  sweepUploads,
];

/** One failing job does not hold back the others. */
export async function runJobs(server: Server): Promise<void> {
  const outcomes = await Promise.allSettled(jobs.map((job) => job(server)));
  const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
  if (failures.length > 0) {
    const reasons = failures.map(({ reason }): unknown => reason);
    throw new AggregateError(reasons, 'Scheduled jobs failed');
  }
}
