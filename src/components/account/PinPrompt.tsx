// Gets the member's PIN for an action, first creating one if they have none.
import { useState, type ReactNode } from 'react';
import type { Result } from '@domain/result';
import { useMe } from '@/hooks/account/useMe';
import { usePinLock } from '@/hooks/account/usePinLock';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { MyPinReset } from './MyPinReset';
import { NewPinEntry } from './NewPinEntry';
import { PinLockNotice } from './PinLockNotice';
import { SecretEntry } from './SecretEntry';

interface Props {
  help?: string;
  onPin(pin: string): Promise<Result>;
  onDone(): void;
}

export function PinPrompt({ help, onPin, onDone }: Props): ReactNode {
  const { t } = useLocale();
  const createPin = useRequest('account.createPin');
  const { isLocked } = usePinLock();
  // Fixed on opening, or creating the PIN would swap the prompt in the middle of the action.
  const [hadPin] = useState(useMe().account?.hasPin);
  const [isForgotten, setForgotten] = useState(false);

  async function createThenAct(pin: string): Promise<Result> {
    const created = await createPin({ pin });
    return created.ok || created.reason === 'pin-already-set' ? onPin(pin) : created;
  }

  if (isForgotten) return <MyPinReset onLeave={() => setForgotten(false)} />;
  if (isLocked) return <PinLockNotice />;
  if (!hadPin) return <NewPinEntry onChosen={createThenAct} onDone={onDone} />;
  return (
    <>
      <Text tone="secondary">{help ?? t('account.currentPinHelp')}</Text>
      <SecretEntry
        kind="pin"
        label={t('account.pin')}
        submitLabel={t('account.confirm')}
        onSubmit={onPin}
        onDone={onDone}
      />
      <Button look="link" label={t('pinReset.forgot')} onPress={() => setForgotten(true)} />
    </>
  );
}
