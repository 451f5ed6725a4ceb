// Takes a new PIN twice.
import { useState, type ReactNode } from 'react';
import { DONE, refuse, type Result } from '@domain/result';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from '../ui/ErrorLine';
import { Text } from '../ui/Text';
import { SecretEntry } from './SecretEntry';

interface Props {
  onChosen(pin: string): Promise<Result> | Result;
  onDone?(): void;
}

export function NewPinEntry({ onChosen, onDone }: Props): ReactNode {
  const { t } = useLocale();
  const [first, setFirst] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);

  function takeFirst(pin: string): Result {
    setFirst(pin);
    setDidDiffer(false);
    return DONE;
  }

  function takeSecond(pin: string): Promise<Result> | Result {
    if (pin === first) return onChosen(pin);
    setFirst(null);
    setDidDiffer(true);
    return refuse('pin-mismatch');
  }

  const step = first === null ? 'newPin' : 'repeatPin';
  return (
    <>
      <Text tone="secondary">{t(`account.${step}Help`)}</Text>
      {didDiffer && <ErrorLine>{t('refusals.pin-mismatch')}</ErrorLine>}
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
