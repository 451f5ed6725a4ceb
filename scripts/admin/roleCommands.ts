// Commands that appoint and retire agents and moderators.
import { InvalidArgumentError, Option, type Command } from 'commander';
import { cashPointSchema } from '@domain/agents/agent';
import { GOVERNORATE_IDS } from '@domain/agents/governorates';
import { foldTyped, tidyLine } from '@domain/text';
import {
  appointAgent,
  appointModerator,
  retireAgent,
  retireModerator,
} from '@functions/admin/roles';
import { findMember, openAdminContext } from './adminContext';
import { checked, orFail } from './wording';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const degreesArgument = (typed: string): number => Number(foldTyped(typed));

function hoursArgument(typed: string): object {
  const times = /^(\d\d?):([0-5]\d)\s*[-–]\s*(\d\d?):([0-5]\d)$/.exec(foldTyped(typed));
  if (!times) throw new InvalidArgumentError('Give them on the 24-hour clock, like 09:00-21:30.');
  const minuteAt = (group: number): number => 60 * Number(times[group]) + Number(times[group + 1]);
  return { opensMinute: minuteAt(1), closesMinute: minuteAt(3) };
}

async function changeRole(
  typed: string,
  change: typeof retireAgent,
  outcome: string,
): Promise<void> {
  const { userId, name } = await findMember(typed);
  orFail(await change(await openAdminContext(), userId), {
    'not-allowed': `${name} has the other role. A member has one role at a time.`,
    'person-not-found': `${name} has no profile.`,
  });
  console.log(`${name} ${outcome}`);
}

export function addRoleCommands(program: Command): void {
  program
    .command('appoint-agent <member>')
    .description('make a member an agent, or change an agent’s details')
    .requiredOption('--name <name>', 'the name on the shop', tidyLine)
    .addOption(new Option('--governorate <id>').choices(GOVERNORATE_IDS).makeOptionMandatory())
    .requiredOption('--address <address>', 'as members should read it', tidyLine)
    .requiredOption('--lat <degrees>', 'latitude', degreesArgument)
    .requiredOption('--lng <degrees>', 'longitude', degreesArgument)
    .requiredOption('--hours <from-to>', 'in Baghdad time, like 09:00-21:30', hoursArgument)
    .addOption(new Option('--closed <days...>', 'weekly days off').choices(WEEKDAYS))
    .action((member: string, options: { hours: object; closed?: string[] }) => {
      const closedWeekdays = options.closed?.map((day) => WEEKDAYS.indexOf(day)) ?? [];
      const details = checked(cashPointSchema, {
        ...options,
        hours: { ...options.hours, closedWeekdays },
      });
      return changeRole(
        member,
        (admin, userId) => appointAgent(admin, userId, details),
        'is an agent.',
      );
    });
  program
    .command('retire-agent <member>')
    .description('stop an agent from serving, and take them off the list')
    .action((member: string) =>
      changeRole(
        member,
        retireAgent,
        'is not an agent. Any float stays theirs until it is redeemed.',
      ),
    );
  program
    .command('appoint-moderator <member>')
    .description('make a member a moderator')
    .action((member: string) => changeRole(member, appointModerator, 'is a moderator.'));
  program
    .command('retire-moderator <member>')
    .description('make a moderator an ordinary member')
    .action((member: string) => changeRole(member, retireModerator, 'is not a moderator.'));
}
