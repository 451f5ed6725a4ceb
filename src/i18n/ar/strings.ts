// All the Arabic strings.
import type { en } from '../en/strings';
import type { Translation } from '../translation';
import { account } from './account';
import { calendar } from './calendar';
import { chats } from './chats';
import { common } from './common';
import { media } from './media';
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
  media,
  notifications,
  people,
  reels,
  statuses,
  wallet,
  refusals: {
    ...account.refusals,
    ...chats.refusals,
    ...common.refusals,
    ...media.refusals,
    ...people.refusals,
    ...wallet.refusals,
  },
};
