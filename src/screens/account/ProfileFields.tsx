// The avatar, name and username of a profile form. The username is checked as it is typed.
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { parseUsername, type ProfileForm } from '@domain/account/profile';
import { FormField } from '@/components/FormField';
import { PhotoField } from '@/components/media/PhotoField';
import type { FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import type { PhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAnswerAsTyped } from '@/hooks/useAnswer';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

function useUsernameVerdict(typed: string): Pick<FieldProps, 'error' | 'hint' | 'hintTone'> {
  const { t, explain } = useLocale();
  const { profile } = useMe();
  const parsed = parseUsername(typed);
  const wanted = parsed.ok && parsed.value !== profile?.username ? parsed.value : null;
  const answer = useAnswerAsTyped('account.checkUsername', wanted ? { username: wanted } : null);

  if (!parsed.ok && parsed.reason === 'username-characters') return { error: explain(parsed) };
  if (answer?.ok === false && answer.reason === 'username-taken') return { error: explain(answer) };
  if (answer?.ok && wanted) {
    return { hint: t('account.usernameFree', { handle: handleOf(wanted) }), hintTone: 'success' };
  }
  return { hint: t('account.usernameHelp') };
}

export function ProfileFields({ photo }: { photo: PhotoChoice }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const { control } = useFormContext<ProfileForm>();
  const [displayName, username] = useWatch({ control, name: ['displayName', 'username'] });
  const usernameVerdict = useUsernameVerdict(username);

  return (
    <>
      <PhotoField photo={photo} id={userId} name={displayName} />
      <FormField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="username"
        label={t('account.username')}
        {...usernameVerdict}
        isLatin
        before={<Text variant="title">@</Text>}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
