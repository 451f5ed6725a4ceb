// What can be done with the balance.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/ui/Disc';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { useCanMoveMoney, usePayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

function Action({
  icon,
  label,
  isBlue = true,
  ...press
}: { icon: IconName; label: string; isBlue?: boolean } & TouchableProps): ReactNode {
  return (
    <Touchable {...press} style={styles.action}>
      <Disc icon={icon} size={54} isBlue={isBlue} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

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
      <Action icon="paper-plane" label={t('wallet.send')} disabled={!canMoveMoney} onPress={send} />
      <Action icon="add" label={t('wallet.topUp')} onPress={() => navigation.navigate('TopUp')} />
      <Action
        icon="cash"
        label={t('wallet.withdraw')}
        disabled={!canMoveMoney}
        onPress={() => navigation.navigate(payment ? 'Payment' : 'Withdraw')}
      />
      <Action
        icon="scan-outline"
        isBlue={false}
        label={t('wallet.scan')}
        onPress={() => navigation.navigate('Scan', { side: 'scan' })}
      />
      <Action
        icon="qr-code-outline"
        isBlue={false}
        label={t('wallet.myCode')}
        onPress={() => navigation.navigate('Scan', { side: 'myCode' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: SPACE.tight, paddingHorizontal: 2 },
});
