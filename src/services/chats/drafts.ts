// Text that was typed in a chat and not sent, and the message that it answers.
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { isBlank } from '@domain/text';
import type { ChatsState, ChatsStore } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';

export interface Drafts {
  restore(): Promise<void>;
  save(chatId: string, text: string): void;
  append(chatId: string, text: string): void;
  replyTo(chatId: string, messageId: string | undefined): void;
}

export function createDrafts({ scope, durableStore }: MemberContext, store: ChatsStore): Drafts {
  const table = durableStore.table('drafts', z.string());
  const replies = durableStore.table('draftReplies', z.string());

  // By watching the store, since the outbox also takes a quote away when it uses it.
  function saveReplies({ replyingTo }: ChatsState, { replyingTo: before }: ChatsState): void {
    if (replyingTo === before) return;
    for (const [chatId, messageId] of Object.entries(replyingTo)) {
      if (messageId !== before[chatId])
        scope.run(messageId ? replies.put(chatId, messageId) : replies.remove(chatId));
    }
  }

  function save(chatId: string, typed: string): void {
    const { drafts } = store.getState();
    const text = isBlank(typed) ? undefined : typed;
    if (text === drafts[chatId]) return;
    store.setState({ drafts: text ? { ...drafts, [chatId]: text } : omit(drafts, [chatId]) });
    scope.run(text ? table.put(chatId, text) : table.remove(chatId));
  }

  return {
    async restore() {
      const [drafts, replyingTo] = await Promise.all([table.readAll(), replies.readAll()]);
      store.setState({
        drafts: Object.fromEntries(drafts),
        replyingTo: Object.fromEntries(replyingTo),
      });
      store.subscribe(saveReplies);
    },
    replyTo: (chatId, messageId) =>
      store.setState(({ replyingTo }) => ({ replyingTo: { ...replyingTo, [chatId]: messageId } })),
    save,
    append: (chatId, text) =>
      save(chatId, [store.getState().drafts[chatId], text].filter(Boolean).join('\n')),
  };
}
