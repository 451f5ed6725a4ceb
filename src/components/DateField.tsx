// Day, month and year, typed rather than scrolled to. The value is `year-month-day`.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { foldTyped } from '@domain/text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from './ui/ErrorLine';
import { Input } from './ui/Input';
import { Text } from './ui/Text';

const PARTS = ['day', 'month', 'year'] as const;
const PART_LENGTH = { day: 2, month: 2, year: 4 };

interface Props {
  label: string;
  hint?: string;
  value: string;
  onChange(value: string): void;
  error: string | undefined;
}

export function DateField({ label, hint, value, onChange, error }: Props): ReactNode {
  const { t } = useLocale();
  const [year = '', month = '', day = ''] = value.split('-');
  const parts = { day, month, year };

  function changePart(part: (typeof PARTS)[number], typed: string): void {
    const digits = foldTyped(typed).replace(/\D/g, '').slice(0, PART_LENGTH[part]);
    const changed = { ...parts, [part]: digits };
    onChange(`${changed.year}-${changed.month}-${changed.day}`);
  }

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.parts}>
        {PARTS.map((part) => (
          <Input
            key={part}
            aria-label={t(`account.${part}`)}
            placeholder={t(`account.${part}`)}
            value={parts[part]}
            onChangeText={(typed) => changePart(part, typed)}
            inputMode="numeric"
            isInvalid={error !== undefined}
            frameStyle={styles.part}
            style={styles.centred}
          />
        ))}
      </View>
      <ErrorLine>{error}</ErrorLine>
      {hint !== undefined && (
        <Text variant="subtitle" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  parts: { flexDirection: 'row', gap: SPACE.snug },
  part: { flex: 1, paddingHorizontal: SPACE.tight },
  centred: { textAlign: 'center' },
});
