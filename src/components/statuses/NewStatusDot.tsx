// The dot on the Statuses tab.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useRingGroups } from '@/hooks/statuses/useRings';
import { useLocale } from '@/i18n/locale';

export function NewStatusDot(): ReactNode {
  const { t } = useLocale();
  return (
    useRingGroups()?.new && (
      <View role="img" aria-label={t('statuses.groups.new')} style={styles.dot} />
    )
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: 13,
    height: 13,
    borderWidth: 1.5,
    borderColor: INK.white,
    borderRadius: CORNER.round,
    backgroundColor: INK.unread,
  },
});
