// The light behind an opened envelope, and the stars that burst from it.
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { ENVELOPE, GOLD } from '@/config/palette';

const RAYS_RADIUS = 170;
const RAY_COUNT = 16;
const STAR_COUNT = 40;
const GOLDEN_RATIO = 1.618034;
const FLIGHT = range(11).map((step) => step / 10);

function pointAt(x: number, y: number, radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

/** The eight-pointed star of two squares. */
export function starPath(x: number, y: number, radius: number): string {
  const corners = range(16).map((at) => pointAt(x, y, at % 2 ? radius * 0.76 : radius, at / 16));
  return `M${corners.join('L')}Z`;
}

const RAYS = range(RAY_COUNT)
  .map((ray) =>
    [0, 0.5].map((edge) =>
      pointAt(RAYS_RADIUS, RAYS_RADIUS, RAYS_RADIUS, (ray + edge) / RAY_COUNT),
    ),
  )
  .map((edges) => `M${RAYS_RADIUS} ${RAYS_RADIUS}L${edges.join('L')}Z`)
  .join('');

// Multiples of an irrational number scatter evenly, and the same way every time.
const STARS = range(STAR_COUNT).map((index) => {
  const scatter = (salt: number): number => ((index + 1) * GOLDEN_RATIO * salt) % 1;
  const startsAt = 0.24 + 0.16 * scatter(Math.SQRT2);
  const lift = 380 + 420 * scatter(Math.PI);
  return {
    size: 8 + Math.round(12 * scatter(Math.E)),
    fill: ENVELOPE.stars[index % ENVELOPE.stars.length],
    moments: FLIGHT.map((part) => startsAt + 0.58 * part),
    xs: FLIGHT.map((part) => 360 * (scatter(1) - 0.5) * part * (2 - part)),
    ys: FLIGHT.map((part) => (lift + 150) * part ** 2 - lift * part),
  };
});

export function Rays({ progress }: { progress: Animated.Value }): ReactNode {
  const opacity = progress.interpolate({
    inputRange: [0, 0.22, 0.4, 1],
    outputRange: [0, 0, 1, 0.6],
  });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '70deg'] });
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={{ opacity, transform: [{ rotate }] }}>
        <Svg width={2 * RAYS_RADIUS} height={2 * RAYS_RADIUS}>
          <Defs>
            <RadialGradient
              id="light"
              cx={RAYS_RADIUS}
              cy={RAYS_RADIUS}
              r={RAYS_RADIUS}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0.2} stopColor={GOLD.bright} />
              <Stop offset={0.92} stopColor={GOLD.bright} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS} fill="url(#light)" />
        </Svg>
      </Animated.View>
    </View>
  );
}

export function Stars({ progress }: { progress: Animated.Value }): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      {STARS.map(({ size, fill, moments, xs, ys }, index) => {
        const along = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
          progress.interpolate({ inputRange: moments, outputRange, extrapolate: 'clamp' });
        const opacity = along(FLIGHT.map((part) => Math.min(1, 10 * part, 4 * (1 - part))));
        const transform = [{ translateX: along(xs) }, { translateY: along(ys) }];
        return (
          <Animated.View key={index} style={[styles.star, { opacity, transform }]}>
            <Svg width={size} height={size}>
              <Path d={starPath(size / 2, size / 2, size / 2)} fill={fill} />
            </Svg>
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  star: { position: 'absolute' },
});
