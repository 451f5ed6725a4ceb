// Covers the app while it is locked. A call that comes in opens above it, and can be answered.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { OverEverything } from '@/components/ui/OverEverything';
import { Scroller } from '@/components/ui/Scroller';
import { useLockPhase, useUnlock } from '@/hooks/account/useAppLock';
import { useLocale } from '@/i18n/locale';
import { Mark } from './Mark';

function UnlockCard(): ReactNode {
  const { t } = useLocale();
  const unlock = useUnlock();
  const askAtOnce = useEffectEvent(unlock.run);
  useEffect(() => askAtOnce(), []);
  return (
    <Card title={t('privacy.locked')} help={t('privacy.lockedHelp')}>
      <ErrorLine>{unlock.error}</ErrorLine>
      <Button label={t('privacy.unlock')} isBusy={unlock.isBusy} onPress={unlock.run} />
    </Card>
  );
}

export function LockLayer(): ReactNode {
  const { t } = useLocale();
  const phase = useLockPhase();
  if (phase === 'open') return null;
  return (
    // The outer backdrop covers the frames before the phone has presented the inner one.
    <Backdrop style={StyleSheet.absoluteFill}>
      <OverEverything label={t('privacy.locked')} onBack={() => BackHandler.exitApp()}>
        <Backdrop style={StyleSheet.absoluteFill}>
          <Scroller layout="centred">
            <Mark />
            {phase === 'locked' && <UnlockCard />}
          </Scroller>
        </Backdrop>
      </OverEverything>
    </Backdrop>
  );
}
