// Beside the Wallet's title: the way to its limits, and to Activity.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityButton } from '@/components/ActivityButton';
import { Pill } from '@/components/ui/Pill';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

export function WalletButtons(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <View style={styles.row}>
      <Pill label={t('limits.open')} onPress={() => navigation.navigate('Limits')} />
      <ActivityButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
