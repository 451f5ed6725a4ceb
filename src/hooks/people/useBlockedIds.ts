// Everyone whom the member has blocked.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMember } from '@/context/services';

export function useBlockedIds(): string[] {
  return useStore(
    useMember().people.store,
    useShallow(({ edges }) => Object.keys(edges).filter((id) => edges[id]?.isBlocked)),
  );
}
