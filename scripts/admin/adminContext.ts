// Which project a command runs against, and who is running it. There is no default project.
import { userInfo } from 'node:os';
import { Option, program, type Command } from 'commander';
import { memoize, once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { GoogleAuth } from 'google-auth-library';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { DEFAULT_TIERS } from '@domain/wallet/tiers';
import type { AdminContext } from '@functions/admin/audit';
import { findWalletOwner } from '@functions/admin/findWalletOwner';
import { readOne } from '@functions/platform/documents';
import { createServer, type Adapters } from '@functions/platform/server';
import { PROJECT_ID } from '../../dev/ports';
import { emulatorEnvironment, portsFromEnvironment } from '../../dev/stack/environment';
import { nameOfCredential } from './staffName';
import { orFail } from './wording';

// No command sends anything, verifies a PIN or obeys a tier, so none needs the functions' secret.
const NO_ADAPTERS: Adapters = {
  pepper: '',
  tiers: DEFAULT_TIERS,
  bucket: null,
  issueIceServers: null,
  mail: null,
  sms: null,
};

export function addTargetOptions(command: Command): void {
  command
    .option(
      '--project <id>',
      'a deployed Firebase project, with your application default credentials',
    )
    .addOption(new Option('--dev', 'the emulators of a running `npm run dev`').conflicts('project'))
    .option('--by <name>', 'on the emulators, who to name in the audit (default: your login name)');
}

async function pointAtEmulators(): Promise<void> {
  const ports = portsFromEnvironment();
  Object.assign(process.env, emulatorEnvironment(ports));
  await fetch(`http://127.0.0.1:${ports.firestore}`).catch(() => {
    throw new Error('The emulators are not running. Start `npm run dev` first.');
  });
}

async function staffNameOf(by: string | undefined): Promise<string> {
  // With this set, Firebase's library can reach only an emulator.
  if (process.env.FIRESTORE_EMULATOR_HOST) return by ?? userInfo().username;
  const scopes = 'https://www.googleapis.com/auth/userinfo.email';
  const name = await nameOfCredential(new GoogleAuth({ scopes }));
  if (by) console.warn(`--by is for the emulators. The audit will name ${name}.`);
  return name;
}

export const openAdminContext = once(async (): Promise<AdminContext> => {
  const { project, dev, by } = program.opts<{ project?: string; dev?: true; by?: string }>();
  if (!project && !dev) throw new Error('Say where to run it: --project <id> or --dev.');
  if (dev) await pointAtEmulators();
  const server = createServer(NO_ADAPTERS, initializeApp({ projectId: project ?? PROJECT_ID }));
  return { ...server, staffName: await staffNameOf(by) };
});

/** Their username, or their id once they have been purged. */
export const nameOf = memoize(async (userId: string): Promise<string> => {
  const profile = await readOne(
    (await openAdminContext()).db,
    paths.profile(userId),
    profileSchema,
  );
  return profile ? `@${profile.username}` : userId;
});

export async function findMember(typed: string): Promise<{ userId: string; name: string }> {
  const admin = await openAdminContext();
  const userId = orFail(await findWalletOwner(admin, typed), {
    'person-not-found': `No member is known as ${typed}.`,
  });
  return { userId, name: await nameOf(userId) };
}
