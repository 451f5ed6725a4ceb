// A small capsule: blue for the chosen option or the next step, glass otherwise.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { SHADOWS, type Tone } from '@/config/palette';
import { Blue } from './Blue';
import { Glass } from './Glass';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  onPress(): void;
  isBlue?: boolean;
  isBusy?: boolean;
  tone?: Tone;
}

export function Pill({ label, onPress, isBlue, isBusy, tone = 'text', ...rest }: Props): ReactNode {
  const Surface = isBlue ? Blue : Glass;
  const labelTone = isBlue ? 'onBlue' : tone;
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={isBusy ? undefined : () => onPress()}
      style={styles.target}
    >
      <Surface style={[styles.pill, isBlue && styles.glowing]}>
        {isBusy ? (
          <Spinner tone={labelTone} />
        ) : (
          <Text variant="label" tone={labelTone} align="center">
            {label}
          </Text>
        )}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 35,
    minWidth: 64,
    paddingHorizontal: 18,
    borderRadius: CORNER.round,
    justifyContent: 'center',
  },
  glowing: { boxShadow: SHADOWS.button },
});
