// A button that is only an icon: bare, on a disc, or on a disc that floats over a list.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import type { IconName } from '@/types/icon';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  look?: 'bare' | 'glass' | 'blue' | 'floating';
  size?: number;
}

export function IconButton({ icon, label, look = 'bare', size, style, ...rest }: Props): ReactNode {
  const { backdrop } = usePalette();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.target, style]}>
      {look === 'bare' ? (
        <Icon name={icon} size={size ?? 24} />
      ) : (
        <View style={look === 'floating' && [styles.floating, { backgroundColor: backdrop[1] }]}>
          <Disc icon={icon} size={size ?? 38} isBlue={look === 'blue'} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { borderRadius: CORNER.round, boxShadow: SHADOWS.bubble },
});
