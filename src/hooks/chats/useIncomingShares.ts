// What other apps share with Istikan, on its way to a chat.
import { useEffect, useEffectEvent } from 'react';
import { useAppServices, useMember } from '@/context/services';
import { useToaster } from '../useToasts';

/** For Home. Until a member has signed in, a share waits with the phone. */
export function useIncomingShares(): void {
  const { attention, device } = useAppServices();
  const explain = useEffectEvent(useToaster().explain);
  useEffect(
    () =>
      device.onShare((share) => {
        if (!share.ok) return explain(share);
        attention.setState({ wantedRoute: { name: 'IncomingShare', params: share.value } });
      }),
    [attention, device],
  );
}

export function useAddToDraft(): (chatId: string, text: string) => void {
  return useMember().chats.drafts.append;
}
