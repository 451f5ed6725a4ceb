// A balance or a float on its blue card, labelled when it is only the last one known.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { Blue } from '../ui/Blue';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface Props {
  testID: string;
  label: string;
  amountIqd: number | null;
  remark?: string;
}

export function AmountCard({ testID, label, amountIqd, remark }: Props): ReactNode {
  const { t, format } = useLocale();
  const isOffline = useIsOffline();
  return (
    <Blue style={styles.card}>
      <View style={styles.top}>
        <Text variant="title" tone="onBlue">
          {label}
        </Text>
        {isOffline && (
          <View style={styles.offline}>
            <Icon name="cloud-offline-outline" size={15} tone="onBlue" />
            <Text variant="label" tone="onBlue">
              {t('common.offline')}
            </Text>
          </View>
        )}
      </View>
      {amountIqd === null && !isOffline ? (
        <Spinner tone="onBlue" />
      ) : (
        <Text testID={testID} variant="amount" tone="onBlue" maxFontSizeMultiplier={1.2}>
          {amountIqd === null ? '–' : format.dinars(amountIqd)}
        </Text>
      )}
      {remark !== undefined && (
        <Text variant="label" tone="onBlue">
          {remark}
        </Text>
      )}
      {isOffline && amountIqd !== null && (
        <Text variant="subtitle" tone="onBlue">
          {t('wallet.offlineHelp')}
        </Text>
      )}
    </Blue>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 122,
    gap: SPACE.snug,
    padding: SPACE.insideCard,
    borderRadius: CORNER.card,
    boxShadow: SHADOWS.button,
  },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.betweenRows,
    borderRadius: CORNER.round,
    backgroundColor: INK.shade,
  },
});
