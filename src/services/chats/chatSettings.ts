// Mute, pin, clear and delete. They take effect at once, and reach the server when they can.
import { union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { arrayUnion, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { chatSettingsSchema, NO_SETTINGS, type ChatSettings } from '@domain/chats/chatSettings';
import { collections, paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import type { ChatsStore, CachedSettings } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import { refusalOf, toTimestamp } from '../core/database';
import type { SyncSource } from '../core/sync';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries, newestKnownAt, withAllRead } from './summaries';

const documentSchema = chatSettingsSchema.extend({ conversationId: z.string() });

export interface ChatSettingsService {
  syncSource(): SyncSource<z.infer<typeof documentSchema>>;
  resume(): void;
  mute(chatId: string, until: Instant): void;
  pin(chatId: string, isPinned: boolean): void;
  hide(chatId: string, messageId: string): void;
  clear(chatId: string, options?: { andDelete: true }): void;
}

export function createChatSettings(
  { userId, clock, connection, database, scope }: MemberContext,
  store: ChatsStore,
  prune: (chatId: string) => Promise<void>,
): ChatSettingsService {
  const inTurn = takeTurns();
  const cachedFor = (chatId: string): CachedSettings =>
    store.getState().settings[chatId] ?? { ...NO_SETTINGS, unsent: [] };

  function set(chatId: string, after: CachedSettings): void {
    const before = cachedFor(chatId);
    store.setState(({ settings }) => ({ settings: { ...settings, [chatId]: after } }));
    const hidesMore =
      after.clearedAt > before.clearedAt || after.hiddenIds.length > before.hiddenIds.length;
    if (hidesMore && chatId in store.getState().summaries) scope.run(prune(chatId));
  }

  // Only the changed fields are written, so that two devices do not undo each other.
  async function send(chatId: string): Promise<void> {
    await connection.whenOnline();
    const cached = cachedFor(chatId);
    if (cached.unsent.length === 0) return;
    const fields = cached.unsent.map((field): [string, unknown] => [
      field,
      field === 'hiddenIds' ? arrayUnion(...cached.hiddenIds) : toTimestamp(cached[field]),
    ]);
    await setDoc(
      database.doc(paths.chatSettings(userId, chatId)),
      { ...Object.fromEntries(fields), conversationId: chatId, updatedAt: serverTimestamp() },
      { merge: true },
    ).catch(refusalOf);
    if (cachedFor(chatId).unsent === cached.unsent)
      set(chatId, { ...cachedFor(chatId), unsent: [] });
  }

  const sendSoon = (chatId: string): void => scope.run(inTurn(chatId, () => send(chatId)));

  function change(chatId: string, fields: Partial<ChatSettings>): void {
    const cached = cachedFor(chatId);
    const unsent = union(cached.unsent, Object.keys(fields) as (keyof ChatSettings)[]);
    set(chatId, { ...cached, ...fields, unsent });
    sendSoon(chatId);
  }

  return {
    syncSource: () => ({
      name: 'chatSettings',
      source: database.collection(collections.chatSettings(userId)),
      schema: documentSchema,
      onNewDevice: 'everything',
      runsOffScreen: true,
      apply(documents) {
        for (const { conversationId, ...stored } of documents) {
          const cached = cachedFor(conversationId);
          const hiddenIds = union(stored.hiddenIds, cached.hiddenIds);
          set(conversationId, { ...cached, ...stored, ...pick(cached, cached.unsent), hiddenIds });
        }
      },
    }),
    resume: () => Object.keys(store.getState().settings).forEach(sendSoon),
    mute: (chatId, mutedUntil) => change(chatId, { mutedUntil }),
    pin: (chatId, isPinned) => change(chatId, { pinnedAt: isPinned ? clock.now() : 0 }),
    hide: (chatId, id) => change(chatId, { hiddenIds: union(cachedFor(chatId).hiddenIds, [id]) }),
    clear(chatId, options) {
      const summary = store.getState().summaries[chatId];
      if (!summary) return;
      // Not "now": a message that is still on its way must survive.
      const clearedAt = Math.max(newestKnownAt(summary), cachedFor(chatId).clearedAt);
      const deletedAt = Math.max(clearedAt, summary.joinedAt);
      changeSummaries(store, [[chatId, withAllRead]]);
      change(chatId, { clearedAt, ...(options?.andDelete && { deletedAt, pinnedAt: 0 }) });
    },
  };
}
