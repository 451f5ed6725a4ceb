// An amount to be checked: in large figures, and in words beneath.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { amountInWords } from '@/i18n/amountInWords';
import { useLocale } from '@/i18n/locale';
import { Text } from '../ui/Text';

export function LargeAmount({ amountIqd }: { amountIqd: number }): ReactNode {
  const locale = useLocale();
  return (
    <View>
      <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
        {locale.format.dinars(amountIqd)}
      </Text>
      <Text variant="subtitle" tone="secondary" align="center">
        {amountInWords(amountIqd, locale)}
      </Text>
    </View>
  );
}
