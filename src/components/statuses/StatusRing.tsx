// An avatar inside a ring: thick and blue while a status is new, thin and grey once all are seen.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { usePerson } from '@/hooks/people/usePerson';
import { PersonAvatar } from '../people/PersonAvatar';

const RING_ROOM = 5;

interface Props {
  userId: string;
  size: number;
  isNew: boolean;
}

export function StatusRing({ userId, size, isNew }: Props): ReactNode {
  const seen = { borderWidth: 1, borderColor: usePalette().tones.secondary };
  return (
    <View style={[styles.ring, { width: size, height: size }, isNew ? styles.fresh : seen]}>
      <PersonAvatar userId={userId} profile={usePerson(userId)} size={size - 2 * RING_ROOM} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
  fresh: { borderWidth: 3, borderColor: INK.accent },
});
