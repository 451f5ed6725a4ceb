// A labelled input, with its error or hint beneath it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import { ErrorLine } from './ErrorLine';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface FieldProps extends InputProps {
  label: string;
  error?: string | null;
  hint?: string;
  hintTone?: Tone;
}

export function Field({
  label,
  error,
  hint,
  hintTone = 'secondary',
  ...rest
}: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Input aria-label={label} isInvalid={Boolean(error)} {...rest} />
      <ErrorLine>{error}</ErrorLine>
      {!error && hint !== undefined && (
        <Text variant="subtitle" tone={hintTone}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
});
