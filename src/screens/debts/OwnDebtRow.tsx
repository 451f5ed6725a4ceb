// The member's page in someone else's book.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { DebtPage } from '@domain/debts/page';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { DebtStanding } from './CustomerRow';

export function OwnDebtRow({ page }: { page: DebtPage }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: pageId, keeperId, isLinked } = page;
  const keeper = usePerson(keeperId);
  return (
    <RowCard
      testID="own-debt"
      onPress={() => navigation.navigate('DebtPage', { keeperId, pageId })}
      leading={<PersonAvatar userId={keeperId} profile={keeper} size={44} />}
      trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
    >
      <PersonName person={keeper} />
      {isLinked ? (
        <DebtStanding page={page} />
      ) : (
        <Text variant="label" tone="warning">
          {t('bills.yourTurn')}
        </Text>
      )}
    </RowCard>
  );
}
