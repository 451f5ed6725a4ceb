// How many close friends the member has chosen.
import { useStore } from 'zustand';
import { useMember } from '@/context/services';

export function useCloseFriendCount(): number {
  return useStore(
    useMember().people.store,
    ({ edges }) =>
      Object.values(edges).filter((edge) => edge.isContact && edge.isCloseFriend).length,
  );
}
