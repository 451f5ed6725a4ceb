// Commands that keep the library of sounds.
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Command } from 'commander';
import { z } from 'zod';
import { idSchema } from '@domain/ids';
import { MAX_REEL_S, MIN_REEL_S } from '@domain/reels/reel';
import { soundCreditSchema } from '@domain/reels/sound';
import { tidyLine } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { addSound, listSounds, withdrawSound } from '@functions/admin/sounds';
import { AS_MP4, probe } from '@functions/media/clean/ffmpeg';
import { createS3Bucket, s3SettingsSchema, type Bucket } from '@functions/platform/s3Bucket';
import { devAdapters } from '../../dev/server/devAdapters';
import { portsFromEnvironment } from '../../dev/stack/environment';
import { demand } from '../../dev/stack/prerequisites';
import { openAdminContext } from './adminContext';
import { readSettings } from './settingsCommand';
import { checked, orFail } from './wording';

interface AddOptions {
  title: string;
  artist: string;
  settings?: string;
  dev?: true;
}

async function openBucket({ dev, settings }: AddOptions): Promise<Bucket | null> {
  if (dev) return devAdapters(portsFromEnvironment()).bucket;
  if (!settings) throw new Error('Say where files are stored: --settings <file>.');
  const json = await readSettings(settings);
  return createS3Bucket(checked(z.object({ media: s3SettingsSchema }), json).media);
}

/** Resolves to its length in seconds. */
async function encodeSound(source: string, filePath: string): Promise<number> {
  demand(['ffmpeg']);
  await promisify(execFile)('ffmpeg', [
    ...['-nostdin', '-v', 'error', '-protocol_whitelist', 'file', '-i', path.resolve(source)],
    ...[
      '-map',
      '0:a:0',
      '-t',
      String(MAX_REEL_S),
      '-c:a',
      'aac',
      '-b:a',
      '96k',
      ...AS_MP4,
      filePath,
    ],
  ]).catch(({ stderr }: { stderr: string }) => {
    throw new Error(`No sound could be read from ${source}.\n${stderr.trim()}`);
  });
  const durationS = orFail(await probe(filePath)).durationMs / SECOND_MS;
  if (durationS < MIN_REEL_S) throw new Error(`A sound must last at least ${MIN_REEL_S} seconds.`);
  return durationS;
}

async function add(id: string, source: string, options: AddOptions): Promise<void> {
  const credit = checked(soundCreditSchema, { ...options, id });
  const admin = { ...(await openAdminContext()), bucket: await openBucket(options) };
  const folder = await mkdtemp(path.join(tmpdir(), 'istikan-'));
  try {
    const filePath = path.join(folder, 'sound.m4a');
    const durationS = await encodeSound(source, filePath);
    orFail(await addSound(admin, credit, { filePath, durationS }));
    console.log(`Added ${id}, ${Math.round(durationS)} s.`);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function addSoundCommands(program: Command): void {
  program
    .command('list-sounds')
    .description('show the library of sounds')
    .action(async () => {
      const sounds = await listSounds(await openAdminContext());
      if (sounds.length === 0) console.log('The library is empty. add-sound adds to it.');
      for (const { id, durationS, isOffered, title, artist } of sounds) {
        const state = isOffered ? 'offered' : 'withdrawn';
        console.log(
          [id.padEnd(20), `${durationS} s`.padStart(4), state.padEnd(9), title, artist].join('  '),
        );
      }
    });

  program
    .command('add-sound <id> <file>')
    .description(
      `add the first ${MAX_REEL_S} s of an audio file to the library, or replace a sound`,
    )
    .requiredOption('--title <title>', 'as members see it', tidyLine)
    .requiredOption('--artist <name>', 'who is credited', tidyLine)
    .option('--settings <file>', "the functions' settings, for their media section")
    .action((id: string, source: string, _options, command: Command) =>
      add(id, source, command.optsWithGlobals<AddOptions>()),
    );

  program
    .command('withdraw-sound <id>')
    .description('stop offering a sound; reels that have it keep it')
    .action(async (id: string) => {
      const isKnown = await withdrawSound(await openAdminContext(), checked(idSchema, id));
      if (!isKnown) throw new Error(`The library has no ${id}.`);
      console.log(`Withdrew ${id}.`);
    });
}
