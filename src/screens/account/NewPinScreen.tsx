// Creates the PIN, or changes it.
import { useState, type ReactNode } from 'react';
import { DONE, type Result } from '@domain/result';
import { NewPinEntry } from '@/components/account/NewPinEntry';
import { PinPrompt } from '@/components/account/PinPrompt';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { useMe } from '@/hooks/account/useMe';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function NewPinScreen({ navigation }: ScreenProps<'NewPin'>): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const changePin = useRequest('account.changePin');
  const createPin = useRequest('account.createPin');
  const [isChange] = useState(useMe().account?.hasPin);
  const [newPin, setNewPin] = useState<string | null>(null);

  function finish(): void {
    toaster.confirm(t('account.pinSaved'));
    navigation.goBack();
  }

  // The current PIN is asked for last, so that mistyping it does not undo the other two steps.
  function keepNewPin(pin: string): Result {
    setNewPin(pin);
    return DONE;
  }

  return (
    <SubPage title={t(isChange ? 'account.changePin' : 'account.createPin')}>
      <Scroller layout="form">
        <Card>
          {!isChange && <NewPinEntry onChosen={(pin) => createPin({ pin })} onDone={finish} />}
          {isChange && newPin === null && <NewPinEntry onChosen={keepNewPin} />}
          {newPin !== null && (
            <PinPrompt
              help={t('account.oldPinHelp')}
              onPin={(pin) => changePin({ pin, newPin })}
              onDone={finish}
            />
          )}
        </Card>
      </Scroller>
    </SubPage>
  );
}
