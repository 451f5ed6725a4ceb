// Commands that take two operators: one asks, and another approves.
import { InvalidArgumentError, type Command } from 'commander';
import type { Result } from '@domain/result';
import { foldTyped, tidyLine } from '@domain/text';
import { baghdadDateAndTime } from '@domain/time';
import { shortReference } from '@domain/wallet/ledger';
import {
  APPROVAL_ID_LENGTH,
  askForApproval,
  listApprovals,
  type Approval,
  type Proposal,
} from '@functions/admin/approvals';
import { approve, reject } from '@functions/admin/approve';
import { findReversal, proposeReversal } from '@functions/admin/reversals';
import { nameOf, openAdminContext } from './adminContext';
import { BOOKING_MEANINGS, showBooked } from './showBooked';
import { dinars, dinarsArgument, orFail } from './wording';

const TOO_LITTLE = 'Less than that is free to take back. See `statement`, and give `--amount`.';
const MEANINGS = {
  'already-returned': 'That has already been returned or reversed.',
  'amount-above-maximum': 'That is more than was moved.',
  'insufficient-balance': TOO_LITTLE,
  'insufficient-float': TOO_LITTLE,
  'invalid-request': 'No single movement has that reference.',
  'not-allowed': 'A reversal cannot be reversed, and a retired agent cannot be funded.',
  superseded: 'No request with that id is waiting. It may have been answered, or have expired.',
  yourself: 'You asked for this, so another operator must approve it.',
};

function idArgument(typed: string): string {
  const id = foldTyped(typed).toLowerCase();
  if (id.length === APPROVAL_ID_LENGTH && /^[\da-f]+$/.test(id)) return id;
  throw new InvalidArgumentError('Copy it from `list-approvals`.');
}

/** As on a receipt, or whole, with or without its hyphens. */
function referenceArgument(typed: string): string {
  const digits = foldTyped(typed).toLowerCase().replace(/[\s-]/g, '');
  const groups = /^[\da-f]+$/.test(digits) && /^(.{8})(.{4})(?:(.{4})(.{4})(.{12}))?$/.exec(digits);
  if (!groups) throw new InvalidArgumentError('A reference looks like 3FA85F64-5717.');
  return groups.slice(1).filter(Boolean).join('-');
}

async function describe(proposal: Proposal): Promise<string> {
  const amount = dinars(proposal.amountIqd);
  switch (proposal.kind) {
    case 'floatFunding':
      return `issue ${amount} to ${await nameOf(proposal.agentId)}, on voucher ${tidyLine(proposal.voucher)}`;
    case 'issuingCeiling':
      return `let one operator issue ${amount} a day`;
    case 'reversal': {
      const { entry } = orFail(await findReversal(await openAdminContext(), proposal));
      const parties = [
        await nameOf(entry.walletUserId),
        entry.counterpartyId ? await nameOf(entry.counterpartyId) : 'the operator',
      ];
      const [from, to] = entry.amountIqd > 0 ? parties : parties.reverse();
      const original = `${shortReference(entry.refId)} (${entry.type}, ${baghdadDateAndTime(entry.createdAt)})`;
      return `reverse ${original}, moving ${amount} from ${from} to ${to}`;
    }
  }
}

async function showApproval({ id, askedBy, proposal }: Approval): Promise<void> {
  console.log(`${id}: ${askedBy} asks to ${await describe(proposal)}.`);
}

export async function showWaiting(asked: Result<Approval>): Promise<void> {
  const approval = orFail(asked, MEANINGS);
  await showApproval(approval);
  console.log(`Nothing changes until another operator runs \`approve ${approval.id}\`.`);
}

async function approveAndShow(id: string): Promise<void> {
  const admin = await openAdminContext();
  const startedAt = admin.now();
  const approved = await approve(admin, id);
  const entry = orFail(approved, { ...BOOKING_MEANINGS, ...MEANINGS });
  if (entry) await showBooked(entry, startedAt);
  else console.log('Approved.');
}

export function addApprovalCommands(program: Command): void {
  program
    .command('reverse')
    .description('ask to undo a movement, with new entries on both sides')
    .argument('<reference>', 'as on its receipt', referenceArgument)
    .option('--amount <dinars>', 'only this much, when the rest has been spent', dinarsArgument)
    .action(async (refId: string, { amount: amountIqd }: { amount?: number }) =>
      showWaiting(await proposeReversal(await openAdminContext(), { refId, amountIqd })),
    );
  program
    .command('set-issuing-ceiling')
    .description('ask to change what one operator may issue in a day')
    .argument('<amount>', 'in dinars', dinarsArgument)
    .action(async (amountIqd: number) =>
      showWaiting(
        await askForApproval(await openAdminContext(), { kind: 'issuingCeiling', amountIqd }),
      ),
    );
  program
    .command('list-approvals')
    .description('show what waits for a second operator')
    .action(async () => {
      const waiting = await listApprovals(await openAdminContext());
      for (const approval of waiting) await showApproval(approval);
      if (waiting.length === 0) console.log('Nothing is waiting.');
    });
  program
    .command('approve')
    .description('carry out what another operator asked for')
    .argument('<id>', 'from list-approvals', idArgument)
    .action(approveAndShow);
  program
    .command('reject')
    .description('drop a request, whether your own or another’s')
    .argument('<id>', 'from list-approvals', idArgument)
    .action(async (id: string) => {
      orFail(await reject(await openAdminContext(), id), MEANINGS);
      console.log('Rejected.');
    });
}
