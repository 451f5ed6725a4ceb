// Takes an amount as Iraqis type it, and a note if the payment carries one.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { DONE, refuse, type Result } from '@domain/result';
import { refusalCodeOf, typedInput } from '@domain/validation';
import { parseAmount, suggestThousands } from '@domain/wallet/amount';
import { parseNote } from '@domain/wallet/note';
import { SPACE } from '@/config/metrics';
import type { RunningAction } from '@/hooks/useAction';
import { useCanStartPayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { DiscardGuard } from '../DiscardGuard';
import { FormField } from '../FormField';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/ErrorLine';
import { Pill } from '../ui/Pill';
import { AmountField } from './AmountField';

const QUICK_AMOUNTS_IQD = [5000, 10_000, 25_000, 50_000];

interface Typed {
  amountIqd: number;
  note: string;
}

interface Props {
  hint: string | undefined;
  initialIqd?: number;
  hasNote?: boolean;
  autoFocus?: boolean;
  amountLabel?: string;
  noteLabel?: string;
  /** For a form that asks for money, which nothing about the member's own wallet can hinder. */
  asking?: Partial<Pick<RunningAction<[]>, 'buttonLabel' | 'error' | 'isBusy'>> & { label: string };
  /** It can be filled in, but not yet sent. */
  isWaiting?: boolean;
  parse?(typed: string): Result<number>;
  /** What the amount comes to, said in place of the hint. */
  workOut?(amountIqd: number): string | undefined;
  precheck?(amountIqd: number): Result<unknown>;
  onSubmit(typed: Typed): void;
  /** A second thing to do with the amount, beside the first. */
  other?: { label: string; onSubmit(typed: Typed): void };
}

export function AmountForm(props: Props): ReactNode {
  const { hint, hasNote, autoFocus, amountLabel, noteLabel, asking, isWaiting = false } = props;
  const { parse = parseAmount, workOut, precheck = () => DONE, initialIqd, other } = props;
  const { t, format, explain } = useLocale();
  const canStartPayment = useCanStartPayment();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ amountIqd: typedInput(parse), note: typedInput(parseNote) })),
    defaultValues: { amountIqd: initialIqd ? format.grouped(initialIqd) : '', note: '' },
  });

  const { field, fieldState } = useController({ control, name: 'amountIqd' });
  const { ref, value: typedAmount, onChange, onBlur } = field;
  const amount = parse(typedAmount);
  const foreseen = amount.ok ? precheck(amount.value) : null;
  const suggestedIqd = suggestThousands(typedAmount);
  const problem = fieldState.error ? refuse(refusalCodeOf(fieldState.error.message)) : foreseen;
  const fill = (amountIqd: number): void =>
    setValue('amountIqd', format.grouped(amountIqd), { shouldValidate: true, shouldDirty: true });

  const submitTo = (onSubmit: Props['onSubmit']) => (): void =>
    void handleSubmit((typed) => {
      if (!foreseen?.ok) return;
      Keyboard.dismiss();
      onSubmit(typed);
    })();

  return (
    <>
      <DiscardGuard hasTyping={formState.isDirty} />
      <AmountField
        ref={ref}
        label={amountLabel ?? t('wallet.amount')}
        value={typedAmount}
        onChange={onChange}
        onBlur={onBlur}
        error={problem?.ok === false ? explain(problem) : null}
        hint={(amount.ok && workOut?.(amount.value)) || hint}
        autoFocus={autoFocus}
      />
      {suggestedIqd === null ? (
        <View style={styles.quick}>
          {QUICK_AMOUNTS_IQD.map((amountIqd) => (
            <Pill
              key={amountIqd}
              isStretched
              label={format.grouped(amountIqd)}
              onPress={() => fill(amountIqd)}
            />
          ))}
        </View>
      ) : (
        <Pill
          label={t('wallet.didYouMean', { amount: format.dinars(suggestedIqd) })}
          onPress={() => fill(suggestedIqd)}
        />
      )}
      {hasNote && (
        <FormField control={control} name="note" label={noteLabel ?? t('wallet.noteOptional')} />
      )}
      <ErrorLine>{asking?.error}</ErrorLine>
      <View style={styles.buttons}>
        {other && (
          <View style={styles.button}>
            <Button look="secondary" label={other.label} onPress={submitTo(other.onSubmit)} />
          </View>
        )}
        <View style={styles.button}>
          <Button
            label={asking?.buttonLabel?.(asking.label) ?? asking?.label ?? t('common.continue')}
            isBusy={asking?.isBusy}
            disabled={isWaiting || (!asking && !canStartPayment)}
            onPress={submitTo(props.onSubmit)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.snug },
  button: { flex: 1 },
  quick: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.tight },
});
