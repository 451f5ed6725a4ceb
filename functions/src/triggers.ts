// The work that a write starts. A trigger runs at least once, and jobs.ts restarts any that died.
import {
  onDocumentCreated,
  onDocumentWritten,
  type DocumentOptions,
} from 'firebase-functions/v2/firestore';
import { paths } from '@domain/paths';
import { reactionRollUp } from './chats/messageRollUps';
import { encodeTask } from './encoders';
import { tallyRollUp } from './engagement/totals';
import { isWaiting, runEncoding } from './media/encodings';
import { rollUp } from './platform/rollUp';
import type { Server } from './platform/server';

/** Temporary files count as memory: each encoding may have a 100 MB file three times over. */
const FOR_FFMPEG = { memory: '2GiB', cpu: 4, concurrency: 2, timeoutSeconds: 540 } as const;

export function defineTriggers(
  getServer: () => Server,
  options: Omit<DocumentOptions, 'document'>,
): Record<string, unknown> {
  return {
    encode: onDocumentWritten(
      { ...options, ...FOR_FFMPEG, document: 'users/{userId}/encodings/{id}' },
      ({ data }) =>
        data && isWaiting(data.after) && runEncoding(getServer(), data.after.ref, encodeTask),
    ),
    rollUpReactions: onDocumentWritten(
      { ...options, document: paths.reaction('{chatId}', '{messageId}', '{userId}') },
      ({ data }) =>
        data && reactionRollUp.isWaiting(data.after) && rollUp(reactionRollUp, data.after.ref),
    ),
    rollUpTallies: onDocumentCreated(
      { ...options, document: '{pieces}/{pieceId}/tallies/{id}' },
      ({ data }) => data && rollUp(tallyRollUp, data.ref),
    ),
  };
}
