// What a message says, by kind. It is the same in the outbox, the document and the cache.
import { z } from 'zod';
import { callContentSchema } from '../calls/call';
import {
  documentContentSchema,
  imageContentSchema,
  locationContentSchema,
  videoContentSchema,
  voiceContentSchema,
} from '../media/content';
import { firstCharacters } from '../text';
import { moneyCardSchema, type MoneyCard } from '../wallet/cards';
import { giftContentSchema } from '../wallet/gift';
import { cardContentSchema } from './card';
import { contactCardSchema } from './contactCard';
import { noticeSchema } from './notice';
import { pollSchema } from './poll';

const anyContentSchema = z.looseObject({ kind: z.string() });

export const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  cardContentSchema,
  contactCardSchema,
  documentContentSchema,
  imageContentSchema,
  locationContentSchema,
  pollSchema,
  videoContentSchema,
  voiceContentSchema,
  callContentSchema,
  giftContentSchema,
  moneyCardSchema,
  noticeSchema,
  // Tombstones.
  z.object({ kind: z.literal('deleted'), byAdmin: z.literal(true).optional() }),
  z.object({ kind: z.literal('expired') }),
  // From a newer build. Only ever on a device, which keeps the original for after its update.
  z.object({ kind: z.literal('unsupported'), original: anyContentSchema }),
]);
export type Content = z.infer<typeof contentSchema>;
export type ContentOf<Kind extends Content['kind']> = Extract<Content, { kind: Kind }>;
export type EditableContent = ContentOf<'card' | 'image' | 'text' | 'video'>;
export type FileContent = Extract<Content, { mediaKey: string }>;

/** Reads content of any kind, from a document or the cache. */
export const storedContentSchema = z.codec(anyContentSchema, z.custom<Content>(), {
  decode(stored): Content {
    const known = contentSchema.safeParse(stored).data;
    if (!known) return { kind: 'unsupported', original: stored };
    return known.kind === 'unsupported'
      ? (contentSchema.safeParse(known.original).data ?? known)
      : known;
  },
  encode: (content) => content,
});

/** The sender's own words, for searching and copying: a text, a caption or a file's name. */
export function wordsOf(content: Content): string {
  if (content.kind === 'document') return content.name;
  if (content.kind === 'bill') return content.bill.note;
  if (content.kind === 'poll') return [content.question, ...content.options].join('\n');
  if (content.kind === 'contact' && 'name' in content.contact)
    return `${content.contact.name}\n${content.contact.number}`;
  return 'text' in content ? content.text : '';
}

export function shortened(content: Content, characters: number): Content {
  return 'text' in content
    ? { ...content, text: firstCharacters(content.text, characters) }
    : content;
}

export function hasFile(content: Content): content is FileContent {
  return 'mediaKey' in content;
}

export function isPicture(content: Content): content is ContentOf<'image' | 'video'> {
  return content.kind === 'image' || content.kind === 'video';
}

export function isEditable(content: Content): content is EditableContent {
  return content.kind === 'text' || content.kind === 'card' || isPicture(content);
}

export function isMoneyCard(content: Content): content is MoneyCard {
  return ['bill', 'eidiya', 'payment', 'sulfa'].includes(content.kind);
}

const UNSAID_KINDS = ['call', 'deleted', 'expired', 'notice'];

/** For a query, which cannot leave out both these kinds and a sender. */
export const SAID_KINDS = Object.keys({
  bill: true,
  card: true,
  contact: true,
  document: true,
  eidiya: true,
  gift: true,
  image: true,
  location: true,
  payment: true,
  poll: true,
  sulfa: true,
  text: true,
  video: true,
  voice: true,
} satisfies Record<
  Exclude<Content['kind'], 'call' | 'deleted' | 'expired' | 'notice' | 'unsupported'>,
  true
>);

/** Something that a person sent and that is still there: not a notice, a call or a tombstone. */
export function isSaid(content: Content): boolean {
  const { kind } = content.kind === 'unsupported' ? content.original : content;
  return !UNSAID_KINDS.includes(kind);
}

/** What counts as unread, and is announced, for the one who receives it. */
export function wantsAttention(content: Content): boolean {
  return content.kind === 'call' ? content.state === 'missed' : isSaid(content);
}

/** Only what a phone may write can be deleted for all. */
export function isWrittenByPhones(content: Content): boolean {
  return ['card', 'contact', 'location', 'poll', 'text'].includes(content.kind) || hasFile(content);
}

/** A poll belongs to the group that votes in it. */
export function isForwardable(content: Content): boolean {
  return isWrittenByPhones(content) && content.kind !== 'poll';
}
