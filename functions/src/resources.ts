// What each function may use. At their most, all fit in a new project's quota of 20 vCPU, so that
// none can starve another.
import type { GlobalOptions } from 'firebase-functions/options';

const SMALL = { memory: '512MiB', cpu: 1, maxInstances: 1 } as const;

export const RESOURCES = {
  requestCode: SMALL,
  verifyCode: SMALL,
  api: { ...SMALL, maxInstances: 3 },
  wallet: { ...SMALL, maxInstances: 3 },
  // It cleans photos and voice messages itself.
  media: { memory: '2GiB', cpu: 2, concurrency: 16, maxInstances: 2 },
  // Temporary files count as memory: each encoding may have a 100 MB file three times over.
  encode: { memory: '2GiB', cpu: 4, concurrency: 2, maxInstances: 1, timeoutSeconds: 540 },
  rollUpReactions: SMALL,
  rollUpTallies: SMALL,
  sweep: { ...SMALL, timeoutSeconds: 280 },
  reconcile: { ...SMALL, timeoutSeconds: 1800 },
} satisfies Record<string, GlobalOptions>;

export type FunctionName = keyof typeof RESOURCES;
