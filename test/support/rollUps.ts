// Does at once what the triggers would. A project of a test's own has none.
import { reactionRollUp, voteRollUp } from '@functions/chats/messageRollUps';
import { tallyRollUp } from '@functions/engagement/totals';
import { rollUpWaiting } from '@functions/platform/rollUp';

export const rollUpAll = ({ db }) =>
  Promise.all([reactionRollUp, tallyRollUp, voteRollUp].map((kind) => rollUpWaiting(db, kind)));
