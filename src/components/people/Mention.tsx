// An @username within a text, which opens that person's profile.
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import type { Tone } from '@/config/palette';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePersonNamed } from '@/hooks/people/usePerson';
import { isolate, leftToRight } from '@/i18n/bidi';
import { CloseOverlaysContext } from '../ui/overlayContext';
import { Text } from '../ui/Text';

export function Mention({ written, tone }: { written: string; tone: Tone }): ReactNode {
  const navigation = useNavigation();
  const closeOverlays = useContext(CloseOverlaysContext);
  const openProfile = useOpenProfile();
  const person = usePersonNamed(written.slice(1).toLowerCase());

  function open(): void {
    closeOverlays();
    if (person) openProfile(person.id);
    else navigation.navigate('Lookup', { query: written });
  }

  return (
    <Text role="link" variant="title" tone={tone} onPress={open}>
      {person ? isolate(`@${person.displayName}`) : leftToRight(written)}
    </Text>
  );
}
