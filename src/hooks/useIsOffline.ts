// Whether the server has stopped answering.
import { useStore } from 'zustand';
import { useMember } from '@/context/services';

export function useIsOffline(): boolean {
  return useStore(useMember().connection.store, ({ status }) => status === 'offline');
}
