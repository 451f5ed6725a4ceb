// What a purge removes, area by area and in this order. purge.ts adds what is common to them all.
import { purgeCalls } from '../calls/purgeCalls';
import { purgeChatMoney } from '../chatMoney/takeDown';
import { purgeDebts } from '../debts/purgeDebts';
import { purgeEngagement } from '../engagement/clearEngagement';
import { finishRemovals } from '../engagement/removePiece';
import type { Server } from '../platform/server';
import { purgePosts } from '../posts/removePost';
import { purgeReels } from '../reels/removeReel';
import { purgeStatuses } from '../statuses/removeStatus';
import { purgeSulfas } from '../sulfa/endSulfa';
import { purgeAudit } from './purgeAudit';
import { purgeMemberships, purgeMessages, purgeReactions, purgeVotes } from './purgeChats';
import { purgeHolds, purgeNotes } from './purgeLedger';

/** It may be cut off at any point, and then runs again from its start. */
export type PurgeStep = (server: Server, userId: string) => Promise<unknown>;

export const PURGE_STEPS: Record<string, PurgeStep> = {
  debts: purgeDebts,
  sulfas: purgeSulfas,
  chatMoney: purgeChatMoney,
  holds: purgeHolds,
  notes: purgeNotes,
  audit: purgeAudit,
  calls: purgeCalls,
  engagement: purgeEngagement,
  reels: purgeReels,
  reactions: purgeReactions,
  votes: purgeVotes,
  posts: purgePosts,
  removals: finishRemovals,
  statuses: purgeStatuses,
  // Before the messages, which include the notices that leaving writes.
  memberships: purgeMemberships,
  messages: purgeMessages,
};
