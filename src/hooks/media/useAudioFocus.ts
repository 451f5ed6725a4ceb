// Makes a component the one source of sound, until it goes or another takes over.
import { useEffect, useEffectEvent } from 'react';
import { useMember } from '@/context/services';

export function useAudioFocus(onSilenced: () => void): void {
  const { audioFocus } = useMember().media;
  const silence = useEffectEvent(onSilenced);
  useEffect(() => audioFocus.acquire(() => silence()), [audioFocus]);
}
