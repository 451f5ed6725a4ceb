// The most urgent of: a PIN set from a newer device, a new sign-in, and money with no PIN.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useSessions } from '@/hooks/account/useSessions';
import { useToday } from '@/hooks/useClock';
import { useHasMoney } from '@/hooks/wallet/useWallet';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

export function SecurityNotice(): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const { account } = useMe();
  const hasMoney = useHasMoney();
  const { newSignIn, acceptSignIn, canUndoPin } = useSessions();
  const notMe = (
    <Pill isBlue label={t('devices.notMe')} onPress={() => navigation.navigate('SecureAccount')} />
  );

  if (canUndoPin) {
    return (
      <Notice isInset icon="warning-outline" tone="danger" text={t('devices.pinNotice')}>
        {notMe}
      </Notice>
    );
  }
  if (newSignIn) {
    const text = t('devices.signInNotice', {
      device: isolate(newSignIn.deviceName || t('devices.unnamed')),
      time: format.brief(newSignIn.signedInAt, today),
    });
    return (
      <Notice isInset icon="phone-portrait-outline" tone="warning" text={text}>
        <Pill label={t('devices.wasMe')} onPress={() => acceptSignIn(newSignIn)} />
        {notMe}
      </Notice>
    );
  }
  if (!hasMoney || account?.hasPin !== false) return null;
  return (
    <Notice isInset icon="keypad-outline" tone="warning" text={t('safeguards.needsPin')}>
      <Pill isBlue label={t('account.createPin')} onPress={() => navigation.navigate('NewPin')} />
    </Notice>
  );
}
