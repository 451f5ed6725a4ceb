// Commands that stop a wallet, an account or all money, and start them again.
import type { Command } from 'commander';
import type { Result } from '@domain/result';
import type { AdminContext } from '@functions/admin/audit';
import {
  disable,
  enable,
  endSessions,
  forgetIdentity,
  setFrozen,
  setMoneyPaused,
} from '@functions/admin/remedies';
import { findMember, openAdminContext } from './adminContext';
import { orFail } from './wording';

interface Remedy {
  description: string;
  apply(admin: AdminContext, userId: string): Promise<Result>;
  /** Follows the member's name. */
  outcome: string;
}

const REMEDIES: Record<string, Remedy> = {
  freeze: {
    description: 'stop money entering or leaving a member’s wallet and float',
    apply: (admin, userId) => setFrozen(admin, userId, true),
    outcome: 'is frozen.',
  },
  unfreeze: {
    description: 'undo the operator’s freeze',
    apply: (admin, userId) => setFrozen(admin, userId, false),
    outcome: 'is not frozen by the operator. A freeze of their own takes their PIN.',
  },
  'end-sessions': {
    description: 'sign a member out on every device',
    apply: endSessions,
    outcome: 'is signed out everywhere, and can sign in again.',
  },
  disable: {
    description: 'freeze a member, sign them out, and refuse their sign-ins',
    apply: disable,
    outcome: 'is frozen and signed out, and cannot sign in.',
  },
  enable: {
    description: 'let a disabled member sign in again',
    apply: enable,
    outcome: 'can sign in. A freeze stays until `unfreeze`.',
  },
  'forget-identity': {
    description: 'free an identity card that was recorded by mistake',
    apply: forgetIdentity,
    outcome: 'has no identity card on record.',
  },
};

export function addRemedyCommands(program: Command): void {
  for (const [command, { description, apply, outcome }] of Object.entries(REMEDIES)) {
    program
      .command(`${command} <member>`)
      .description(description)
      .action(async (member: string) => {
        const { userId, name } = await findMember(member);
        orFail(await apply(await openAdminContext(), userId), {
          'account-deleted': 'That account has been purged.',
        });
        console.log(`${name} ${outcome}`);
      });
  }
  program
    .command('pause-money')
    .description('stop every member’s and agent’s payments')
    .action(async () => {
      await setMoneyPaused(await openAdminContext(), true);
      console.log('Money is paused. The operator’s own commands still work.');
    });
  program
    .command('resume-money')
    .description('end the pause')
    .action(async () => {
      await setMoneyPaused(await openAdminContext(), false);
      console.log('Money can move.');
    });
}
