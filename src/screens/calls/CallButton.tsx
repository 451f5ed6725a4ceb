// A round control of a call, with its name beneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { IconName } from '@/types/icon';

interface Props {
  icon: IconName;
  label: string;
  size?: number;
  look?: 'accept' | 'hangUp';
  /** Makes it a switch. */
  isOn?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function CallButton({
  icon,
  label,
  size = 54,
  look,
  isOn,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.seat}>
        {look ? (
          <View style={[styles.solid, styles[look], { width: size, height: size }]}>
            <Icon name={icon} size={30} tone="onBlue" />
          </View>
        ) : (
          <Disc icon={icon} size={size} isBlue={isOn} />
        )}
      </View>
      <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACE.tight },
  seat: { minHeight: 64, justifyContent: 'center' },
  solid: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
  accept: { backgroundColor: INK.accept },
  hangUp: { backgroundColor: INK.hangUp, transform: [{ rotate: '135deg' }] },
});
