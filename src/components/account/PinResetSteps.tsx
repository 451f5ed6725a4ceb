// Resets a forgotten PIN, signed in or not: a fresh code, then the wait or the new PIN.
import { useState, type ReactNode } from 'react';
import type { Address } from '@domain/account/address';
import { DONE, type Refusal, type Result } from '@domain/result';
import type { Instant } from '@domain/time';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/useAction';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import { RefusalNotice } from '../RefusalNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NewPinEntry } from './NewPinEntry';
import { SecretEntry } from './SecretEntry';

type Step =
  | { name: 'explaining'; setback?: Refusal }
  | { name: 'code'; address: Address }
  | { name: 'waiting'; readyAt: Instant }
  | { name: 'newPin'; address: Address; code: string };

const NEEDS_ANOTHER_CODE = ['code-expired', 'pin-reset-cancelled'];

interface Props {
  /** Where the code may be sent. */
  addresses: Address[];
  /** The code that begins the wait replaces any earlier one, and still signs in. */
  onCodeProven?(code: string): void;
  onLeave(): void;
}

export function PinResetSteps({ addresses, onCodeProven, onLeave }: Props): ReactNode {
  const { t, format } = useLocale();
  const toaster = useToaster();
  const { requestCode, resetPin } = useSignIn();
  const [step, setStep] = useState<Step>({ name: 'explaining' });

  const sending = useAction(async (address: Address) => {
    const sent = await requestCode(address);
    setStep(sent.ok ? { name: 'code', address } : { name: 'explaining', setback: sent });
    return sent;
  });

  async function prove(address: Address, code: string, newPin?: string): Promise<Result> {
    const answer = await resetPin({ address, code, newPin });
    if (!answer.ok) {
      if (answer.reason === 'pin-new-required') setStep({ name: 'newPin', address, code });
      if (NEEDS_ANOTHER_CODE.includes(answer.reason))
        setStep({ name: 'explaining', setback: answer });
      return answer;
    }
    onCodeProven?.(code);
    if (answer.value) setStep({ name: 'waiting', readyAt: answer.value.readyAt });
    else toaster.confirm(t('account.pinSaved'));
    return DONE;
  }

  switch (step.name) {
    case 'explaining':
      return (
        <>
          <Text>{t('pinReset.help')}</Text>
          <RefusalNotice refusal={step.setback ?? null} />
          {addresses.map((address) => (
            <Button
              key={address.kind}
              label={t(`pinReset.sendCode.${address.kind}`)}
              isBusy={sending.isBusy}
              onPress={() => sending.run(address)}
            />
          ))}
          <Button look="link" label={t('pinReset.remembered')} onPress={onLeave} />
        </>
      );
    case 'code':
      return (
        <>
          <Text tone="secondary">
            {t('account.codeHelp', { address: format.address(step.address) })}
          </Text>
          <SecretEntry
            kind="code"
            label={t('account.code')}
            submitLabel={t('account.verify')}
            onSubmit={(code) => prove(step.address, code)}
          />
          <Button
            look="link"
            label={t('pinReset.noCode')}
            onPress={() => setStep({ name: 'explaining' })}
          />
        </>
      );
    case 'waiting':
      return (
        <>
          <Text>{t('pinReset.waiting', { time: format.dateAndTime(step.readyAt) })}</Text>
          <Button label={t('common.done')} onPress={onLeave} />
        </>
      );
    case 'newPin':
      return (
        <NewPinEntry onChosen={(pin) => prove(step.address, step.code, pin)} onDone={onLeave} />
      );
  }
}
