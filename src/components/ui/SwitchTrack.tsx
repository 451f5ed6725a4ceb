// The picture of a switch. The row around it is the control.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { usePalette } from '@/config/paletteContext';
import { Blue } from './Blue';
import { Glass } from './Glass';

export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { tones } = usePalette();
  const Surface = isOn ? Blue : Glass;
  return (
    <Surface style={[styles.track, isOn && styles.on]}>
      <View style={[styles.thumb, { backgroundColor: isOn ? tones.onBlue : tones.secondary }]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    paddingHorizontal: 4,
    borderRadius: CORNER.round,
    justifyContent: 'center',
  },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: CORNER.round },
});
