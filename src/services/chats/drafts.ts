// Text that was typed in a chat and not sent.
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { isBlank } from '@domain/text';
import type { ChatsStore } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';

export interface Drafts {
  restore(): Promise<void>;
  save(chatId: string, text: string): void;
  append(chatId: string, text: string): void;
}

export function createDrafts({ scope, durableStore }: MemberContext, store: ChatsStore): Drafts {
  const table = durableStore.table('drafts', z.string());

  function save(chatId: string, typed: string): void {
    const { drafts } = store.getState();
    const text = isBlank(typed) ? undefined : typed;
    if (text === drafts[chatId]) return;
    store.setState({ drafts: text ? { ...drafts, [chatId]: text } : omit(drafts, [chatId]) });
    scope.run(text ? table.put(chatId, text) : table.remove(chatId));
  }

  return {
    async restore() {
      store.setState({ drafts: Object.fromEntries(await table.readAll()) });
    },
    save,
    append: (chatId, text) =>
      save(chatId, [store.getState().drafts[chatId], text].filter(Boolean).join('\n')),
  };
}
