// What can be done with the balance.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/ui/Disc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { useCanMoveMoney, usePayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function WalletActions(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const canMoveMoney = useCanMoveMoney();
  const { payment } = usePayment();

  // Someone about to repeat a payment that seemed to fail sees how it ended first.
  function send(): void {
    if (payment) navigation.navigate('Payment');
    else navigation.navigate('ContactList', { toDo: 'pay' });
  }

  return (
    <View style={styles.row}>
      <Touchable disabled={!canMoveMoney} onPress={send} style={styles.action}>
        <Disc icon="paper-plane" size={64} isBlue />
        <Text variant="label" align="center">
          {t('wallet.send')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  action: { alignItems: 'center', gap: SPACE.tight },
});
