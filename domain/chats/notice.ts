// What the server writes into a chat when the chat itself changes. Its sender is who acted.
import { z } from 'zod';
import { timerSchema } from './timer';

export const MAX_NAMED_IN_NOTICE = 3;

const kind = z.literal('notice');

export const noticeSchema = z.discriminatedUnion('event', [
  z.object({
    kind,
    event: z.enum([
      'descriptionChanged',
      'everyoneWrites',
      'joined',
      'left',
      'linkReset',
      'onlyAdminsWrite',
      'photoChanged',
      'pinned',
      'tookOver',
      'unpinned',
    ]),
  }),
  z.object({ kind, event: z.enum(['created', 'renamed']), title: z.string() }),
  z.object({
    kind,
    event: z.enum(['added', 'demoted', 'promoted', 'removed']),
    /** The first few of `count` people. */
    userIds: z.array(z.string()),
    count: z.int(),
  }),
  z.object({ kind, event: z.literal('timerSet'), timerSeconds: timerSchema.nullable() }),
]);
export type ChatNotice = z.infer<typeof noticeSchema>;
