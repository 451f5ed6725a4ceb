// A balance or a float on its blue card, labelled when it is only the last one known.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useIsOffline } from '@/hooks/useIsOffline';
import { amountInWords } from '@/i18n/amountInWords';
import { useLocale } from '@/i18n/locale';
import { Blue } from '../ui/Blue';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  testID: string;
  label: string;
  amountIqd: number | null;
  remark?: string;
  offlineHelp?: string;
}

const HIDDEN = '••••••';

export function AmountCard({ testID, label, amountIqd, remark, offlineHelp }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { hidesBalance, choose } = usePreferences();
  const figures = amountIqd === null ? '–' : format.dinars(amountIqd);
  const isOffline = useIsOffline();
  return (
    <Blue style={styles.card}>
      <View style={styles.top}>
        <Text variant="title" tone="onBlue" style={styles.label}>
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
        <Touchable
          aria-label={t(hidesBalance ? 'wallet.showBalance' : 'wallet.hideBalance')}
          onPress={() => choose({ hidesBalance: !hidesBalance })}
          style={styles.eye}
        >
          <Icon name={hidesBalance ? 'eye-outline' : 'eye-off-outline'} size={22} tone="onBlue" />
        </Touchable>
      </View>
      {amountIqd === null && !isOffline ? (
        <Spinner tone="onBlue" />
      ) : (
        <Text testID={testID} variant="amount" tone="onBlue" maxFontSizeMultiplier={1.2}>
          {hidesBalance ? HIDDEN : figures}
        </Text>
      )}
      {amountIqd !== null && amountIqd > 0 && !hidesBalance && (
        <Text variant="subtitle" tone="onBlue">
          {amountInWords(amountIqd, locale)}
        </Text>
      )}
      {remark !== undefined && !hidesBalance && (
        <Text variant="label" tone="onBlue">
          {remark}
        </Text>
      )}
      {isOffline && amountIqd !== null && (
        <Text variant="subtitle" tone="onBlue">
          {offlineHelp ?? t('wallet.offlineHelp')}
        </Text>
      )}
    </Blue>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 122,
    gap: SPACE.tight,
    paddingHorizontal: SPACE.insideCard,
    paddingVertical: SPACE.listGutter,
    borderRadius: CORNER.card,
    boxShadow: SHADOWS.button,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.betweenRows },
  label: { flex: 1 },
  eye: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    margin: -SPACE.betweenRows,
    alignItems: 'center',
    justifyContent: 'center',
  },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.betweenRows,
    borderRadius: CORNER.round,
    backgroundColor: INK.shade,
  },
});
