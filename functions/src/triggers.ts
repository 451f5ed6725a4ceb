// The work that a write starts. A trigger runs at least once, and jobs.ts restarts any that died.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { paths } from '@domain/paths';
import { reactionRollUp, rollUpChoice, voteRollUp } from './chats/messageRollUps';
import type { DeploymentOf } from './deployment';
import { encodeTask } from './encoders';
import { tallyRollUp } from './engagement/totals';
import { isWaiting, runEncoding } from './media/encodings';
import { rollUp } from './platform/rollUp';

export function defineTriggers(deploymentOf: DeploymentOf): Record<string, unknown> {
  const { options, getServer } = deploymentOf('encode');
  return {
    encode: onDocumentWritten(
      // An event that finds every instance busy is delivered again.
      { ...options, retry: true, document: 'users/{userId}/encodings/{id}' },
      ({ data }) =>
        data && isWaiting(data.after) && runEncoding(getServer(), data.after.ref, encodeTask),
    ),
    // Votes too, since another function would not fit in the quota.
    rollUpReactions: onDocumentWritten(
      {
        ...deploymentOf('rollUpReactions').options,
        document: `${paths.message('{chatId}', '{messageId}')}/{collectionId}/{userId}`,
      },
      ({ data }) => {
        const kind =
          data?.after.ref.parent.id === voteRollUp.collectionId ? voteRollUp : reactionRollUp;
        return data && kind.isWaiting(data.after) && rollUpChoice(kind, data.after.ref);
      },
    ),
    rollUpTallies: onDocumentCreated(
      { ...deploymentOf('rollUpTallies').options, document: '{pieces}/{pieceId}/tallies/{id}' },
      ({ data }) => data && rollUp(tallyRollUp, data.ref),
    ),
  };
}
