// The balance, labelled when it is only the last one known.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blue } from '@/components/ui/Blue';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function BalanceCard(): ReactNode {
  const { t, format } = useLocale();
  const wallet = useWallet();
  const isOffline = useIsOffline();
  return (
    <Blue style={styles.card}>
      <View style={styles.top}>
        <Text variant="title" tone="onBlue">
          {t('wallet.balance')}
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
      {wallet ? (
        <Text testID="balance" variant="amount" tone="onBlue" maxFontSizeMultiplier={1.2}>
          {format.dinars(wallet.balanceIqd)}
        </Text>
      ) : (
        <Spinner tone="onBlue" />
      )}
      {isOffline && wallet && (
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
