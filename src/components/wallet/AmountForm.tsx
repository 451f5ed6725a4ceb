// Takes an amount as Iraqis type it, and a note if the payment carries one.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Result } from '@domain/result';
import { typedInput } from '@domain/validation';
import { parseAmount, suggestThousands } from '@domain/wallet/amount';
import { parseNote } from '@domain/wallet/note';
import { TYPE_SCALE } from '@/config/typography';
import { useCanStartPayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { DiscardGuard } from '../DiscardGuard';
import { FormField } from '../FormField';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const formSchema = z.object({ amountIqd: typedInput(parseAmount), note: typedInput(parseNote) });

interface Props {
  hint: string | undefined;
  hasNote?: boolean;
  autoFocus?: boolean;
  foresee(amountIqd: number): Result<unknown>;
  onSubmit(typed: z.infer<typeof formSchema>): void;
}

export function AmountForm({ hint, hasNote, autoFocus, foresee, onSubmit }: Props): ReactNode {
  const { t, format, explain } = useLocale();
  const canStartPayment = useCanStartPayment();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amountIqd: '', note: '' },
  });

  const typedAmount = useWatch({ control, name: 'amountIqd' });
  const amount = parseAmount(typedAmount);
  const foreseen = amount.ok ? foresee(amount.value) : null;
  const suggestedIqd = suggestThousands(typedAmount);

  const submit = handleSubmit((typed) => {
    if (!foreseen?.ok) return;
    Keyboard.dismiss();
    onSubmit(typed);
  });

  return (
    <>
      <DiscardGuard hasTyping={formState.isDirty} />
      <FormField
        control={control}
        name="amountIqd"
        label={t('wallet.amount')}
        error={foreseen?.ok === false ? explain(foreseen) : null}
        hint={hint}
        autoFocus={autoFocus}
        inputMode="numeric"
        after={<Text variant="title">{format.currency}</Text>}
        style={styles.amount}
      />
      {suggestedIqd !== null && (
        <Pill
          label={t('wallet.didYouMean', { amount: format.dinars(suggestedIqd) })}
          onPress={() =>
            setValue('amountIqd', format.grouped(suggestedIqd), { shouldValidate: true })
          }
        />
      )}
      {hasNote && <FormField control={control} name="note" label={t('wallet.noteOptional')} />}
      <Button
        label={t('common.continue')}
        disabled={!canStartPayment}
        onPress={() => void submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: TYPE_SCALE.digit.fontFamily, fontSize: TYPE_SCALE.digit.fontSize },
});
