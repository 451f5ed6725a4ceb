// A dark disc with an icon, inside a ring that fills as a file goes up or comes down.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { IconName } from '@/types/icon';
import { Icon } from '../ui/Icon';

const CENTRE = MIN_TARGET / 2;
const CIRCLE_RADIUS = CENTRE - 4;
const ROUND = 2 * Math.PI * CIRCLE_RADIUS;
// So that a transfer which has only begun still looks like one.
const LEAST_SHOWN = 0.04;

interface Props {
  icon: IconName;
  label?: string;
  /** Without it there is no ring. */
  progress?: number;
}

export function ProgressCircle({ icon, label, progress }: Props): ReactNode {
  return (
    <View style={styles.disc}>
      <Icon name={icon} tone="onBlue" />
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.ring}
        >
          <Svg width={MIN_TARGET} height={MIN_TARGET}>
            <Circle
              cx={CENTRE}
              cy={CENTRE}
              r={CIRCLE_RADIUS}
              fill="none"
              stroke={INK.white}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={[Math.max(progress, LEAST_SHOWN) * ROUND, ROUND]}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
