// How many people a status would go to, and who could be added.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { peerOf, typeOfChat } from '@domain/chats/conversation';
import type { StatusAudience } from '@domain/statuses/audience';
import { useMember } from '@/context/services';

const MAX_SUGGESTED = 20;

/** From the member's own choices. The exact number would tell them who has blocked them. */
export function useAudienceSize(audience: StatusAudience): number {
  return useStore(
    useMember().people.store,
    ({ edges }) =>
      Object.values(edges).filter(
        (edge) => edge.isContact && (audience === 'contacts' || edge.isCloseFriend),
      ).length,
  );
}

/** Those whom the member chats with, the latest first. */
export function useChatPeerIds(): string[] {
  const { chats, people, userId } = useMember();
  const { edges, people: known } = useStore(people.store);
  return useStore(
    chats.store,
    useShallow(({ summaries }) =>
      Object.values(summaries)
        .filter(({ id }) => typeOfChat(id) === 'direct')
        .sort((one, other) => other.activeAt - one.activeAt)
        .map(({ id }) => peerOf(id, userId))
        // A stranger whom the member never answered is nobody to suggest.
        .filter((id) => (edges[id]?.mayAnswer || edges[id]?.isContact) && !known[id]?.isDeleted)
        .slice(0, MAX_SUGGESTED),
    ),
  );
}
