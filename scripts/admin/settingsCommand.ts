// Checks the functions' settings before they are stored. A deployed mistake would stop every function.
import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { adaptersFromSettings } from '@functions/platform/settings';

async function checkSettings(file: string): Promise<void> {
  const settings: unknown = JSON.parse(await readFile(file, 'utf8'));
  const { issueIceServers: calls, mail, bucket: media, sms } = adaptersFromSettings(settings);
  for (const [section, service] of Object.entries({ calls, mail, media, sms })) {
    console.log(
      `${section}: ${service ? 'set' : 'not set, so members are told that it is unavailable'}`,
    );
  }
}

export function addSettingsCommand(program: Command): void {
  program
    .command('check-settings <file>')
    .description("check the form of the functions' settings; needs no project")
    .action(checkSettings);
}
