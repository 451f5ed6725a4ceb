// Commands that move money against cash at the operator's office.
import { InvalidArgumentError, Option, type Command } from 'commander';
import { parseClaimReference } from '@domain/account/deletion';
import type { Result } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { askForApproval } from '@functions/admin/approvals';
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

function show(booked: Result<LedgerEntry>, whyNotAllowed: string): Promise<void> {
  return showBooked(orFail(booked, { ...BOOKING_MEANINGS, 'not-allowed': whyNotAllowed }));
}

async function fund(member: string, amountIqd: number, { voucher }: Voucher): Promise<void> {
  const admin = await openAdminContext();
  const { userId: agentId, name } = await findMember(member);
  const funding = { agentId, amountIqd, voucher };
  const funded = await fundFloat(admin, funding);
  if (funded.ok || funded.reason !== 'daily-limit') return show(funded, `${name} is not an agent.`);
  console.log('NOT booked: that is above what one operator may issue in a day.');
  process.exitCode = 1;
  return showWaiting(await askForApproval(admin, { kind: 'floatFunding', ...funding }));
}

async function redeem(member: string, amountIqd: number, { voucher }: Voucher): Promise<void> {
  const { userId: agentId, name } = await findMember(member);
  const change = { agentId, amountIqd, voucher };
  return show(
    await redeemFloat(await openAdminContext(), change, parseClaimReference(member)),
    `${name} has no float.`,
  );
}

async function payOut(member: string, { voucher }: Voucher): Promise<void> {
  const { userId, name } = await findMember(member);
  return show(
    await payOutBalance(await openAdminContext(), userId, voucher, parseClaimReference(member)),
    `${name} is neither banned for good nor being deleted.`,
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
