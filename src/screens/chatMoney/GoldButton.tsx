// The main action on a money card's ground, where the blue gradient would not stand out.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CentredLabel } from '@/components/ui/CentredLabel';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { GOLD } from '@/config/palette';

interface Props {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function GoldButton({ label, disabled, onPress }: Props): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <CentredLabel variant="title" style={styles.label}>
        {label}
      </CentredLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACE.listGutter,
    borderRadius: CORNER.field,
    backgroundColor: GOLD.bright,
  },
  label: { color: GOLD.ink },
});
