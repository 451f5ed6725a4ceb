// A small capsule: blue for the chosen option or the next step, glass otherwise.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { SHADOWS, type Tone } from '@/config/palette';
import { Blue } from './Blue';
import { CentredLabel } from './CentredLabel';
import { Glass } from './Glass';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  onPress(): void;
  isBlue?: boolean;
  isBusy?: boolean;
  /** Takes its share of a row, in place of its padding. */
  isStretched?: boolean;
  tone?: Tone;
}

export function Pill({
  label,
  onPress,
  isBlue,
  isBusy,
  isStretched,
  tone = 'text',
  ...rest
}: Props): ReactNode {
  const Surface = isBlue ? Blue : Glass;
  const labelTone = isBlue ? 'onBlue' : tone;
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.target, isStretched && styles.stretched]}
    >
      <Surface style={[styles.pill, isBlue && styles.glowing, isStretched && styles.snug]}>
        {isBusy ? (
          <Spinner tone={labelTone} />
        ) : (
          <CentredLabel variant="label" tone={labelTone}>
            {label}
          </CentredLabel>
        )}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, paddingVertical: SPACE.tight, justifyContent: 'center' },
  pill: {
    minHeight: 35,
    minWidth: 48,
    paddingHorizontal: SPACE.listGutter,
    borderRadius: CORNER.round,
    justifyContent: 'center',
  },
  stretched: { flexGrow: 1 },
  snug: { paddingHorizontal: SPACE.snug },
  glowing: { boxShadow: SHADOWS.button },
});
