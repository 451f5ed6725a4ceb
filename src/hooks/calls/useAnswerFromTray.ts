// Accepts a call that was answered in the tray, once there is a screen to ask for the microphone on.
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAppServices, useMember } from '@/context/services';
import { useCallActions } from './useCallActions';

export function useAnswerFromTray(): void {
  const { store } = useMember().calls;
  const isOnScreen = useStore(useAppServices().attention, (state) => state.isOnScreen);
  const call = useStore(
    store,
    ({ isAnswerWanted, phase }) => isAnswerWanted && phase.name === 'ringing' && phase.call,
  );
  const accept = useEffectEvent(useCallActions().accept);

  useEffect(() => {
    if (!call || !isOnScreen) return;
    store.setState({ isAnswerWanted: false });
    accept(call);
  }, [store, call, isOnScreen]);
}
