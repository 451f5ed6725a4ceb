// The member's own code, as a QR and in digits. It comes from the device, so it shows offline.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { qrTextOf } from '@domain/wallet/memberCode';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';

export function MemberCode({ size, amountIqd }: { size: number; amountIqd?: number }): ReactNode {
  const { t, format } = useLocale();
  const { account } = useMe();
  if (!account) return null;
  return (
    <View style={styles.code}>
      <QrCode
        label={t('wallet.myCode')}
        text={qrTextOf(account.memberCode, amountIqd)}
        size={size}
      />
      <Text
        testID="member-code"
        variant="cardTitle"
        align="center"
        selectable
        maxFontSizeMultiplier={1.5}
      >
        {format.code(account.memberCode, 4)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: SPACE.snug },
});
