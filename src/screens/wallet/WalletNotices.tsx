// What limits the wallet just now, and the advice to add an e-mail address once it holds money.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { activeCap } from '@domain/wallet/wallet';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { UnfreezeSheet } from '@/components/wallet/UnfreezeSheet';
import { useMe } from '@/hooks/account/useMe';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useRoughNow } from '@/hooks/useClock';
import { useIsFrozen, useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function FreezeNotice(): ReactNode {
  const { t } = useLocale();
  const [isUnfreezing, setUnfreezing] = useState(false);
  return (
    <>
      {useIsFrozen() && (
        <Notice icon="snow-outline" text={t('refusals.wallet-frozen')}>
          <Pill isBlue label={t('safeguards.unfreeze')} onPress={() => setUnfreezing(true)} />
        </Notice>
      )}
      {isUnfreezing && <UnfreezeSheet onClose={() => setUnfreezing(false)} />}
    </>
  );
}

export function WalletAdvice(): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const now = useRoughNow();
  const wallet = useWallet();
  const { account } = useMe();
  const { hidesMailAdvice, choose } = usePreferences();
  const cap = wallet && activeCap(wallet, now);
  if (cap) {
    const terms = { amount: format.dinars(cap.leftIqd), time: format.dateAndTime(cap.until) };
    return <Notice icon="time-outline" tone="warning" text={t('safeguards.capped', terms)} />;
  }
  if (!wallet?.balanceIqd || !account?.hasPin || account.email || hidesMailAdvice) return null;
  return (
    <Notice icon="mail-outline" text={t('safeguards.addMail')}>
      <Pill label={t('safeguards.notNow')} onPress={() => choose({ hidesMailAdvice: true })} />
      <Pill
        isBlue
        label={t('safeguards.addMailAction')}
        onPress={() => navigation.navigate('Address', { kind: 'email' })}
      />
    </Notice>
  );
}
