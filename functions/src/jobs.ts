// The work done every five minutes. Each job is safe to run twice.
import { collections } from '@domain/paths';
import { sweepCalls } from './calls/recordCall';
import { countForgottenReactions } from './chats/countReactions';
import { sweepMessages } from './chats/sweepMessages';
import { purgeAccounts } from './deletion/purge';
import { finishRemovals } from './engagement/removePiece';
import { rollUpForgottenTallies } from './engagement/totals';
import { sweepClosedGroups } from './groups/closeGroup';
import { expireHolds } from './ledger/expireHolds';
import { sweepUploads } from './media/release';
import { clearServedSuspensions } from './moderation/listSuspended';
import { sweepCases } from './moderation/sweepCases';
import { runEach } from './platform/runEach';
import type { Server } from './platform/server';
import { deleteExpired } from './platform/sweep';
import { sweepStatuses } from './statuses/removeStatus';

export const JOB_INTERVAL_MINUTES = 5;

const jobs: ((server: Server) => Promise<void>)[] = [
  (server) => deleteExpired(server, collections.codes),
  (server) => deleteExpired(server, collections.guestLists),
  clearServedSuspensions,
  countForgottenReactions,
  expireHolds,
  finishRemovals,
  purgeAccounts,
  rollUpForgottenTallies,
  sweepCalls,
  sweepCases,
  sweepClosedGroups,
  sweepMessages,
  sweepStatuses,
  sweepUploads,
];

export function runJobs(server: Server): Promise<void> {
  return runEach(jobs, (job) => job(server));
}
