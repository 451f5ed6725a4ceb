// The reels on a profile.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { ReelGrid } from './ReelGrid';

export function ProfileReels({
  userId,
  header,
}: {
  userId: string;
  header: ReactElement;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const compose = { label: t('reels.new'), onPress: () => navigation.navigate('ReelComposer', {}) };
  const isOwn = useMe().userId === userId;

  return (
    <ReelGrid
      key={userId}
      feed={{ kind: 'author', userId }}
      header={header}
      action={isOwn ? compose : undefined}
    />
  );
}
