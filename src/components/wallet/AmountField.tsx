// An amount in large figures, grouped as it is typed and spelled out beneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupAsTyped, readDinars } from '@domain/wallet/amount';
import { SPACE } from '@/config/metrics';
import { TYPE_SCALE } from '@/config/typography';
import { amountInWords } from '@/i18n/amountInWords';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from '../ui/ErrorLine';
import { Input, type InputProps } from '../ui/Input';
import { Text } from '../ui/Text';

interface Props extends Pick<InputProps, 'autoFocus' | 'onBlur' | 'ref'> {
  label: string;
  value: string;
  error: string | null;
  hint: string | undefined;
  onChange(typed: string): void;
}

export function AmountField({ label, value, error, hint, onChange, ...input }: Props): ReactNode {
  const locale = useLocale();
  const { format } = locale;
  const amount = readDinars(value);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Input
        {...input}
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(groupAsTyped(typed, value, format.grouped))}
        isInvalid={error !== null}
        inputMode="numeric"
        maxFontSizeMultiplier={1.2}
        after={<Text variant="barTitle">{format.currency}</Text>}
        style={styles.figures}
      />
      {amount.ok && (
        <Text variant="label" tone="link" align="center">
          {amountInWords(amount.value, locale)}
        </Text>
      )}
      <ErrorLine>{error}</ErrorLine>
      {!error && hint !== undefined && (
        <Text variant="subtitle" tone="secondary" align="center">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  figures: {
    paddingVertical: SPACE.tight,
    fontFamily: TYPE_SCALE.amount.fontFamily,
    fontSize: TYPE_SCALE.amount.fontSize,
    textAlign: 'center',
  },
});
