// An icon on a round surface, blue or glass.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import type { IconName } from '@/types/icon';
import { Blue } from './Blue';
import { Glass } from './Glass';
import { Icon } from './Icon';

export interface DiscProps {
  icon: IconName;
  size: number;
  isBlue?: boolean;
}

export function Disc({ icon, size, isBlue }: DiscProps): ReactNode {
  const Surface = isBlue ? Blue : Glass;
  return (
    <Surface style={[styles.disc, isBlue && styles.glowing, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size / 2)} tone={isBlue ? 'onBlue' : 'link'} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
  glowing: { boxShadow: SHADOWS.button },
});
