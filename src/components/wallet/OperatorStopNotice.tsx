// Says that the operator has paused all money, or frozen this wallet.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOperatorStop } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

export function OperatorStopNotice({ onLeave }: { onLeave?(): void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const stop = useOperatorStop();
  if (!stop) return null;

  function openHelp(): void {
    onLeave?.();
    navigation.navigate('Help');
  }

  const isPause = stop === 'money-paused';
  return (
    <Notice
      icon={isPause ? 'pause-circle-outline' : 'snow-outline'}
      tone="warning"
      text={t(`refusals.${stop}`)}
    >
      {!isPause && <Pill label={t('help.title')} onPress={openHelp} />}
    </Notice>
  );
}
