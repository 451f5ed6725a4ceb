// The accounts whose reels are not shown, each with the way to show them again.
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useHiddenIds, useSetHidden } from '@/hooks/reels/useHidden';
import { useLocale } from '@/i18n/locale';

function HiddenRow({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const person = usePerson(userId);
  const openProfile = useOpenProfile();
  const setHidden = useSetHidden();
  if (!person) return <SkeletonRows count={1} />;

  return (
    <PersonRow
      person={person}
      onPress={() => openProfile(userId)}
      action={<Pill label={t('reels.showAgain')} onPress={() => setHidden(userId, false)} />}
    />
  );
}

export function HiddenAccountsScreen(): ReactNode {
  const { t } = useLocale();

  return (
    <SubPage title={t('reels.hiddenAccounts')}>
      <CardList
        data={useHiddenIds()}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => <HiddenRow userId={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="eye-outline"
            title={t('reels.noHidden')}
            help={t('reels.noHiddenHelp')}
          />
        }
      />
    </SubPage>
  );
}
