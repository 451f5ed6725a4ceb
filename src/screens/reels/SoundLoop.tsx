// Plays a sound of the library for as long as it is mounted. It draws nothing.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useSoundLoop } from '@/hooks/reels/useSounds';
import { useToaster } from '@/hooks/useToasts';

export function SoundLoop({ audioKey }: { audioKey: string }): ReactNode {
  const { refusal } = useSoundLoop(audioKey);
  const explain = useEffectEvent(useToaster().explain);

  useEffect(() => {
    if (refusal) explain(refusal);
  }, [refusal]);

  return null;
}
