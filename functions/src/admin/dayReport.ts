// What happened to the money on one Baghdad day.
import { sumBy } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { agentSchema, type Agent } from '@domain/agents/agent';
import { collections, paths } from '@domain/paths';
import { DAY_MS, storedInstant, type Instant } from '@domain/time';
import { floatSchema, type EntryType } from '@domain/wallet/ledger';
import { changedSince } from '../ledger/ledgerAccounts';
import { readOne } from '../platform/documents';
import { drain } from '../platform/sweep';
import { readEntries, type Period } from './readEntries';
import { unusualPatterns, type Pattern } from './unusualPatterns';

const issueSchema = z.object({
  refId: z.string(),
  amountIqd: z.int(),
  createdAt: storedInstant,
  /** Missing only if someone went round the commands. */
  audit: z
    .object({
      action: z.string(),
      staffName: z.string(),
      details: z.object({ userId: z.string(), voucher: z.string().optional() }),
    })
    .optional(),
});

interface AgentDay {
  agentId: string;
  /** Null once they have been purged. */
  agent: Agent | null;
  cashInIqd: number;
  cashOutIqd: number;
  /** What reversals added to the float. */
  reversedIqd: number;
  /** As it is now. */
  floatIqd: number;
}

interface UnusualWallet {
  userId: string;
  inIqd: number;
  outIqd: number;
  patterns: Pattern[];
}

export interface DayReport {
  /** Each time that money was issued or taken out. */
  issues: z.infer<typeof issueSchema>[];
  agents: AgentDay[];
  unusual: UnusualWallet[];
}

async function readIssues(db: Firestore, { from, until }: Period): Promise<DayReport['issues']> {
  const issues: DayReport['issues'] = [];
  const issuance = db
    .collection(collections.issuance)
    .where('createdAt', '>=', new Date(from))
    .where('createdAt', '<', new Date(until));
  await drain(issuance, async (issue) => {
    const refId = issue.id;
    const audited = db.collection(collections.audit).where('details.refId', '==', refId);
    const audit = (await audited.get()).docs[0]?.data();
    issues.push(issueSchema.parse({ ...issue.data(), refId, audit }));
  });
  return issues;
}

async function readAgentDay(float: QueryDocumentSnapshot, period: Period): Promise<AgentDay> {
  const { firestore: db, path } = float.ref;
  const [agent, entries] = await Promise.all([
    readOne(db, paths.agent(float.id), agentSchema),
    readEntries(db, path, period),
  ]);
  const totalOf = (wanted: EntryType): number =>
    Math.abs(sumBy(entries, ({ type, amountIqd }) => (type === wanted ? amountIqd : 0)));
  return {
    agentId: float.id,
    agent,
    cashInIqd: totalOf('topup'),
    cashOutIqd: totalOf('withdrawal'),
    reversedIqd: totalOf('reversalIn') - totalOf('reversalOut'),
    floatIqd: floatSchema.parse(float.data()).floatIqd,
  };
}

/** It reads every wallet that has moved since the day began, so an old day costs more. */
export async function readDayReport(db: Firestore, startsAt: Instant): Promise<DayReport> {
  const period = { from: startsAt, until: startsAt + DAY_MS };
  const report: DayReport = { issues: await readIssues(db, period), agents: [], unusual: [] };
  await drain(db.collection(collections.floats), async (float) => {
    report.agents.push(await readAgentDay(float, period));
  });
  // One that moves meanwhile is met twice.
  const seenIds = new Set<string>();
  await drain(changedSince(db, 'wallet', startsAt), async ({ id: userId, ref }) => {
    if (seenIds.has(userId)) return;
    seenIds.add(userId);
    const entries = await readEntries(db, ref.path, period);
    const patterns = unusualPatterns(entries);
    if (patterns.length === 0) return;
    const inIqd = sumBy(entries, ({ amountIqd }) => Math.max(amountIqd, 0));
    const outIqd = sumBy(entries, ({ amountIqd }) => Math.max(-amountIqd, 0));
    report.unusual.push({ userId, inIqd, outIqd, patterns });
  });
  return report;
}
