// Takes the number of a member's national card, which raises their limits.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { parseCardNumber } from '@domain/agents/identityCard';
import { typedInput } from '@domain/validation';
import { PinPrompt } from '@/components/account/PinPrompt';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Detail } from '@/components/wallet/Detail';
import type { FoundMember } from '@/components/wallet/MemberFinder';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

const formSchema = z.object({ cardNumber: typedInput(parseCardNumber) });

export function IdentityForm({ person }: FoundMember): ReactNode {
  const { t } = useLocale();
  const checkIdentity = useRequest('agents.checkIdentity');
  const [toConfirm, setToConfirm] = useState<string | null>(null);
  const [isRecorded, setRecorded] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cardNumber: '' },
  });
  const submit = handleSubmit(({ cardNumber }) => {
    Keyboard.dismiss();
    setToConfirm(cardNumber);
  });

  if (isRecorded) {
    return <Notice icon="checkmark-circle" tone="success" text={t('limits.identity.done')} />;
  }
  return (
    <>
      <DiscardGuard hasTyping={formState.isDirty} />
      <Text tone="secondary">{t('limits.identity.help')}</Text>
      <FormField
        control={control}
        name="cardNumber"
        label={t('limits.identity.number')}
        hint={t('limits.identity.hint')}
        onSubmitEditing={() => void submit()}
        isLatin
        inputMode="numeric"
        autoComplete="off"
      />
      <Button label={t('common.continue')} onPress={() => void submit()} />
      {toConfirm && (
        <Sheet
          title={t('limits.identity.confirm')}
          layout="form"
          onClose={() => setToConfirm(null)}
        >
          <PersonRow person={person} />
          <Detail label={t('limits.identity.number')} lines={[toConfirm]} />
          <PinPrompt
            onPin={(pin) => checkIdentity({ memberId: person.id, cardNumber: toConfirm, pin })}
            onDone={() => setRecorded(true)}
          />
        </Sheet>
      )}
    </>
  );
}
