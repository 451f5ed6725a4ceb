// Shows on every signed-in device that the PIN is being reset, so that its owner can stop a thief.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { pendingReset, type PinReset } from '@domain/account/pinReset';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useLastPassed, useNow } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

function PendingReset({ readyAt }: PinReset): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const toaster = useToaster();
  const cancelPinReset = useRequest('account.cancelPinReset');
  const isReady = useLastPassed([readyAt]) === readyAt;
  const cancelling = useAction(() => cancelPinReset({}), {
    success: () => toaster.confirm(t('pinReset.cancelled')),
    refusal: toaster.explain,
  });
  const text = isReady
    ? t('pinReset.readyNotice')
    : t('pinReset.pendingNotice', { time: format.dateAndTime(readyAt) });
  return (
    <Notice isInset icon="key-outline" tone="warning" text={text}>
      <Pill label={t('pinReset.cancel')} isBusy={cancelling.isBusy} onPress={cancelling.run} />
      {isReady && (
        <Pill
          isBlue
          label={t('pinReset.finish')}
          onPress={() => navigation.navigate('ForgotPin')}
        />
      )}
    </Notice>
  );
}

export function PinResetNotice(): ReactNode {
  const now = useNow();
  const reset = pendingReset(useMe().account?.pinReset ?? null, now());
  return reset && <PendingReset {...reset} />;
}
