// Who may do what: a row for every callable action and for every kind of document.
//
// ACTIONS. Each of a cast tries the action on things that belong to `owner`:
//   friend     is the owner's contact both ways, and shares a chat with them
//   stranger   has nothing to do with the owner
//   blocked    is a friend whom the owner blocks once the inputs are made
//   suspended  is a friend who is suspended once the inputs are made
//   signedOut  sends a friend's input
//   wrongRole  is a stranger on the staff, who must get what a stranger gets. In a row with a
//              `role`, all the others hold that role and this one holds the other.
// A row is { input, given?, isEmpty?, role?, ...answers }. `given({ owner, friends })` runs once. What
// it returns joins those and `me` as the argument of `input`, which runs for each of the cast. An
// answer is 'ok', a refusal, or 'empty' for a reply that `isEmpty` finds nothing in. Unless the row
// says otherwise, signedOut gets 'signed-out', suspended gets 'suspended' and the rest get 'ok'. A
// row with an `owner` answer is tried by the owner too, last.
//
// DOCUMENTS. A row is [the arguments of its path, who may do what, valid data where clients may
// write, other documents that it needs]. `owner` and `peer` share a chat, `stranger` does not, and a
// `moderator` is a stranger unless the row says more. Where `owner` can write, the row must also say
// what they can do once `blocked` by the peer, and once `suspended`.
import * as account from './account';
import * as chats from './chats';
import * as media from './media';
import * as moderation from './moderation';
import * as money from './money';
import * as neighbourhood from './neighbourhood';
import * as platform from './platform';
import * as reels from './reels';
import * as social from './social';

const AREAS = [account, chats, media, moderation, money, neighbourhood, platform, reels, social];

export const ACTIONS = Object.assign({}, ...AREAS.map((area) => area.actions));
export const DOCUMENTS = Object.assign({}, ...AREAS.map((area) => area.documents));
