// The gold mark of money that has really moved. Nothing that a member writes is ever drawn with it.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, RIM_WIDTH } from '@/config/metrics';
import { GOLD } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

export function MoneySeal({ size }: { size: number }): ReactNode {
  const { t } = useLocale();
  return (
    <View
      role="img"
      aria-label={t('wallet.seal')}
      style={[styles.seal, { width: size, height: size }]}
    >
      <Ionicons aria-hidden name="wallet" size={Math.round(size * 0.56)} color={GOLD.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  seal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RIM_WIDTH,
    borderColor: GOLD.ink,
    borderRadius: CORNER.round,
    backgroundColor: GOLD.bright,
  },
});
