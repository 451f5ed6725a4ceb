// Does at once what the triggers would. A project of a test's own has none.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { reactionRollUp, rollUpChoice, voteRollUp } from '@functions/chats/messageRollUps';
import { tallyRollUp } from '@functions/engagement/totals';
import { rollUpWaiting } from '@functions/platform/rollUp';
import { writeReaction } from './groups';

export const rollUpAll = ({ db }) =>
  Promise.all([reactionRollUp, tallyRollUp, voteRollUp].map((kind) => rollUpWaiting(db, kind)));

export async function reactWithTrigger(project, chatId, messageId) {
  const id = randomUUID();
  await writeReaction(chatId, messageId, { id }, '👍', project);
  await rollUpChoice(reactionRollUp, project.db.doc(paths.reaction(chatId, messageId, id)));
}
