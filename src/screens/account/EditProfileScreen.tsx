// Changes the member's photo, name, username and bio.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { profileFormSchema } from '@domain/account/profile';
import { parseBio } from '@domain/profiles/bio';
import { typedInput } from '@domain/validation';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { useMe } from '@/hooks/account/useMe';
import { usePhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import { ProfileFields } from './ProfileFields';

const formSchema = profileFormSchema.extend({ bio: typedInput(parseBio) });

export function EditProfileScreen(): ReactNode {
  const { t } = useLocale();
  const { profile } = useMe();
  const toaster = useToaster();
  const [isSaved, setSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      username: profile?.username ?? '',
      bio: profile?.bio ?? '',
    },
  });
  const photo = usePhotoChoice(profile?.avatarKey);
  const updateProfile = useRequest('account.updateProfile');
  const save = useAction(photo.withKey, {
    success() {
      toaster.confirm(t('account.profileSaved'));
      setSaved(true);
    },
    refusal({ reason }) {
      if (reason === 'username-taken') form.setError('username', { message: reason });
    },
  });

  return (
    <SubPage title={t('account.editProfile')}>
      <DiscardGuard hasTyping={form.formState.isDirty || photo.isChanged} isSaved={isSaved} />
      <Scroller layout="form">
        <Card>
          <FormProvider {...form}>
            <ProfileFields photo={photo} />
          </FormProvider>
          <FormField control={form.control} name="bio" label={t('profiles.bio')} multiline />
          {save.refusal?.reason !== 'username-taken' && <ErrorLine>{save.error}</ErrorLine>}
          <Button
            label={save.buttonLabel(t('common.save'))}
            isBusy={save.isBusy}
            onPress={() =>
              void form.handleSubmit((changed) =>
                save.run((avatarKey) => updateProfile({ ...changed, avatarKey })),
              )()
            }
          />
        </Card>
      </Scroller>
    </SubPage>
  );
}
