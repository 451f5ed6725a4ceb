// Takes the amount and the note of a payment to one person.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { typedInput } from '@domain/validation';
import { parseAmount, suggestThousands } from '@domain/wallet/amount';
import type { TransferDetails } from '@domain/wallet/contracts';
import { parseNote } from '@domain/wallet/note';
import { spendableIqd } from '@domain/wallet/wallet';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PersonRow } from '@/components/people/PersonRow';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Scroller } from '@/components/ui/Scroller';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/config/typography';
import { usePerson } from '@/hooks/people/usePerson';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTransfer } from '@/hooks/wallet/useTransfer';
import { useCanMoveMoney, usePayment, useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ConfirmTransferSheet } from './ConfirmTransferSheet';
import { PaymentNotice } from './PaymentNotice';

const formSchema = z.object({ amountIqd: typedInput(parseAmount), note: typedInput(parseNote) });

export function SendMoneyScreen({ route }: ScreenProps<'SendMoney'>): ReactNode {
  const { payeeId } = route.params;
  const { t, format, explain } = useLocale();
  const payee = usePerson(payeeId);
  const wallet = useWallet();
  const isOffline = useIsOffline();
  const canMoveMoney = useCanMoveMoney();
  const { payment } = usePayment();
  const { foresee } = useTransfer();
  const [toConfirm, setToConfirm] = useState<TransferDetails | null>(null);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amountIqd: '', note: '' },
  });

  const typedAmount = useWatch({ control, name: 'amountIqd' });
  const amount = parseAmount(typedAmount);
  const foreseen = amount.ok ? foresee({ payeeId, amountIqd: amount.value, note: '' }) : null;
  const suggestedIqd = suggestThousands(typedAmount);

  const submit = handleSubmit((details) => {
    if (!foreseen?.ok) return;
    Keyboard.dismiss();
    setToConfirm({ payeeId, ...details });
  });

  return (
    <SubPage title={t('wallet.sendMoney')}>
      <DiscardGuard hasTyping={formState.isDirty} />
      <Scroller layout="rows">
        {payee ? <PersonRow person={payee} /> : <SkeletonRows count={1} />}
        {isOffline && (
          <Notice icon="cloud-offline-outline" tone="warning" text={t('refusals.offline')} />
        )}
        <PinLockNotice />
        <PaymentNotice />
        <Card>
          <FormField
            control={control}
            name="amountIqd"
            label={t('wallet.amount')}
            error={foreseen?.ok === false ? explain(foreseen) : null}
            hint={
              wallet
                ? t('wallet.available', { amount: format.dinars(spendableIqd(wallet)) })
                : undefined
            }
            autoFocus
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
          <FormField control={control} name="note" label={t('wallet.noteOptional')} />
          <Button
            label={t('common.continue')}
            disabled={!canMoveMoney || !payee || payment !== null}
            onPress={() => void submit()}
          />
        </Card>
      </Scroller>
      {toConfirm && payee && (
        <ConfirmTransferSheet
          payee={payee}
          details={toConfirm}
          onClose={() => setToConfirm(null)}
        />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: TYPE_SCALE.digit.fontFamily, fontSize: TYPE_SCALE.digit.fontSize },
});
