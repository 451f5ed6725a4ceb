// Makes a name or an avatar open that person's profile.
import type { ReactNode } from 'react';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface Props extends TouchableProps {
  userId: string;
  /** For a link inside a sheet, which must close or it would cover the profile. */
  onOpen?(): void;
}

export function ProfileLink({ userId, onOpen, ...touchable }: Props): ReactNode {
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  return (
    <Touchable
      role="link"
      aria-label={t('profiles.open', { name: usePerson(userId)?.displayName ?? '' })}
      {...touchable}
      onPress={() => {
        onOpen?.();
        openProfile(userId);
      }}
    />
  );
}
