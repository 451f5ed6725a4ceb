// The command that sums up a day.
import type { Command } from 'commander';
import { orderBy, sumBy } from 'es-toolkit';
import type { CsvCell } from '@domain/csv';
import { baghdadDate, type Instant } from '@domain/time';
import { shortReference } from '@domain/wallet/ledger';
import { MAX_AMOUNT_IQD } from '@domain/wallet/limits';
import { readDayReport, type DayReport } from '@functions/admin/dayReport';
import type { Pattern } from '@functions/admin/unusualPatterns';
import { nameOf, openAdminContext } from './adminContext';
import { CSV_OPTION, showTables, type Table } from './tables';
import { dayArgument, dinars, dinarsArgument } from './wording';

type AgentDay = DayReport['agents'][number];

const AGENT_HEAD = ['Agent', 'Shop', 'Governorate'];
const CASH_FIGURES = ['cashInIqd', 'cashOutIqd', 'reversedIqd'] as const;
const PATTERNS: Record<Pattern, string> = {
  manyPayers: 'paid by many members',
  manyPayees: 'paid many members',
  manyAgents: 'used several agents',
  passedThrough: 'passed on nearly all that came in',
  atDailyLimit: 'sent nearly the daily limit',
};

async function agentCells({ agentId, agent }: AgentDay): Promise<CsvCell[]> {
  return [await nameOf(agentId), agent?.name ?? null, agent?.governorate ?? null];
}

async function issuedTable({ issues }: DayReport, day: string): Promise<Table> {
  const rows = orderBy(issues, ['createdAt'], ['asc']).map(
    async ({ createdAt, refId, amountIqd, audit }) => [
      new Date(createdAt),
      shortReference(refId),
      audit?.action ?? 'NOT IN THE AUDIT',
      audit?.staffName ?? null,
      audit ? await nameOf(audit.details.userId) : null,
      audit?.details.voucher ?? null,
      amountIqd,
    ],
  );
  const netIqd = sumBy(issues, ({ amountIqd }) => amountIqd);
  return {
    title: `Money issued on ${day}`,
    head: ['Baghdad time', 'Reference', 'Kind', 'Operator', 'Member', 'Voucher', 'IQD'],
    rows: [...(await Promise.all(rows)), ['Total', null, null, null, null, null, netIqd]],
  };
}

async function cashTable({ agents }: DayReport, day: string): Promise<Table> {
  const busy = agents.filter((agent) => CASH_FIGURES.some((figure) => agent[figure] !== 0));
  const rows = orderBy(busy, [({ cashInIqd, cashOutIqd }) => cashInIqd + cashOutIqd], ['desc']).map(
    async (agent) => [...(await agentCells(agent)), ...CASH_FIGURES.map((figure) => agent[figure])],
  );
  const totals = CASH_FIGURES.map((figure) => sumBy(busy, (agent) => agent[figure]));
  return {
    title: `Cash by agent on ${day}`,
    head: [...AGENT_HEAD, 'Cash in', 'Cash out', 'Reversed into the float'],
    rows: [...(await Promise.all(rows)), ['Total', null, null, ...totals]],
  };
}

async function lowFloatTable({ agents }: DayReport, lowIqd: number): Promise<Table> {
  const low = agents.filter(({ agent, floatIqd }) => agent?.active && floatIqd < lowIqd);
  const rows = orderBy(low, ['floatIqd', 'agentId'], ['asc']).map(async (agent) => [
    ...(await agentCells(agent)),
    agent.floatIqd,
  ]);
  return {
    title: `Floats now under ${dinars(lowIqd)}`,
    head: [...AGENT_HEAD, 'Float'],
    rows: await Promise.all(rows),
  };
}

async function unusualTable({ unusual }: DayReport, day: string): Promise<Table> {
  const rows = orderBy(unusual, [({ inIqd, outIqd }) => inIqd + outIqd], ['desc']).map(
    async ({ userId, inIqd, outIqd, patterns }) => [
      await nameOf(userId),
      inIqd,
      outIqd,
      patterns.map((pattern) => PATTERNS[pattern]).join('; '),
    ],
  );
  return {
    title: `Unusual wallets on ${day}`,
    head: ['Member', 'In', 'Out', 'Why'],
    rows: await Promise.all(rows),
  };
}

export function addReportCommand(program: Command): void {
  program
    .command('report')
    .description('show a day’s issuing and cash, low floats, and unusual wallets')
    .argument('<day>', 'in Baghdad: 2027-03-21, today or yesterday', dayArgument)
    .option('--low-float <dinars>', 'what counts as low', dinarsArgument, MAX_AMOUNT_IQD)
    .addOption(CSV_OPTION)
    .action(async (startsAt: Instant, { lowFloat, csv }: { lowFloat: number; csv?: string }) => {
      const report = await readDayReport((await openAdminContext()).db, startsAt);
      const day = baghdadDate(startsAt);
      const tables = await Promise.all([
        issuedTable(report, day),
        cashTable(report, day),
        lowFloatTable(report, lowFloat),
        unusualTable(report, day),
      ]);
      await showTables(tables, csv);
    });
}
