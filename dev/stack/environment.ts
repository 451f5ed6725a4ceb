// The environment of the stack's processes. Left to their defaults, several would reach out to
// the internet or the local network.
import { BLOCK_SIZE, DEFAULT_FIRST_PORT, portsFrom, PROJECT_ID, type Ports } from '../ports';

const LOWEST_PORT = 1024;
// Tests take the block after this one.
const HIGHEST_FIRST_PORT = 65_535 - 2 * BLOCK_SIZE;

export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function portsFromEnvironment(): Ports {
  const firstPort = Number(process.env.ISTIKAN_PORT || DEFAULT_FIRST_PORT);
  if (!Number.isInteger(firstPort) || firstPort < LOWEST_PORT || firstPort > HIGHEST_FIRST_PORT) {
    throw new Error(
      `ISTIKAN_PORT must be a whole number from ${LOWEST_PORT} to ${HIGHEST_FIRST_PORT}.`,
    );
  }
  return portsFrom(firstPort);
}

/** For any process that uses the Admin SDK against this block's emulators. */
export function emulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    ISTIKAN_PORT: String(ports.app),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `127.0.0.1:${ports.metadata}`,
  };
}
