// Plays a sound of the library for as long as it is mounted. It draws nothing.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useSoundLoop } from '@/hooks/reels/useSounds';
import { useToaster } from '@/hooks/useToasts';

interface Props {
  audioKey: string;
  startMs?: number;
  volume?: number;
}

export function SoundLoop({ audioKey, ...mix }: Props): ReactNode {
  const { refusal } = useSoundLoop(audioKey, mix);
  const explain = useEffectEvent(useToaster().explain);

  useEffect(() => {
    if (refusal) explain(refusal);
  }, [refusal]);

  return null;
}
