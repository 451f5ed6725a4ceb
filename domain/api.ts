// Every server action, and the callable that serves each.
import type { z } from 'zod';
import { accountContracts } from './account/contracts';
import { agentContracts } from './agents/contracts';
import { callContracts } from './calls/contracts';
import { chatContracts } from './chats/contracts';
import { debtContracts } from './debts/contracts';
import { engagementContracts } from './engagement/contracts';
import { groupContracts } from './groups/contracts';
import { mediaContracts } from './media/contracts';
import { moderationContracts } from './moderation/contracts';
import { peopleContracts } from './people/contracts';
import { postContracts } from './posts/contracts';
import { profileContracts } from './profiles/contracts';
import { reelContracts } from './reels/contracts';
import type { Result } from './result';
import { statusContracts } from './statuses/contracts';
import { sulfaContracts } from './sulfa/contracts';
import type { Instant } from './time';
import { walletContracts } from './wallet/contracts';

/** Doha, the nearest open region to Iraq. */
export const REGION = 'me-central1';

export const contracts = {
  ...accountContracts,
  ...agentContracts,
  ...callContracts,
  ...chatContracts,
  ...debtContracts,
  ...engagementContracts,
  ...groupContracts,
  ...mediaContracts,
  ...moderationContracts,
  ...peopleContracts,
  ...postContracts,
  ...profileContracts,
  ...statusContracts,
  ...reelContracts,
  ...sulfaContracts,
  ...walletContracts,
};

export type ActionName = keyof typeof contracts;
export type ActionInput<Name extends ActionName> = z.input<(typeof contracts)[Name]['input']>;
export type ParsedInput<Name extends ActionName> = z.output<(typeof contracts)[Name]['input']>;
export type ActionOutput<Name extends ActionName> = z.output<(typeof contracts)[Name]['output']>;

export const ACTION_NAMES = Object.keys(contracts) as ActionName[];

export interface ActionRequest {
  action: ActionName;
  input: unknown;
  build: number;
}

export interface ActionReply<Value = unknown> {
  result: Result<Value>;
  /** Lets the app correct its own clock. */
  serverNow: Instant;
}

export const CALLABLE_NAMES = ['requestCode', 'verifyCode', 'wallet', 'media', 'api'] as const;
export type CallableName = (typeof CALLABLE_NAMES)[number];

/** By an action's name, or the part before its dot. `api` serves the rest. */
const CALLABLES: Record<string, CallableName> = {
  requestCode: 'requestCode',
  verifyCode: 'verifyCode',
  agents: 'wallet',
  wallet: 'wallet',
  finishUpload: 'media',
  flattenStatus: 'media',
  media: 'media',
  publishReel: 'media',
  // A copy's key comes from the pepper, which `media` lacks.
  'media.attach': 'api',
};

export function callableOf(action: ActionName): CallableName {
  return CALLABLES[action] ?? CALLABLES[action.replace(/\..*/, '')] ?? 'api';
}
