// The command that lists one member's entries.
import type { Command } from 'commander';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CsvCell } from '@domain/csv';
import { paths } from '@domain/paths';
import { DAY_MS, type Instant } from '@domain/time';
import { floatSchema, shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import { walletSchema } from '@domain/wallet/wallet';
import { writeAudit } from '@functions/admin/audit';
import { readEntries } from '@functions/admin/readEntries';
import { commitOptimistically } from '@functions/platform/commit';
import { readAll } from '@functions/platform/documents';
import { findMember, nameOf, openAdminContext } from './adminContext';
import { CSV_OPTION, showTables, type Table } from './tables';
import { dayArgument, dinars } from './wording';

interface Options {
  from?: Instant;
  to?: Instant;
  csv?: string;
}

const HEAD = [
  'Baghdad time',
  'Reference',
  'Type',
  'Other party',
  'IQD',
  'Balance',
  'State',
  'Note',
];

function stateOf({ reversesRefId, reversedIqd, isReturned, returnRequest }: LedgerEntry): string {
  if (reversesRefId) return `reverses ${shortReference(reversesRefId)}`;
  if (reversedIqd) return `reversed: ${dinars(reversedIqd)}`;
  if (isReturned) return 'returned';
  return returnRequest ? `return ${returnRequest}` : '';
}

async function rowOf(entry: LedgerEntry): Promise<CsvCell[]> {
  return [
    new Date(entry.createdAt),
    shortReference(entry.refId),
    entry.type,
    entry.counterpartyId ? await nameOf(entry.counterpartyId) : 'the operator',
    entry.amountIqd,
    entry.balanceAfterIqd ?? null,
    stateOf(entry),
    entry.note,
  ];
}

function describeWallet(wallet: DocumentSnapshot, account: DocumentSnapshot): string {
  const { balanceIqd, heldIqd, freeze, isFrozenByOperator } = walletSchema.parse(wallet.data());
  return [
    `${dinars(balanceIqd)} now`,
    heldIqd > 0 && `${dinars(heldIqd)} of it held`,
    freeze && 'frozen by its owner',
    isFrozenByOperator && 'frozen by the operator',
    account.get('isDisabled') && 'disabled',
  ]
    .filter(Boolean)
    .join(', ');
}

async function showStatement(member: string, { from = 0, to, csv }: Options): Promise<void> {
  const admin = await openAdminContext();
  const { db } = admin;
  const period = { from, until: (to ?? admin.now()) + DAY_MS };
  if (period.from >= period.until) throw new Error('--from is after --to.');
  const { userId, name } = await findMember(member);
  await commitOptimistically(db, async (writes) =>
    writeAudit(admin, writes, 'statement', { userId }),
  );

  async function tableOf({ ref }: DocumentSnapshot, title: string): Promise<Table> {
    const entries = await readEntries(db, ref.path, period);
    return { title, head: HEAD, rows: await Promise.all(entries.map(rowOf)) };
  }
  const [wallet, float, account] = await readAll(
    db,
    paths.wallet(userId),
    paths.float(userId),
    paths.account(userId),
  );
  const tables = [await tableOf(wallet, `Wallet of ${name}: ${describeWallet(wallet, account)}`)];
  if (float.exists) {
    const { floatIqd } = floatSchema.parse(float.data());
    tables.push(await tableOf(float, `Float of ${name}: ${dinars(floatIqd)} now`));
  }
  await showTables(tables, csv);
}

export function addStatementCommand(program: Command): void {
  program
    .command('statement <member>')
    .description('list a member’s entries, with the running balance')
    .option('--from <day>', 'the first day, in Baghdad', dayArgument)
    .option('--to <day>', 'the last day', dayArgument)
    .addOption(CSV_OPTION)
    .action(showStatement);
}
