// Runs something that can be refused: one at a time, with its busy state and its refusal in words.
import { useRef, useState } from 'react';
import { isTransient, refuse, type Refusal, type Result } from '@domain/result';
import { useAppServices } from '@/context/services';
import { useLocale } from '@/i18n/locale';

export interface RunningAction<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
  refusal: Refusal | null;
  error: string | null;
  /** `label`, or "Try again" after no answer or a server fault. */
  buttonLabel(label: string): string;
  reset(): void;
}

export function useAction<Args extends unknown[], Value>(
  act: (...args: Args) => Promise<Result<Value>>,
  on: { success?(value: Value): void; refusal?(refusal: Refusal): void } = {},
): RunningAction<Args> {
  const { device } = useAppServices();
  const { t, explain } = useLocale();
  const [isBusy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  // State would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setRefusal(null);
    const result = await act(...args).catch((error: unknown) => {
      device.reportError(error);
      return refuse('unexpected');
    });
    isRunning.current = false;
    setBusy(false);
    if (result.ok) return on.success?.(result.value);
    setRefusal(result);
    on.refusal?.(result);
  }

  return {
    run: (...args) => void run(...args),
    isBusy,
    refusal,
    error: refusal && explain(refusal),
    buttonLabel: (label) => (isTransient(refusal?.reason) ? t('common.tryAgain') : label),
    reset: () => setRefusal(null),
  };
}
