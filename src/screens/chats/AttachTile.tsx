// One glass tile in the grid of things that can be attached.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Disc } from '@/components/ui/Disc';
import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import type { IconName } from '@/types/icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function AttachTile({ icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.cell}>
      <Glass style={styles.tile}>
        <Disc icon={icon} size={44} isBlue />
        <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: SPACE.tight },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACE.snug, paddingVertical: SPACE.listGutter },
});
