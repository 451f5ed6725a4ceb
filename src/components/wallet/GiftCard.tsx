// A gift inside its bubble. It springs into view, and again when it is pressed.
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import type { Gift } from '@domain/wallet/gift';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GiftIcon } from './GiftIcon';

interface Props {
  gift: Gift;
  isMine: boolean;
  onLongPress?(): void;
}

async function springIn(growth: Animated.Value): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  growth.setValue(0.4);
  Animated.spring(growth, { toValue: 1, friction: 3, useNativeDriver: true }).start();
}

export function GiftCard({ gift, isMine, onLongPress }: Props): ReactNode {
  const { t, format, language } = useLocale();
  const { vibrate } = useDevice();
  const [growth] = useState(() => new Animated.Value(1));
  const rotate = growth.interpolate({ inputRange: [0, 1], outputRange: ['-40deg', '0deg'] });
  const tone = isMine ? 'text' : 'onBlue';
  useEffect(() => void springIn(growth), [growth]);

  function replay(): void {
    vibrate('success');
    void springIn(growth);
  }

  return (
    <Touchable onPress={replay} onLongPress={onLongPress} style={styles.card}>
      <View style={styles.plate}>
        <Animated.View style={{ transform: [{ scale: growth }, { rotate }] }}>
          <GiftIcon iconKey={gift.iconKey} size={76} />
        </Animated.View>
      </View>
      <Text variant="label" tone={tone} align="center">
        {t('gifts.named', { gift: gift.names[language] })}
      </Text>
      <Text variant="cardTitle" tone={tone} align="center">
        {format.dinars(gift.priceIqd)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 150, alignItems: 'center' },
  plate: {
    marginVertical: SPACE.snug,
    padding: SPACE.listGutter,
    borderRadius: CORNER.round,
    backgroundColor: INK.white,
    boxShadow: SHADOWS.glow,
  },
});
