// The member's own code, as a QR and in digits. It comes from the device, so it shows offline.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { qrTextOf } from '@domain/wallet/memberCode';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';

export function MemberCode({ size, amountIqd }: { size: number; amountIqd?: number }): ReactNode {
  const { t, format } = useLocale();
  const { account } = useMe();
  if (!account) return null;
  return (
    <View style={styles.code}>
      <View role="img" aria-label={t('wallet.myCode')} style={styles.quietZone}>
        <QRCode value={qrTextOf(account.memberCode, amountIqd)} size={size} />
      </View>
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
  // Scanners need white around a QR, in dark mode too.
  quietZone: { padding: SPACE.formGutter, borderRadius: CORNER.field, backgroundColor: INK.white },
});
