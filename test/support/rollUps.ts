// Does at once what the triggers would. A project of a test's own has none.
import { reactionRollUp } from '@functions/chats/reactionRollUp';
import { tallyRollUp } from '@functions/engagement/totals';
import { rollUpWaiting } from '@functions/platform/rollUp';

export const rollUpAll = ({ db }) =>
  Promise.all([reactionRollUp, tallyRollUp].map((kind) => rollUpWaiting(db, kind)));
