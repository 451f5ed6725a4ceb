// A full-width button. While busy it shows a spinner and ignores presses.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { Blue } from './Blue';
import { CentredLabel } from './CentredLabel';
import { Glass } from './Glass';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { Surface: Blue, tone: 'onBlue' },
  secondary: { Surface: Glass, tone: 'text' },
  destructive: { Surface: View, tone: 'onBlue' },
  link: { Surface: View, tone: 'link' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, look = 'primary', isBusy, disabled }: Props): ReactNode {
  const { Surface, tone } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
    >
      <Surface style={[styles.surface, styles[look]]}>
        {isBusy ? (
          <Spinner tone={tone} />
        ) : (
          <CentredLabel variant="title" tone={tone}>
            {label}
          </CentredLabel>
        )}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 48,
    borderRadius: CORNER.field,
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { boxShadow: SHADOWS.button },
  secondary: {},
  destructive: { backgroundColor: INK.destructive },
  link: { minHeight: MIN_TARGET },
});
