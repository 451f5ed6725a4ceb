// A customer in the keeper's lists. The row opens their page, and its button writes on it.
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { owingSince, type DebtPage } from '@domain/debts/page';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { isolate } from '@/i18n/bidi';
import { describeDebt } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';

export function DebtStanding({ page }: { page: DebtPage }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const since = owingSince(page);
  return (
    <>
      <Text variant={since ? 'title' : 'subtitle'} tone={since ? 'link' : 'secondary'}>
        {describeDebt(page, locale)}
      </Text>
      {since !== null && (
        <Text variant="caption" tone="secondary">
          {t('debts.since', { day: format.day(since, today) })}
        </Text>
      )}
    </>
  );
}

export function CustomerRow({
  page,
  onWrite,
  children,
}: PropsWithChildren<{ page: DebtPage; onWrite(): void }>): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id, keeperId, name, disputedIds } = page;
  return (
    <RowCard
      testID="customer"
      onPress={() => navigation.navigate('DebtPage', { keeperId, pageId: id })}
      leading={<Avatar id={id} name={name} size={44} />}
      action={
        <IconButton
          look="blue"
          icon="pencil"
          label={t('debts.writeFor', { name: isolate(name) })}
          onPress={onWrite}
        />
      }
    >
      <Text variant="title" numberOfLines={1}>
        {name}
      </Text>
      {children}
      {disputedIds.length > 0 && (
        <Text variant="label" tone="danger">
          {t('debts.hasDispute')}
        </Text>
      )}
    </RowCard>
  );
}
