// One button in the toolbar of a selected message.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import type { IconName } from '@/types/icon';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

export function Tool({ icon, label, tone, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={toolStyles.tool}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="badge" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

export const toolStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tool: { flex: 1, minHeight: MIN_TARGET + 4, alignItems: 'center', justifyContent: 'center' },
});
