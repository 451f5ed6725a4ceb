// Mute, pin, clear and delete. They take effect at once, and reach the server when they can.
import { union } from 'es-toolkit/array';
import { arrayUnion } from 'firebase/firestore';
import { z } from 'zod';
import { chatSettingsSchema, NO_SETTINGS, type ChatSettings } from '@domain/chats/chatSettings';
import { collections, paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import type { Instant } from '@domain/time';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import type { SyncSource } from '../core/sync';
import { changeSummaries, newestKnownAt, withSkippedUpTo } from './summaries';
import { writeChoice } from './writeChoice';

const documentSchema = chatSettingsSchema.extend({ conversationId: z.string() });
type SettingsDocument = z.infer<typeof documentSchema>;

export interface ChatSettingsService {
  syncSource(): SyncSource<SettingsDocument>;
  mute(chatId: string, until: Instant): void;
  pin(chatId: string, isPinned: boolean): void;
  markReadPrivately(chatId: string, upTo: Instant): void;
  hide(chatId: string, messageId: string): void;
  clear(chatId: string, options?: { andDelete: true }): void;
}

export function createChatSettings(
  context: MemberContext,
  store: ChatsStore,
  prune: (chatId: string) => Promise<void>,
): ChatSettingsService {
  const { userId, clock, database, mutations, scope } = context;
  const settingsOf = (chatId: string): ChatSettings =>
    store.getState().settings[chatId] ?? NO_SETTINGS;

  /** What has been cleared or hidden never comes back, in whatever order devices say so. */
  function show(chatId: string, change: Partial<ChatSettings>): void {
    const before = settingsOf(chatId);
    const after = {
      ...before,
      ...change,
      clearedAt: Math.max(before.clearedAt, change.clearedAt ?? 0),
      deletedAt: Math.max(before.deletedAt, change.deletedAt ?? 0),
      readUpTo: Math.max(before.readUpTo, change.readUpTo ?? 0),
      hiddenIds: union(before.hiddenIds, change.hiddenIds ?? []),
    };
    store.setState(({ settings }) => ({ settings: { ...settings, [chatId]: after } }));
    if (after.readUpTo > before.readUpTo)
      changeSummaries(store, [[chatId, (chat) => withSkippedUpTo(chat, after.readUpTo)]]);
    const hidesMore =
      after.clearedAt > before.clearedAt || after.hiddenIds.length > before.hiddenIds.length;
    if (hidesMore && chatId in store.getState().summaries) scope.run(prune(chatId));
  }

  function apply(documents: SettingsDocument[]): void {
    const unsent = Object.values(changes.pending.getState());
    for (const { conversationId, ...stored } of documents) {
      const own = unsent.filter(({ chatId }) => chatId === conversationId);
      show(conversationId, {
        ...stored,
        ...Object.fromEntries(own.map(({ field, value }) => [field, value])),
      });
    }
  }

  const write = (chatId: string, fields: object): Promise<Result> =>
    writeChoice(
      database,
      paths.chatSettings(userId, chatId),
      { ...fields, conversationId: chatId },
      { explainDenial: () => refuse('superseded') },
    );

  const changes = mutations.define({
    name: 'chatSettings',
    schema: z.object({
      chatId: z.string(),
      field: chatSettingsSchema.keyof().exclude(['hiddenIds']),
      value: z.number(),
    }),
    keyOf: ({ chatId, field }) => `${chatId}/${field}`,
    onQueued: ({ chatId, field, value }) => show(chatId, { [field]: value }),
    send({ chatId, field, value }, chosenAt) {
      const canBeUndone = field === 'mutedUntil' || field === 'pinnedAt';
      return write(chatId, {
        [field]: toTimestamp(value),
        ...(canBeUndone && { chosenAt: { [field]: toTimestamp(chosenAt) } }),
      });
    },
    // Sync may have brought the later choice while this one still lay over it.
    async onRefused({ chatId }): Promise<void> {
      const path = paths.chatSettings(userId, chatId);
      const fetched = await withRetry(context, () => database.fetchDocument(path));
      if (fetched.ok) apply(database.decode([fetched.value], documentSchema));
    },
  });

  const hiddenMessages = mutations.define({
    name: 'hiddenMessages',
    schema: z.object({ chatId: z.string(), messageId: z.string() }),
    keyOf: ({ chatId, messageId }) => keyOfMessage(chatId, messageId),
    onQueued: ({ chatId, messageId }) => show(chatId, { hiddenIds: [messageId] }),
    send: ({ chatId, messageId }) => write(chatId, { hiddenIds: arrayUnion(messageId) }),
  });

  return {
    syncSource: () => ({
      name: 'chatSettings',
      source: database.collection(collections.chatSettings(userId)),
      schema: documentSchema,
      onNewDevice: 'everything',
      runsOffScreen: true,
      apply,
    }),
    mute: (chatId, value) => changes.add({ chatId, field: 'mutedUntil', value }),
    pin: (chatId, isPinned) =>
      changes.add({ chatId, field: 'pinnedAt', value: isPinned ? clock.now() : 0 }),
    markReadPrivately(chatId, value) {
      if (value > settingsOf(chatId).readUpTo) changes.add({ chatId, field: 'readUpTo', value });
    },
    hide: (chatId, messageId) => hiddenMessages.add({ chatId, messageId }),
    clear(chatId, options) {
      const summary = store.getState().summaries[chatId];
      if (!summary) return;
      // Not "now": a message that is still on its way must survive.
      const clearedAt = Math.max(newestKnownAt(summary), settingsOf(chatId).clearedAt);
      changeSummaries(store, [[chatId, (chat) => withSkippedUpTo(chat, clearedAt)]]);
      changes.add({ chatId, field: 'clearedAt', value: clearedAt });
      if (!options?.andDelete) return;
      changes.add({ chatId, field: 'deletedAt', value: Math.max(clearedAt, summary.joinedAt) });
      if (settingsOf(chatId).pinnedAt > 0) changes.add({ chatId, field: 'pinnedAt', value: 0 });
    },
  };
}
