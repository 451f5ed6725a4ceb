// Checks the functions' settings before they are stored. A deployed mistake would stop every function.
import { readFile } from 'node:fs/promises';
import { Argument, type Command } from 'commander';
import { adaptersFromSettings } from '@functions/platform/settings';

// Windows' editors and shells start a file with a byte-order mark, which the decoder drops.
export async function readSettings(file: string): Promise<{ media?: unknown }> {
  const bytes = await readFile(file);
  const text = new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes);
  return JSON.parse(text) as object;
}

async function checkSettings(file: string): Promise<void> {
  const settings = await readSettings(file);
  const { issueIceServers: calls, mail, bucket: media, sms } = adaptersFromSettings(settings);
  for (const [section, service] of Object.entries({ calls, mail, media, sms })) {
    console.log(
      `${section}: ${service ? 'set' : 'not set, so members are told that it is unavailable'}`,
    );
  }
}

async function printSecret(name: string, file: string): Promise<void> {
  const settings = await readSettings(file);
  adaptersFromSettings(settings);
  console.log(JSON.stringify(name === 'ISTIKAN_SETTINGS' ? settings : { media: settings.media }));
}

export function addSettingsCommand(program: Command): void {
  program
    .command('check-settings <file>')
    .description("check the form of the functions' settings; needs no project")
    .action(checkSettings);
  program
    .command('print-secret')
    .addArgument(new Argument('<name>').choices(['ISTIKAN_SETTINGS', 'ISTIKAN_MEDIA_SETTINGS']))
    .argument('<file>')
    .description("print one secret's part of the settings; needs no project")
    .action(printSecret);
}
