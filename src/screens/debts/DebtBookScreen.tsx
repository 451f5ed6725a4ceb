// The keeper's book: what everyone owes, and the customers from whoever has owed longest.
import { sumBy } from 'es-toolkit/math';
import { useMemo, useState, type ReactNode } from 'react';
import { byLongestOwing, type DebtPage } from '@domain/debts/page';
import { isBlank } from '@domain/text';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { IconButton } from '@/components/ui/IconButton';
import { ListHead } from '@/components/ui/ListHead';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { AmountCard } from '@/components/wallet/AmountCard';
import { useDebtBook, useMatchingPages } from '@/hooks/debts/useDebtBook';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { CustomerRow, DebtStanding } from './CustomerRow';
import { CustomerSheet } from './CustomerSheet';
import { LineSheet } from './LineSheet';

export function DebtBookScreen(): ReactNode {
  const { t } = useLocale();
  const { pages, isWhole, unsentCount } = useDebtBook();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const [toWriteOn, setToWriteOn] = useState<DebtPage | null>(null);
  const ordered = useMemo(() => byLongestOwing(pages), [pages]);
  const shown = useMatchingPages(ordered, query);
  const owing = pages.filter(({ owedIqd }) => owedIqd > 0);
  const adding = { label: t('debts.addCustomer'), onPress: () => setAdding(true) };

  const head = (
    <ListHead>
      <AmountCard
        testID="book-total"
        label={t('debts.total')}
        amountIqd={isWhole ? sumBy(owing, ({ owedIqd }) => owedIqd) : null}
        remark={isWhole ? t('debts.owingCount', { number: owing.length }) : undefined}
        offlineHelp={t('debts.offlineHelp')}
      />
      {isOffline && unsentCount > 0 && (
        <Notice icon="time-outline" text={t('debts.unsentCount', { number: unsentCount })} />
      )}
    </ListHead>
  );

  return (
    <SubPage title={t('debts.book')} button={<IconButton icon="person-add-outline" {...adding} />}>
      {pages.length > 0 && (
        <SearchField label={t('debts.search')} value={query} onChangeText={setQuery} />
      )}
      <LiveRows
        header={isBlank(query) && pages.length > 0 ? head : undefined}
        items={isWhole || pages.length > 0 ? shown : undefined}
        keyOf={({ id }) => id}
        renderItem={(page) => (
          <CustomerRow page={page} onWrite={() => setToWriteOn(page)}>
            <DebtStanding page={page} />
          </CustomerRow>
        )}
        empty={{
          icon: 'book-outline',
          title: t(pages.length > 0 ? 'debts.noMatch' : 'debts.emptyTitle'),
          help: t('debts.emptyHelp'),
          action: adding,
        }}
      />
      {isAdding && <CustomerSheet typedName={query} onClose={() => setAdding(false)} />}
      {toWriteOn && <LineSheet page={toWriteOn} onClose={() => setToWriteOn(null)} />}
    </SubPage>
  );
}
