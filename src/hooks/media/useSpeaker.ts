// Makes a component the one source of sound, until it goes or another takes over.
import { useEffect, useEffectEvent } from 'react';
import { useMember } from '@/context/services';

export function useSpeaker(onSilenced: () => void): void {
  const { speaker } = useMember().media;
  const silence = useEffectEvent(onSilenced);
  useEffect(() => speaker.take(() => silence()), [speaker]);
}
