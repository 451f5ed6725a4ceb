// Every reason for saying no. The server returns the code and the app words it.
import { z } from 'zod';
import { ACCOUNT_REFUSALS } from './account/refusals';
import { openEnum } from './builds';
import { CALL_REFUSALS } from './calls/refusals';
import { CHAT_REFUSALS } from './chats/refusals';
import { DEBT_REFUSALS } from './debts/refusals';
import { ENGAGEMENT_REFUSALS } from './engagement/refusals';
import { GROUP_REFUSALS } from './groups/refusals';
import { MEDIA_REFUSALS } from './media/refusals';
import { MODERATION_REFUSALS } from './moderation/refusals';
import { PEOPLE_REFUSALS } from './people/refusals';
import { POST_REFUSALS } from './posts/refusals';
import { PROFILE_REFUSALS } from './profiles/refusals';
import { REEL_REFUSALS } from './reels/refusals';
import { STATUS_REFUSALS } from './statuses/refusals';
import { SULFA_REFUSALS } from './sulfa/refusals';
import { WALLET_REFUSALS } from './wallet/refusals';

const COMMON_REFUSALS = [
  'invalid-request',
  'not-allowed',
  'offline',
  'profile-required',
  'server-fault',
  'signed-out',
  'storage-full',
  'superseded',
  'suspended',
  'too-fast',
  'too-many-requests',
  'unexpected',
  'unknown-refusal',
  'unreachable',
  'unsupported',
  'update-required',
] as const;

export const knownRefusalSchema = z.enum([
  ...COMMON_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...CALL_REFUSALS,
  ...CHAT_REFUSALS,
  ...DEBT_REFUSALS,
  ...ENGAGEMENT_REFUSALS,
  ...GROUP_REFUSALS,
  ...MEDIA_REFUSALS,
  ...MODERATION_REFUSALS,
  ...PEOPLE_REFUSALS,
  ...POST_REFUSALS,
  ...PROFILE_REFUSALS,
  ...STATUS_REFUSALS,
  ...REEL_REFUSALS,
  ...SULFA_REFUSALS,
  ...WALLET_REFUSALS,
]);

export const refusalCodeSchema = openEnum(knownRefusalSchema, 'unknown-refusal');
export type RefusalCode = z.infer<typeof refusalCodeSchema>;
