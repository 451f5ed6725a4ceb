// Makes a name or an avatar open that person's profile.
import { use, type ReactNode } from 'react';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { CloseOverlaysContext } from '../ui/overlayContext';
import { Touchable, type TouchableProps } from '../ui/Touchable';

export function ProfileLink({
  userId,
  ...touchable
}: TouchableProps & { userId: string }): ReactNode {
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  const closeOverlays = use(CloseOverlaysContext);
  return (
    <Touchable
      role="link"
      aria-label={t('profiles.open', { name: usePerson(userId)?.displayName ?? '' })}
      {...touchable}
      onPress={() => {
        closeOverlays();
        openProfile(userId);
      }}
    />
  );
}
