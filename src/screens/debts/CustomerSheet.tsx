// Adds a customer to the book, or changes one. It works offline.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { parseQuantity } from '@domain/debts/monthlyBills';
import { MAX_PAGES, parseCustomerName, type DebtPage } from '@domain/debts/page';
import { typedInput } from '@domain/validation';
import { FormField } from '@/components/FormField';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Sheet } from '@/components/ui/Sheet';
import { useBookActions, useDebtBook } from '@/hooks/debts/useDebtBook';
import { useOnce } from '@/hooks/useOnce';
import { useLocale } from '@/i18n/locale';

const formSchema = z.object({
  name: typedInput(parseCustomerName),
  quantity: typedInput(parseQuantity),
});

interface Props {
  /** Without one, a page is added. */
  page?: DebtPage;
  typedName?: string;
  onClose(): void;
  onRemove?(): void;
}

export function CustomerSheet({ page, typedName = '', onClose, onRemove }: Props): ReactNode {
  const { t, format } = useLocale();
  const { saveCustomer } = useBookActions();
  const isFull = useDebtBook().pages.length >= MAX_PAGES && !page;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: page?.name ?? typedName,
      quantity: page?.quantity ? format.decimal(page.quantity) : '',
    },
  });
  const save = useOnce((typed: z.output<typeof formSchema>) => {
    saveCustomer({ ...typed, isRemoved: false }, page?.id);
    onClose();
  });

  return (
    <Sheet
      title={t(page ? 'debts.editCustomer' : 'debts.addCustomer')}
      layout="form"
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('debts.name')} autoFocus={!page} />
      <FormField
        control={control}
        name="quantity"
        label={t('monthlyBills.quantity')}
        hint={t('monthlyBills.quantityHelp')}
        inputMode="decimal"
      />
      {isFull && <ErrorLine>{t('refusals.book-full')}</ErrorLine>}
      <Button
        label={t('common.save')}
        disabled={isFull}
        onPress={() => void handleSubmit(save)()}
      />
      {onRemove && <Button look="link" label={t('debts.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
