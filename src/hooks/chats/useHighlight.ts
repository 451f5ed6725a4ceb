// The message that a conversation scrolls to and lights up: a search's match, or one that was jumped to.
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { wordsOf } from '@domain/chats/content';
import type { Position } from '@domain/chats/message';
import { foldForSearch, matcherOf } from '@domain/people/search';
import { DONE } from '@domain/result';
import { useMember } from '@/context/services';
import { shownRunOf } from '@/services/chats/shownRun';
import { useAction, type RunningAction } from '../useAction';

const LIT_FOR_MS = 1800;

export interface ChatSearch {
  /** Null while the search is closed. */
  query: string | null;
  setQuery(query: string | null): void;
  /** Newest first. */
  matchIds: string[];
  position: number;
  step(by: 1 | -1): void;
  goFurtherBack: RunningAction<[]>;
}

export function useChatSearch(chatId: string): ChatSearch {
  const { store, timeline } = useMember().chats;
  const [{ query, chosenId }, setSearch] = useState<{ query: string | null; chosenId?: string }>({
    query: null,
  });
  const messages = useStore(
    store,
    useShallow(({ histories: { [chatId]: history }, summaries }) =>
      query !== null && history ? shownRunOf(history, summaries[chatId]).messages : [],
    ),
  );
  const folded = useMemo(
    () =>
      messages.map(({ id, content }) => ({ id, words: foldForSearch(wordsOf(content)) })).reverse(),
    [messages],
  );

  const matches = matcherOf(query ?? '');
  const matchIds = folded.filter(({ words }) => matches(words)).map(({ id }) => id);
  const position = Math.max(0, matchIds.indexOf(chosenId ?? ''));
  return {
    query,
    setQuery: (typed) => setSearch({ query: typed }),
    matchIds,
    position,
    step: (by) => setSearch({ query, chosenId: matchIds[position + by] }),
    goFurtherBack: useAction(() => timeline.loadMuchOlder(chatId).then(() => DONE)),
  };
}

export function useJump(chatId: string): {
  litId: string | undefined;
  jumpTo(message: Position): void;
} {
  const { timeline } = useMember().chats;
  const [litId, setLitId] = useState<string>();

  useEffect(() => {
    if (litId === undefined) return undefined;
    const timer = setTimeout(() => setLitId(undefined), LIT_FOR_MS);
    return () => clearTimeout(timer);
  }, [litId]);

  const jumpTo = useCallback(
    (message: Position) => void timeline.reach(chatId, message).then(() => setLitId(message.id)),
    [timeline, chatId],
  );
  return { litId, jumpTo };
}
