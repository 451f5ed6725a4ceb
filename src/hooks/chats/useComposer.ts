// The text being written in a chat: saved as a draft, then handed to the outbox.
import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useRef, useState } from 'react';
import { parseMessageText } from '@domain/chats/message';
import type { Refusal } from '@domain/result';
import { useMember } from '@/context/services';
import { useIsInForeground } from '../useIsInForeground';

const SAVE_DRAFT_AFTER_MS = 300;

interface ComposerState {
  text: string;
  canSend: boolean;
  refusal: Refusal | null;
  write(text: string): void;
  send(): void;
}

export function useComposer(chatId: string): ComposerState {
  const { store, drafts, outbox, typing } = useMember().chats;
  const [text, setText] = useState(() => store.getState().drafts[chatId] ?? '');
  const [unsaved, setUnsaved] = useState<Refusal | null>(null);
  // A double tap can arrive before the render that empties `text`.
  const latest = useRef(text);
  const saveDraft = useMemo(
    () => debounce((draft: string) => drafts.save(chatId, draft), SAVE_DRAFT_AFTER_MS),
    [drafts, chatId],
  );
  const isInForeground = useIsInForeground();
  useEffect(() => saveDraft.flush, [saveDraft, isInForeground]);

  function write(typed: string): void {
    // One change alone is a paste or a slip.
    if (latest.current !== '' && typed !== '') typing.noteKeystroke(chatId);
    latest.current = typed;
    setText(typed);
    setUnsaved(null);
    saveDraft(typed);
  }

  async function send(): Promise<void> {
    const typed = latest.current;
    const message = parseMessageText(typed);
    if (!message.ok) return;
    write('');
    const saved = await outbox.send(chatId, { kind: 'text', text: message.value });
    if (saved.ok) return saveDraft.flush();
    write(typed + latest.current);
    setUnsaved(saved);
  }

  const parsed = parseMessageText(text);
  const tooLong = !parsed.ok && parsed.reason === 'message-too-long' ? parsed : null;
  return { text, canSend: parsed.ok, refusal: tooLong ?? unsaved, write, send: () => void send() };
}
