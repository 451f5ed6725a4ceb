// The opening of an Eidiya: the seal breaks, the note rises, lanterns swing and stars fall.
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { GiftIcon } from '@/components/wallet/GiftIcon';
import { SPACE } from '@/config/metrics';
import { GOLD } from '@/config/palette';
import { EidEnvelope } from './EidEnvelope';
import { Rays, Stars } from './Festivity';

const LANTERNS = [
  { place: { start: 14 }, cord: 34, size: 58, swing: 16 },
  { place: { end: 14 }, cord: 12, size: 50, swing: -20 },
];

interface Props {
  progress: Animated.Value;
  amountIqd: number;
  label: string;
  onPress?(): void;
}

export function EidScene({ progress, amountIqd, label, onPress }: Props): ReactNode {
  const envelope = <EidEnvelope progress={progress} amountIqd={amountIqd} />;
  return (
    <View style={styles.scene}>
      <Rays progress={progress} />
      {LANTERNS.map(({ place, cord, size, swing }) => {
        const rotate = progress.interpolate({
          inputRange: [0, 0.2, 0.35, 0.55, 0.72, 0.88, 1],
          outputRange: [0, 0, 1, -0.7, 0.4, -0.2, 0].map((part) => `${part * swing}deg`),
        });
        return (
          <Animated.View key={size} style={[styles.lantern, place, { transform: [{ rotate }] }]}>
            <View style={[styles.cord, { height: cord }]} />
            <GiftIcon iconKey="lantern" size={size} />
          </Animated.View>
        );
      })}
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()}>
          {envelope}
        </Touchable>
      ) : (
        envelope
      )}
      <Stars progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    height: 316,
    marginTop: -SPACE.snug,
    marginHorizontal: -SPACE.listGutter,
    paddingBottom: SPACE.formGutter,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  lantern: { position: 'absolute', top: 0, alignItems: 'center', transformOrigin: 'top' },
  cord: { width: 1.5, marginBottom: -SPACE.tight, backgroundColor: GOLD.bright },
});
