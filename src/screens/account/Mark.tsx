// The tea glass, above what a member sees before the tabs.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import mark from '../../../assets/mark.png';

export function Mark(): ReactNode {
  return (
    <View style={styles.glow}>
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    alignSelf: 'center',
    marginBottom: SPACE.snug,
    borderRadius: CORNER.card,
    boxShadow: SHADOWS.glow,
  },
  mark: { width: 96, height: 96 },
});
