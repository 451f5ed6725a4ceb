// Takes the first and the last day of a statement.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { refusalCodeOf, typedInput } from '@domain/validation';
import { datesSchema, parseDate, type Dates } from '@domain/wallet/statement';
import { DateField } from '@/components/DateField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/i18n/locale';

const formSchema = z
  .object({ from: typedInput(parseDate), to: typedInput(parseDate) })
  .pipe(datesSchema);

interface Props {
  dates: Dates;
  onChoose(dates: Dates): void;
  onClose(): void;
}

export function DatesSheet({ dates, onChoose, onClose }: Props): ReactNode {
  const { t, explain } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: dates,
  });
  return (
    <Sheet title={t('statement.dates.other')} layout="form" onClose={onClose}>
      {(['from', 'to'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={t(`statement.${name}`)}
              value={value}
              onChange={onChange}
              error={error && explain({ reason: refusalCodeOf(error.message) })}
            />
          )}
        />
      ))}
      <Button label={t('statement.show')} onPress={() => void handleSubmit(onChoose)()} />
    </Sheet>
  );
}
