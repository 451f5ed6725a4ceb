// The one blue gradient, which marks what is primary or selected.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { INK } from '@/config/palette';

export function Blue(props: ViewProps): ReactNode {
  return <LinearGradient {...props} colors={INK.blue} />;
}
