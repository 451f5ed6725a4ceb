// A count of unread things.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { CentredLabel } from './CentredLabel';

const MAX_SHOWN = 99;

interface Props {
  count: number;
  colour: 'unread' | 'tabBadge';
  style?: ViewProps['style'];
}

export function CountBadge({ count, colour, style }: Props): ReactNode {
  const { t, format } = useLocale();
  if (count === 0) return null;
  const number = format.digits(count > MAX_SHOWN ? `${MAX_SHOWN}+` : count);
  return (
    <View
      role="img"
      aria-label={t('chats.unread', { number })}
      style={[styles.badge, { backgroundColor: INK[colour] }, style]}
    >
      <CentredLabel variant="badge" tone="onBlue" maxFontSizeMultiplier={1.3}>
        {number}
      </CentredLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: CORNER.round,
    justifyContent: 'center',
  },
});
