// All the Sorani strings.
import type { en } from '../en/strings';
import type { Translation } from '../translation';
import { account } from './account';
import { activity } from './activity';
import { agents } from './agents';
import { bills } from './bills';
import { calendar } from './calendar';
import { calls } from './calls';
import { cases } from './cases';
import { chats } from './chats';
import { common } from './common';
import { deletion } from './deletion';
import { eidiya } from './eidiya';
import { engagement } from './engagement';
import { gifts } from './gifts';
import { groups } from './groups';
import { media } from './media';
import { messages } from './messages';
import { moderation } from './moderation';
import { notices } from './notices';
import { notifications } from './notifications';
import { people } from './people';
import { pinReset } from './pinReset';
import { posts } from './posts';
import { privacy } from './privacy';
import { profiles } from './profiles';
import { reels } from './reels';
import { statuses } from './statuses';
import { wallet } from './wallet';
import { withdrawals } from './withdrawals';

export const ckb: Translation<typeof en> = {
  account,
  activity,
  agents,
  bills,
  calendar,
  calls,
  cases,
  chats,
  common,
  deletion,
  eidiya,
  engagement,
  gifts,
  groups,
  media,
  messages,
  moderation,
  notices,
  notifications,
  people,
  pinReset,
  posts,
  privacy,
  profiles,
  reels,
  statuses,
  wallet,
  withdrawals,
  refusals: {
    ...account.refusals,
    ...bills.refusals,
    ...calls.refusals,
    ...cases.refusals,
    ...chats.refusals,
    ...common.refusals,
    ...eidiya.refusals,
    ...engagement.refusals,
    ...groups.refusals,
    ...media.refusals,
    ...messages.refusals,
    ...people.refusals,
    ...posts.refusals,
    ...profiles.refusals,
    ...statuses.refusals,
    ...reels.refusals,
    ...wallet.refusals,
  },
};
