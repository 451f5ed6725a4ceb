// The envelope, in layers from back to front: lining, raised flap, note, pocket, shut flap, seal.
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { ENVELOPE, GOLD } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { starPath } from './Festivity';

const WIDTH = 240;
const HEIGHT = 152;
const FLAP_HEIGHT = 96;
const SEAL_SIZE = 60;
const GILDED = { stroke: GOLD.bright, strokeWidth: 2, strokeLinejoin: 'round' } as const;
const FRIEZE = [72, 96, 120, 144, 168].map((x) => starPath(x, 134, x === 120 ? 9 : 6)).join('');

interface Props {
  progress: Animated.Value;
  amountIqd: number;
}

export function EidEnvelope({ progress, amountIqd }: Props): ReactNode {
  const { t, format } = useLocale();
  const over = (
    inputRange: number[],
    outputRange: number[],
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const seal = {
    opacity: over([0.06, 0.12], [1, 0]),
    transform: [{ scale: over([0, 0.05, 0.12], [1, 0.85, 1.8]) }],
  };
  // Never quite zero: Android cannot invert a flat matrix.
  const shutFlap = {
    opacity: over([0.17, 0.18], [1, 0]),
    transform: [{ scaleY: over([0.1, 0.18], [1, 0.01]) }],
  };
  const raisedFlap = {
    opacity: over([0.17, 0.18], [0, 1]),
    transform: [{ scaleY: over([0.18, 0.26], [0.01, 1]) }],
  };
  const rise = [0.26, 0.34, 0.42, 0.5];
  const note = {
    transform: [
      { translateY: over(rise, [0, -64, -88, -66]) },
      { scale: over(rise, [1, 1, 1.06, 1.02]) },
    ],
  };

  return (
    <View aria-hidden style={styles.lining}>
      <Animated.View style={[styles.raisedFlap, raisedFlap]}>
        <Svg width={WIDTH} height={FLAP_HEIGHT}>
          <Path d="M1 96C30 50 92 34 120 2c28 32 90 48 119 94" fill={ENVELOPE.lining} {...GILDED} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.note, note]}>
        <View style={styles.noteFrame}>
          <Text variant="label" align="center" allowFontScaling={false} style={styles.ink}>
            {t('eidiya.name')}
          </Text>
          <Text variant="digit" align="center" allowFontScaling={false} style={styles.ink}>
            {format.dinars(amountIqd)}
          </Text>
        </View>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d="M1 1 120 78 239 1V141q0 10-10 10H11q-10 0-10-10Z"
            fill={ENVELOPE.pocket}
            {...GILDED}
          />
          <Path d="M5 148 100 65M235 148 140 65" stroke={GOLD.faint} strokeWidth={1.5} />
          <Path d={FRIEZE} fill={GOLD.bright} />
        </Svg>
      </View>
      <Animated.View style={[styles.shutFlap, shutFlap]}>
        <Svg width={WIDTH} height={FLAP_HEIGHT}>
          <Path d="M1 1C30 46 92 66 120 94c28-28 90-48 119-93Z" fill={ENVELOPE.flap} {...GILDED} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.seal, seal]}>
        <Svg width={SEAL_SIZE} height={SEAL_SIZE}>
          <Path d={starPath(30, 30, 30)} fill={GOLD.bright} />
          <Circle cx={30} cy={30} r={19} fill="none" stroke={GOLD.ink} strokeWidth={1} />
          <Path d="M33 18a12.4 12.4 0 1 0 8 18 10.5 10.5 0 0 1-8-18Z" fill={GOLD.ink} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lining: {
    width: WIDTH,
    height: HEIGHT,
    borderBottomStartRadius: CORNER.small,
    borderBottomEndRadius: CORNER.small,
    backgroundColor: ENVELOPE.lining,
  },
  raisedFlap: { position: 'absolute', top: 1 - FLAP_HEIGHT, transformOrigin: 'bottom' },
  shutFlap: { position: 'absolute', top: 0, transformOrigin: 'top' },
  note: {
    height: HEIGHT - 10,
    marginTop: SPACE.tight,
    marginHorizontal: 16,
    padding: 5,
    borderRadius: CORNER.small,
    backgroundColor: ENVELOPE.note,
  },
  noteFrame: {
    flex: 1,
    paddingTop: SPACE.snug,
    borderWidth: 1.5,
    borderColor: ENVELOPE.pocket,
    borderRadius: 6,
  },
  ink: { color: ENVELOPE.lining },
  seal: {
    position: 'absolute',
    top: FLAP_HEIGHT - SEAL_SIZE * 0.75,
    start: (WIDTH - SEAL_SIZE) / 2,
  },
});
