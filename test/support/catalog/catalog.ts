// Every screen, sheet and dialog, by area and by whose phone it is on.
import { account } from './areas/account';
import { agents } from './areas/agents';
import { calls } from './areas/calls';
import { chatMoney } from './areas/chatMoney';
import { chats } from './areas/chats';
import { groups } from './areas/groups';
import { media } from './areas/media';
import { moderation } from './areas/moderation';
import { neighbourhood } from './areas/neighbourhood';
import { people } from './areas/people';
import { posts } from './areas/posts';
import { reels } from './areas/reels';
import { statuses } from './areas/statuses';
import { wallet } from './areas/wallet';

export const SCREEN_CATALOG = {
  chats,
  groups,
  media,
  people,
  statuses,
  posts,
  reels,
  wallet,
  chatMoney,
  calls,
  account,
  agents,
  moderation,
  neighbourhood,
};
