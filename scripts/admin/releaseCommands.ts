// Commands for moving to a new release.
import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { BUILD } from '@domain/builds';
import { setMinimumBuild } from '@functions/admin/builds';
import { migrate } from '@functions/migrations/migrate';
import { openAdminContext } from './adminContext';

function parseBuild(typed: string): number {
  // A higher one would shut every member out.
  const build = z.int().min(1).max(BUILD).safeParse(Number(typed)).data;
  if (!build) throw new InvalidArgumentError(`Builds so far go from 1 to ${BUILD}.`);
  return build;
}

function parseUrl(typed: string): string {
  const url = z.url({ protocol: /^https$/ }).safeParse(typed).data;
  if (!url) throw new InvalidArgumentError('It must be an https address.');
  return url;
}

export function addReleaseCommands(program: Command): void {
  program
    .command('migrate')
    .description("bring the data up to this release's format; it resumes if it was cut off")
    .action(async () => {
      const { format, visited } = await migrate(await openAdminContext());
      for (const [step, count] of Object.entries(visited)) console.log(`${step}: ${count} visited`);
      console.log(`The data is at format ${format}.`);
    });

  program
    .command('set-minimum-build')
    .description('make older builds of the app ask for an update')
    .argument('<build>', `from 1 to ${BUILD}`, parseBuild)
    .option('--url <address>', 'where members get the update', parseUrl)
    .action(async (build: number, { url }: { url?: string }) => {
      await setMinimumBuild(await openAdminContext(), { build, updateUrl: url ?? null });
      console.log(`The minimum build is ${build}.`);
    });
}
