// An icon button that stays legible over any picture.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, MIN_TARGET, RIM_WIDTH } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { IconName } from '@/types/icon';
import { Blue } from './Blue';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  isBlue?: boolean;
}

export function PictureButton({ icon, label, isBlue, style, ...rest }: Props): ReactNode {
  const Surface = isBlue ? Blue : View;
  return (
    <Touchable {...rest} aria-label={label} style={[styles.target, style]}>
      <Surface style={[styles.disc, isBlue && styles.rimmed]}>
        <Icon name={icon} tone="onBlue" />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET, height: MIN_TARGET, padding: 3 },
  // The picture may be blue too.
  rimmed: { borderWidth: RIM_WIDTH, borderColor: INK.white },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
});
