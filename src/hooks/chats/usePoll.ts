// Voting in one poll.
import { xor } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { withVotes, type Poll, type Vote } from '@domain/chats/poll';
import { useMember } from '@/context/services';
import { keyOfMessage } from '@/stores/chatsStore';
import type { MessageRef } from '@/types/media';
import { useDocumentPages, type Pages } from '../usePages';

interface Voting {
  /** For each option, with the member's own vote counted already. */
  totals: number[];
  mine: number[];
  toggle(position: number): void;
}

export function usePoll(
  { conversationId, messageId }: MessageRef,
  poll: Poll,
  stored?: number[],
): Voting {
  const { store, votes } = useMember().chats;
  useEffect(() => votes.watch(conversationId, messageId), [votes, conversationId, messageId]);

  const key = keyOfMessage(conversationId, messageId);
  const own = useStore(store, ({ myVotes }) => myVotes[key]);
  const mine = (useStore(votes.choices.pending, (pending) => pending[key]) ?? own)?.positions ?? [];
  return {
    totals: withVotes(poll, stored, [{ positions: mine, counted: own?.counted ?? [] }]),
    mine,
    toggle(position) {
      const positions =
        poll.allowsSeveral || mine.includes(position) ? xor(mine, [position]) : [position];
      votes.choices.add({ conversationId, messageId, positions });
    },
  };
}

export function useVoters({ conversationId, messageId }: MessageRef): Pages<Vote> {
  const { votes } = useMember().chats;
  return useDocumentPages(
    ['votes', conversationId, messageId],
    votes.list(conversationId, messageId),
  );
}
