// Signing in and out.
import { useStore } from 'zustand';
import type { Refusal } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { SignIn } from '@/services/account/signIn';

interface SignOut {
  signOut(): void;
  unsentCount: number;
  hasPaymentInDoubt: boolean;
}

export function useSignIn(): SignIn {
  return useAppServices().signIn;
}

export function useSignOutReason(): Refusal | null {
  return useStore(useAppServices().session.store, ({ endedBy }) => endedBy);
}

export function useSignOut(): SignOut {
  const { device, session } = useAppServices();
  const { chats, engagement, wallet } = useMember();
  const commentCount = Object.keys(useStore(engagement.comments.unsent.pending)).length;
  return {
    signOut: () => void session.signOut().catch(device.reportError),
    unsentCount:
      commentCount +
      useStore(chats.store, ({ outbox }) => outbox.filter(({ stage }) => stage !== 'sent').length),
    hasPaymentInDoubt: useStore(wallet.store, ({ payment }) => payment?.outcome === null),
  };
}
