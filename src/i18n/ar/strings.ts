// All the Arabic strings.
import type { en } from '../en/strings';
import type { Translation } from '../translation';
import { account } from './account';
import { calendar } from './calendar';
import { chats } from './chats';
import { common } from './common';
import { groups } from './groups';
import { media } from './media';
import { messages } from './messages';
import { moderation } from './moderation';
import { notices } from './notices';
import { notifications } from './notifications';
import { people } from './people';
import { reels } from './reels';
import { statuses } from './statuses';
import { wallet } from './wallet';

export const ar: Translation<typeof en> = {
  account,
  calendar,
  chats,
  common,
  groups,
  media,
  messages,
  moderation,
  notices,
  notifications,
  people,
  reels,
  statuses,
  wallet,
  refusals: {
    ...account.refusals,
    ...chats.refusals,
    ...common.refusals,
    ...groups.refusals,
    ...media.refusals,
    ...messages.refusals,
    ...people.refusals,
    ...wallet.refusals,
  },
};
