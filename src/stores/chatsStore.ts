// What the chat screens draw. The schemas are also the format of what the device stores.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { chatSettingsSchema, type ChatSettings } from '@domain/chats/chatSettings';
import { contentSchema } from '@domain/chats/content';
import { chatRoleSchema, membershipSchema } from '@domain/chats/conversation';
import { envelopeSchema, messageSchema, type Message } from '@domain/chats/message';
import type { Vote } from '@domain/chats/poll';
import { reactionSchema, type Reaction } from '@domain/chats/reactions';
import { marksSchema } from '@domain/chats/receipts';
import { groupSchema } from '@domain/groups/group';
import { refusalCodeSchema } from '@domain/refusals';

// Its content is read again, since an earlier build may have saved it as unsupported.
const cachedMessageSchema = messageSchema.extend({ createdAt: z.number(), updatedAt: z.number() });
const cachedMarksSchema = z.output(marksSchema);

const missedSchema = z.object({
  /** The changes after this time. */
  from: z.number(),
  /** Sync has brought every change after this time. Null if that is not known. */
  to: z.number().nullable(),
  /** When the newest message was sent that the device knew of beforehand. */
  heldUpTo: z.number(),
  /** Rises each time, so that catching up can tell that more was missed meanwhile. */
  revision: z.int(),
});
export type Missed = z.infer<typeof missedSchema>;

const backlogSchema = z.object({
  upTo: z.number(),
  count: z.int(),
  /** Something was read or deleted since it was counted. */
  isStale: z.boolean(),
  revision: z.int(),
});
export type Backlog = z.infer<typeof backlogSchema>;

/** All that the chats list needs of a chat, so that starting the app loads no history. */
export const chatSummarySchema = z.object({
  id: z.string(),
  joinedAt: z.number(),
  role: chatRoleSchema.default('member'),
  ended: membershipSchema.shape.ended,
  timerSeconds: groupSchema.shape.timerSeconds,
  pinnedMessageId: groupSchema.shape.pinnedMessageId,
  /** Null for a direct chat, and until it has been fetched. */
  group: groupSchema.omit({ timerSeconds: true, pinnedMessageId: true }).nullable().default(null),
  /** When the newest message seen was sent, even if it has gone since. */
  activeAt: z.number().default(0),
  /** When the next message that the device holds will expire. */
  nextExpiryAt: z.number().nullable().default(null),
  /** Null until a message has been seen. Its text is cut to a preview. */
  lastMessage: cachedMessageSchema.nullable(),
  /** The server has confirmed that there are no messages. */
  isEmpty: z.boolean(),
  /** Changes that sync skipped, and catching up has not looked at yet. */
  missed: missedSchema.nullable().default(null),
  /** Which listener covers a group or a channel. */
  syncSlot: z.int().nullable().default(null),
  /** Nothing up to here is unread, though it was not read: it was cleared, or came before joining. */
  skippedUpTo: z.number().default(0),
  /** The server's count of the unread messages up to the end of a gap. */
  backlog: backlogSchema.nullable().default(null),
  /** When each of the newest unread messages after the backlog was sent. */
  unreadAt: z.array(z.number()),
  /** Those of them that will expire. */
  timedUnread: z
    .array(z.object({ id: z.string(), at: z.number(), expiresAt: z.number() }))
    .default([]),
  /** When those were sent that mention the member. Some may have been read since. */
  mentionedAt: z.array(z.number()).optional(),
  myMarks: cachedMarksSchema,
  /** How much of `myMarks` the server knows. */
  reportedMarks: cachedMarksSchema,
  peerMarks: cachedMarksSchema,
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

const positionSchema = z.object({ createdAt: z.number(), id: z.string() });
/** A stretch of a chat that only the server holds. Its ends are not in it. */
const gapSchema = z.object({ after: positionSchema, before: positionSchema });
export type Gap = z.infer<typeof gapSchema>;

/** What the device holds of a chat, oldest first. */
export const historySchema = z.object({
  messages: z.array(cachedMessageSchema),
  gaps: z.array(gapSchema),
});
export type History = z.infer<typeof historySchema>;

export const cachedSettingsSchema = z.output(
  chatSettingsSchema.extend({
    archivedAt: z.number().default(0),
    markedUnreadAt: z.number().default(0),
    readUpTo: z.number().default(0),
  }),
);
export const cachedReactionSchema = z.output(reactionSchema);

/** A sender picks a message's id, so it is unique only within its chat. */
export function keyOfMessage(chatId: string, messageId: string): string {
  return `${chatId}/${messageId}`;
}

export const outgoingSchema = envelopeSchema.extend({
  id: z.string(),
  conversationId: z.string(),
  content: contentSchema,
  sequence: z.int(),
  typedAt: z.number(),
  firstTriedAt: z.number().nullable(),
  attempts: z.int(),
  /**
   * saving → queued → sent, after which it leaves the outbox as it enters the history.
   * queued → failed after a refusal or three attempts; failed → queued on retry, or → sent when
   * an attempt that had timed out lands after all.
   */
  stage: z.enum(['saving', 'queued', 'sent', 'failed']),
  failure: refusalCodeSchema.nullable(),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

export interface ChatsState {
  /** False until this device has once learned which chats exist. */
  hasSynced: boolean;
  summaries: Record<string, ChatSummary>;
  /** Only the open and the recently used chats. */
  histories: Record<string, History>;
  /** In the order typed. */
  outbox: Outgoing[];
  drafts: Record<string, string>;
  /** By chat: what the next message sent there will quote. */
  replyingTo: Record<string, string | undefined>;
  settings: Record<string, ChatSettings>;
  /** The member's newest, by `keyOfMessage`. */
  myReactions: Record<string, Reaction>;
  /** In the polls that the member has seen lately, by `keyOfMessage`. */
  myVotes: Record<string, Vote>;
  /** What quotes, stars and pins point at, by `keyOfMessage`. Null when one has gone. */
  referenced: Record<string, Message | null>;
  sharesPresence: boolean;
  /** The chat that is on screen in the foreground. */
  readingChatId: string | null;
}
export type ChatsStore = StoreApi<ChatsState>;

export function createChatsStore(): ChatsStore {
  return createStore<ChatsState>(() => ({
    hasSynced: false,
    summaries: {},
    histories: {},
    outbox: [],
    drafts: {},
    replyingTo: {},
    settings: {},
    myReactions: {},
    myVotes: {},
    referenced: {},
    sharesPresence: true,
    readingChatId: null,
  }));
}
