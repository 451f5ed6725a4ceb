// "This wasn't me": shuts every newer device out, and replaces a first PIN that one of them set.
import type { ReactNode } from 'react';
import { NewPinEntry } from '@/components/account/NewPinEntry';
import { PinPrompt } from '@/components/account/PinPrompt';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useSessions } from '@/hooks/account/useSessions';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { FreezeRow } from './FreezeRow';

export function SecureAccountScreen({ navigation }: ScreenProps<'SecureAccount'>): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const undoPin = useRequest('account.undoPin');
  const rejectSignIn = useRequest('account.rejectSignIn');
  const { canUndoPin } = useSessions();

  function finish(): void {
    toaster.confirm(t('devices.secured'));
    navigation.goBack();
  }

  return (
    <SubPage title={t('devices.secure')}>
      <Scroller layout="form">
        <Card>
          <Text>{t(canUndoPin ? 'devices.undoHelp' : 'devices.secureHelp')}</Text>
          {canUndoPin ? (
            <NewPinEntry onChosen={(newPin) => undoPin({ newPin })} onDone={finish} />
          ) : (
            <PinPrompt onPin={(pin) => rejectSignIn({ pin })} onDone={finish} />
          )}
        </Card>
        <FreezeRow />
      </Scroller>
    </SubPage>
  );
}
