// Changes the member's photo, name and username.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { profileFormSchema } from '@domain/account/profile';
import { DiscardGuard } from '@/components/DiscardGuard';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { useAccountActions, useMe } from '@/hooks/account/useMe';
import { usePhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAction } from '@/hooks/useAction';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useLocale();
  const { profile } = useMe();
  const toaster = useToaster();
  const [isSaved, setSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: profile?.displayName ?? '', username: profile?.username ?? '' },
  });
  const photo = usePhotoChoice(profile?.avatarKey);
  const { updateProfile } = useAccountActions();
  const save = useAction(photo.withKey, {
    success() {
      toaster.confirm(t('account.profileSaved'));
      setSaved(true);
    },
    refusal({ reason }) {
      if (reason === 'username-taken') form.setError('username', { message: reason });
    },
  });

  // Leaves one render later, once the guard knows that nothing is unsaved.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <SubPage title={t('account.editProfile')}>
      <DiscardGuard hasTyping={(form.formState.isDirty || photo.isChanged) && !isSaved} />
      <Scroller layout="form">
        <Card>
          <FormProvider {...form}>
            <ProfileFields photo={photo} />
          </FormProvider>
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
