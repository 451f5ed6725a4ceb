// The gift catalog, and the message that the server writes when one is given in a chat.
import { z } from 'zod';
import { pieceSchema } from '../engagement/piece';
import { idSchema } from '../ids';
import { languageSchema } from '../language';
import { MAX_AMOUNT_IQD, MIN_AMOUNT_IQD } from './limits';

/** The pictures that the app can draw. It draws the box for a key newer than itself. */
export const GIFT_ICON_KEYS = [
  'tea',
  'dates',
  'rose',
  'kleicha',
  'dallah',
  'lantern',
  'palm',
  'oud',
  'box',
] as const;
export type GiftIconKey = (typeof GIFT_ICON_KEYS)[number];

export const giftSchema = z.object({
  id: idSchema,
  names: z.record(languageSchema, z.string().min(1).max(24)),
  priceIqd: z.int().min(MIN_AMOUNT_IQD).max(MAX_AMOUNT_IQD),
  iconKey: z.string(),
});
export type Gift = z.infer<typeof giftSchema>;

/** It holds a copy of the gift, so a change to the catalog does not rewrite what was given. */
export const giftContentSchema = z.object({ kind: z.literal('gift'), gift: giftSchema });

/** Where a gift is given. The server works out from it who is paid. */
export const giftTargetSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('chat'), peerId: idSchema }),
  // The author is named, so that a replay still finds its receipt once the piece has gone.
  pieceSchema.extend({ authorId: idSchema }),
]);
export type GiftTarget = z.infer<typeof giftTargetSchema>;
