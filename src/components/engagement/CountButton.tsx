// An icon to press, with how many have done so.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import { compactCount } from '@/i18n/compactCount';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export type ButtonsLayout = 'column' | 'row';

interface Props {
  icon: IconName;
  label: string;
  layout: ButtonsLayout;
  count?: number;
  tone?: Tone;
  onPress(): void;
}

export function CountButton({
  icon,
  label,
  layout,
  count,
  tone = 'text',
  onPress,
}: Props): ReactNode {
  const locale = useLocale();
  const number = count === undefined ? null : compactCount(count, locale);

  return (
    <Touchable
      aria-label={number ? locale.t('engagement.counted', { label, number }) : label}
      onPress={onPress}
      style={[styles.button, styles[layout]]}
    >
      <Icon name={icon} size={layout === 'column' ? 30 : 24} tone={tone} />
      {number && (
        <Text
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={count === 0 && styles.none}
        >
          {number}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A corner gives it a background on Android, without which a tap also reaches the reel beneath.
  column: { borderRadius: CORNER.small },
  // An Arabic zero would pass for a speck. Its room is kept, so the first like moves nothing.
  none: { opacity: 0 },
  row: { flexDirection: 'row', gap: SPACE.tight, paddingHorizontal: SPACE.tight },
});
