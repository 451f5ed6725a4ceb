// Commands that move money against cash at the operator's office.
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import type { AdminContext } from '@functions/admin/audit';
import { fundFloat, payOutBalance, redeemFloat } from '@functions/admin/cash';
import { findMember, openAdminContext } from './adminContext';
import { dinars, dinarsArgument, orFail } from './wording';

const VOUCHER = new Option(
  '--voucher <number>',
  'the cash voucher or bank slip; each is booked once for a member',
)
  .makeOptionMandatory()
  .argParser((typed) => {
    if (isBlank(typed)) throw new InvalidArgumentError('It cannot be empty.');
    return typed;
  });

async function book(
  typed: string,
  whyNotAllowed: string,
  move: (admin: AdminContext, userId: string) => Promise<Result<LedgerEntry>>,
): Promise<void> {
  const admin = await openAdminContext();
  const { userId, name } = await findMember(typed);
  const startedAt = admin.now();
  const { amountIqd, createdAt, refId } = orFail(await move(admin, userId), {
    'not-allowed': `${name} ${whyNotAllowed}`,
    'key-reused': `That voucher was already used for ${name}, with other details.`,
    'insufficient-float': `The float of ${name} was too low. Use a new voucher to try again.`,
    'insufficient-balance': `The wallet of ${name} was empty.`,
  });
  // Whoever repeats a command must not hand the cash over again.
  const verdict =
    createdAt < startedAt ? `ALREADY booked at ${new Date(createdAt).toISOString()}` : 'Booked';
  const direction = amountIqd > 0 ? 'to' : 'from';
  console.log(
    `${verdict}: ${dinars(Math.abs(amountIqd))} ${direction} ${name}, reference ${shortReference(refId)}.`,
  );
}

export function addCashCommands(program: Command): void {
  const floatCommands = [
    ['fund-float', 'raise an agent’s float, for cash received', fundFloat, 'is not an agent.'],
    ['redeem-float', 'lower an agent’s float, for cash paid', redeemFloat, 'has no float.'],
  ] as const;
  for (const [name, description, change, whyNotAllowed] of floatCommands) {
    program
      .command(`${name} <member>`)
      .description(description)
      .argument('<amount>', 'in dinars', dinarsArgument)
      .addOption(VOUCHER)
      .action((member: string, amountIqd: number, { voucher }: { voucher: string }) =>
        book(member, whyNotAllowed, (admin, agentId) =>
          change(admin, { agentId, amountIqd, voucher }),
        ),
      );
  }
  program
    .command('pay-out <member>')
    .description('empty a banned or deleted member’s wallet, for cash paid')
    .addOption(VOUCHER)
    .action((member: string, { voucher }: { voucher: string }) =>
      book(member, 'is neither banned for good nor being deleted.', (admin, userId) =>
        payOutBalance(admin, userId, voucher),
      ),
    );
}
