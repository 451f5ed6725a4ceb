// A new member gives their name, username and birth date.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { contracts } from '@domain/api';
import type { RefusalCode } from '@domain/refusals';
import { refusalCodeOf } from '@domain/validation';
import { DateField } from '@/components/DateField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { useSignOut } from '@/hooks/account/useSignIn';
import { usePhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { ProfileFields } from './ProfileFields';
import { useSuggestedUsername } from './useSuggestedUsername';

const FIELD_AT_FAULT: Partial<Record<RefusalCode, 'username' | 'birthDate'>> = {
  'username-taken': 'username',
  'birth-date-invalid': 'birthDate',
  'too-young': 'birthDate',
};

export function ProfileSetupScreen(): ReactNode {
  const { t, explain } = useLocale();
  const { signOut } = useSignOut();
  const form = useForm({
    resolver: zodResolver(contracts['account.createProfile'].input),
    defaultValues: { displayName: '', username: '', birthDate: '' },
  });
  useSuggestedUsername(useWatch({ control: form.control, name: 'displayName' }), {
    get: () => form.getValues('username'),
    set: (username) => form.setValue('username', username, { shouldValidate: true }),
  });
  const photo = usePhotoChoice();
  const createProfile = useRequest('account.createProfile');
  const create = useAction(photo.withKey, {
    refusal({ reason }) {
      const field = FIELD_AT_FAULT[reason];
      if (field) form.setError(field, { message: reason });
    },
  });
  const isBesideField = create.refusal !== null && create.refusal.reason in FIELD_AT_FAULT;

  return (
    <Page>
      <Scroller layout="centred">
        <Card title={t('account.setupTitle')}>
          <FormProvider {...form}>
            <ProfileFields photo={photo} />
          </FormProvider>
          <Controller
            control={form.control}
            name="birthDate"
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <DateField
                label={t('account.birthDate')}
                hint={t('account.birthDateHelp')}
                value={value}
                onChange={onChange}
                error={error && explain({ reason: refusalCodeOf(error.message) })}
              />
            )}
          />
          {!isBesideField && <ErrorLine>{create.error}</ErrorLine>}
          <Button
            label={create.buttonLabel(t('common.continue'))}
            isBusy={create.isBusy}
            onPress={() =>
              void form.handleSubmit((profile) =>
                create.run((avatarKey) => createProfile({ ...profile, avatarKey })),
              )()
            }
          />
        </Card>
        <Button look="link" label={t('account.useAnotherAccount')} onPress={signOut} />
      </Scroller>
    </Page>
  );
}
