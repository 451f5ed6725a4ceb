// A pin whose point is the middle of the map beneath it.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK } from '@/config/palette';

const SIZE = 38;

export function CentrePin(): ReactNode {
  return (
    <View aria-hidden style={styles.pin}>
      <Ionicons name="location" size={SIZE} color={INK.destructive} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { marginBottom: SIZE, pointerEvents: 'none' },
});
