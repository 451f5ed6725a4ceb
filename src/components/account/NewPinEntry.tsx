// Takes a new PIN twice.
import { useState, type ReactNode } from 'react';
import { checkPinStrength } from '@domain/account/pinStrength';
import { refuse, type Refusal, type Result } from '@domain/result';
import { useBirthDate } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from '../ui/ErrorLine';
import { Text } from '../ui/Text';
import { SecretEntry } from './SecretEntry';

interface Props {
  onChosen(pin: string): Promise<Result> | Result;
  onDone?(): void;
}

export function NewPinEntry({ onChosen, onDone }: Props): ReactNode {
  const { t, explain } = useLocale();
  const birthDate = useBirthDate();
  const [first, setFirst] = useState<string | null>(null);
  const [setback, setSetback] = useState<Refusal | null>(null);

  function takeFirst(pin: string): Result {
    const strength = checkPinStrength(pin, birthDate);
    if (strength.ok) setFirst(pin);
    setSetback(null);
    return strength;
  }

  async function takeSecond(pin: string): Promise<Result> {
    const chosen = pin === first ? await onChosen(pin) : refuse('pin-mismatch');
    // Before sign-in, only the server knows the birth date.
    if (!chosen.ok && ['pin-mismatch', 'pin-birth-date'].includes(chosen.reason)) {
      setFirst(null);
      setSetback(chosen);
    }
    return chosen;
  }

  const step = first === null ? 'newPin' : 'repeatPin';
  return (
    <>
      <Text tone="secondary">{t(`account.${step}Help`)}</Text>
      {setback && <ErrorLine>{explain(setback)}</ErrorLine>}
      <SecretEntry
        key={step}
        kind="pin"
        label={t(`account.${step}`)}
        {...(first === null
          ? { submitLabel: t('common.continue'), onSubmit: takeFirst }
          : { submitLabel: t('account.confirm'), onSubmit: takeSecond, onDone })}
      />
    </>
  );
}
