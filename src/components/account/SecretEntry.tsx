// Takes a code or a PIN and submits it on the sixth digit.
import { use, useEffect, useState, type ReactNode } from 'react';
import { parseSixDigits, SECRET_LENGTH } from '@domain/account/sixDigits';
import type { Refusal, Result } from '@domain/result';
import { usePinLock } from '@/hooks/account/usePinLock';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { Button } from '../ui/Button';
import { DigitBoxes } from '../ui/DigitBoxes';
import { ErrorLine } from '../ui/ErrorLine';
import { LockSheetContext } from '../ui/overlayContext';
import { PinLockNotice } from './PinLockNotice';

interface Props {
  kind: 'code' | 'pin';
  label: string;
  submitLabel: string;
  onSubmit(digits: string): Promise<Result<unknown>> | Result<unknown>;
  onDone?(): void;
}

export function SecretEntry({ kind, label, submitLabel, onSubmit, onDone }: Props): ReactNode {
  const { vibrate } = useDevice();
  const { isLocked } = usePinLock();
  const [digits, setDigits] = useState('');

  function onRefusal({ reason }: Refusal): void {
    vibrate('error');
    // After a network failure the digits stay, ready for "Try again".
    if (/\b(code|pin)-/.test(reason)) setDigits('');
  }

  const submit = useAction(
    async (typed: string) => {
      const secret = parseSixDigits(typed);
      return secret.ok ? onSubmit(secret.value) : secret;
    },
    { success: onDone, refusal: onRefusal },
  );

  // Closing the sheet would not call back a payment that has left, but would look as if it had.
  const lockSheet = use(LockSheetContext);
  useEffect(() => {
    lockSheet(submit.isBusy);
    return () => lockSheet(false);
  }, [lockSheet, submit.isBusy]);

  function onChange(typed: string): void {
    if (submit.isBusy || typed === digits) return;
    setDigits(typed);
    if (typed.length === SECRET_LENGTH) submit.run(typed);
    else submit.reset();
  }

  const wasLockedOut = submit.refusal?.reason === 'pin-locked';
  if (wasLockedOut && isLocked) return <PinLockNotice />;
  return (
    <>
      <DigitBoxes label={label} digits={digits} onChange={onChange} isSecret={kind === 'pin'} />
      {!wasLockedOut && <ErrorLine>{submit.error}</ErrorLine>}
      <Button
        label={submit.buttonLabel(submitLabel)}
        isBusy={submit.isBusy}
        onPress={() => submit.run(digits)}
      />
    </>
  );
}
