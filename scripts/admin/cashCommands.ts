// Commands that move money against cash at the operator's office.
import { InvalidArgumentError, Option, type Command } from 'commander';
import { parseClaimReference } from '@domain/account/deletion';
import type { Result } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { askForApproval } from '@functions/admin/approvals';
import type { AdminContext } from '@functions/admin/audit';
import { fundFloat, payOutBalance, redeemFloat } from '@functions/admin/cash';
import { findMember, openAdminContext } from './adminContext';
import { showWaiting } from './approvalCommands';
import { BOOKING_MEANINGS, showBooked } from './showBooked';
import { dinarsArgument, orFail } from './wording';

const VOUCHER = new Option('--voucher <number>', 'the cash voucher or bank slip; each works once')
  .makeOptionMandatory()
  .argParser((typed) => {
    if (!/[\p{L}\p{Nd}]/u.test(typed))
      throw new InvalidArgumentError('It needs a letter or a digit.');
    return typed;
  });

interface Voucher {
  voucher: string;
}

async function book(
  member: string,
  whyNotAllowed: string,
  move: (admin: AdminContext, userId: string) => Promise<Result<LedgerEntry>>,
): Promise<void> {
  const admin = await openAdminContext();
  const { userId, name } = await findMember(member);
  const startedAt = admin.now();
  const entry = orFail(await move(admin, userId), {
    ...BOOKING_MEANINGS,
    'daily-limit': 'NOT booked yet: that is above what one operator may issue in a day.',
    'not-allowed': `${name} ${whyNotAllowed}`,
  });
  await showBooked(entry, startedAt);
}

function fund(member: string, amountIqd: number, { voucher }: Voucher): Promise<void> {
  return book(member, 'is not an agent.', async (admin, agentId) => {
    const funding = { agentId, amountIqd, voucher };
    const funded = await fundFloat(admin, funding);
    if (!funded.ok && funded.reason === 'daily-limit') {
      await showWaiting(await askForApproval(admin, { kind: 'floatFunding', ...funding }));
    }
    return funded;
  });
}

function redeem(member: string, amountIqd: number, { voucher }: Voucher): Promise<void> {
  return book(member, 'has no float.', (admin, agentId) =>
    redeemFloat(admin, { agentId, amountIqd, voucher }, parseClaimReference(member)),
  );
}

function payOut(member: string, { voucher }: Voucher): Promise<void> {
  return book(member, 'is neither banned for good nor being deleted.', (admin, userId) =>
    payOutBalance(admin, userId, voucher, parseClaimReference(member)),
  );
}

export function addCashCommands(program: Command): void {
  const floatCommands = [
    ['fund-float', 'raise an agent’s float, for cash received', fund],
    ['redeem-float', 'lower an agent’s float, for cash paid', redeem],
  ] as const;
  for (const [name, description, action] of floatCommands) {
    program
      .command(`${name} <member>`)
      .description(description)
      .argument('<amount>', 'in dinars', dinarsArgument)
      .addOption(VOUCHER)
      .action(action);
  }
  program
    .command('pay-out <member>')
    .description('empty a banned or deleted member’s wallet, for cash paid')
    .addOption(VOUCHER)
    .action(payOut);
}
