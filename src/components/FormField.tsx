// A field of a react-hook-form form, whose schema reports refusal codes.
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { refusalCodeOf } from '@domain/validation';
import { useLocale } from '@/i18n/locale';
import { Field, type FieldProps } from './ui/Field';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...rest
}: Props<Typed, Parsed>): ReactNode {
  const { explain } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const issue = fieldState.error && explain({ reason: refusalCodeOf(fieldState.error.message) });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={issue ?? error}
    />
  );
}
