// The work done every five minutes. Each job is safe to run twice.
import { collections } from '@domain/paths';
import { sweepCalls } from './calls/recordCall';
import { reactionRollUp, voteRollUp } from './chats/messageRollUps';
import { sweepMessages } from './chats/sweepMessages';
import { finishBillingRuns } from './debts/billMonth';
import { purgeAccounts } from './deletion/purge';
import { finishRemovals } from './engagement/removePiece';
import { tallyRollUp } from './engagement/totals';
import { sweepClosedGroups } from './groups/closeGroup';
import { expireHolds } from './ledger/expireHolds';
import { watchReconcile } from './ledger/reconcileDaily';
import { sweepEncodings } from './media/encodings';
import { sweepUploads } from './media/release';
import { clearServedSuspensions } from './moderation/listSuspended';
import { sweepCases } from './moderation/sweepCases';
import { rollUpWaiting } from './platform/rollUp';
import { runEach } from './platform/runEach';
import type { Server } from './platform/server';
import { deleteExpired } from './platform/sweep';
import { finishRelisting } from './reels/relistReels';
import { sweepStatuses } from './statuses/removeStatus';
import { advanceSulfas } from './sulfa/rounds';

export const JOB_INTERVAL_MINUTES = 5;

const jobs: ((server: Server) => Promise<void>)[] = [
  (server) => deleteExpired(server, collections.codes),
  (server) => deleteExpired(server, collections.guestLists),
  ({ db }) => rollUpWaiting(db, reactionRollUp),
  ({ db }) => rollUpWaiting(db, tallyRollUp),
  ({ db }) => rollUpWaiting(db, voteRollUp),
  advanceSulfas,
  clearServedSuspensions,
  expireHolds,
  finishBillingRuns,
  finishRelisting,
  finishRemovals,
  purgeAccounts,
  sweepCalls,
  sweepCases,
  sweepClosedGroups,
  sweepEncodings,
  sweepMessages,
  sweepStatuses,
  sweepUploads,
  watchReconcile,
];

export function runJobs(server: Server): Promise<void> {
  return runEach(jobs, (job) => job(server));
}
