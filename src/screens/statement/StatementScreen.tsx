// A wallet's or a float's statement for any dates: its totals, its entries, and its files.
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { foldForSearch, matcherOf } from '@domain/people/search';
import { isBlank } from '@domain/text';
import {
  totalsOf,
  USUAL_DATES,
  usualDates,
  type Dates,
  type Statement,
  type StatementRow,
} from '@domain/wallet/statement';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Glass } from '@/components/ui/Glass';
import { ListHead } from '@/components/ui/ListHead';
import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { PillChoice } from '@/components/ui/PillChoice';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { EntryRow } from '@/components/wallet/EntryRow';
import { TotalLines } from '@/components/wallet/TotalLines';
import { SPACE } from '@/config/metrics';
import { useBaghdadToday, useToday } from '@/hooks/useClock';
import { useDatedStatement, useShareStatement } from '@/hooks/wallet/useDatedStatement';
import { dayLabelOf, describeDates, wordsOfRow } from '@/i18n/describeStatement';
import { useLocale } from '@/i18n/locale';
import type { Routes, ScreenProps } from '@/types/routes';
import { DatesSheet } from './DatesSheet';

const CHOICES = [...USUAL_DATES, 'other'] as const;

function Summary({ kind, statement }: Routes['Statement'] & { statement: Statement }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const pdf = useShareStatement(kind, 'pdf');
  const csv = useShareStatement(kind, 'csv');
  return (
    <Glass testID="statement" style={styles.summary}>
      <Text variant="title" role="heading">
        {describeDates(statement.dates, locale)}
      </Text>
      <TotalLines totals={statement} />
      <PillRow>
        <Pill
          isStretched
          label={t('statement.csv')}
          isBusy={csv.isBusy}
          onPress={() => csv.run(statement)}
        />
        <Pill
          isStretched
          isBlue
          label={t('statement.pdf')}
          isBusy={pdf.isBusy}
          onPress={() => pdf.run(statement)}
        />
      </PillRow>
    </Glass>
  );
}

function useMatchingRows(
  rows: StatementRow[] | undefined,
  query: string,
): StatementRow[] | undefined {
  const locale = useLocale();
  const isSearching = !isBlank(query);
  const words = useMemo(
    () => (isSearching && rows ? rows.map((row) => foldForSearch(wordsOfRow(row, locale))) : []),
    [isSearching, locale, rows],
  );
  const matches = matcherOf(query);
  return isSearching ? rows?.filter((_, position) => matches(words[position] ?? '')) : rows;
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { kind } = route.params;
  const locale = useLocale();
  const { t, format } = locale;
  const [today, baghdadToday] = [useToday(), useBaghdadToday()];
  const [chosen, setChosen] = useState<(typeof USUAL_DATES)[number] | Dates>('thisMonth');
  const [isChoosing, setChoosing] = useState(false);
  const [query, setQuery] = useState('');
  const dates = typeof chosen === 'string' ? usualDates(chosen, baghdadToday) : chosen;
  const { result, refresh } = useDatedStatement(kind, dates);
  const statement = result?.ok ? result.value : undefined;
  const entries = useMatchingRows(statement?.rows, query)?.map(({ entry }) => entry) ?? [];
  const found = totalsOf(0, entries);

  function chooseDates(typed: Dates): void {
    setChosen(typed);
    setChoosing(false);
  }

  const head = (
    <ListHead>
      <PillChoice
        fillsRow
        label={t('statement.dates.label')}
        options={CHOICES}
        chosen={typeof chosen === 'string' ? chosen : 'other'}
        nameOf={(choice) => t(`statement.dates.${choice}`)}
        onChoose={(choice) => (choice === 'other' ? setChoosing(true) : setChosen(choice))}
      />
      {statement && isBlank(query) && <Summary kind={kind} statement={statement} />}
      {!isBlank(query) && entries.length > 0 && (
        <Text variant="label" tone="secondary" aria-live="polite">
          {t('statement.found', {
            in: format.dinars(found.inIqd),
            out: format.dinars(found.outIqd),
          })}
        </Text>
      )}
    </ListHead>
  );
  const nothing = statement ? (
    <EmptyState
      icon="receipt-outline"
      title={t('statement.emptyTitle')}
      help={t('statement.emptyHelp')}
    />
  ) : (
    <SkeletonRows count={3} />
  );

  return (
    <SubPage title={t(`statement.titles.${kind}`)}>
      <SearchField label={t('statement.search')} value={query} onChangeText={setQuery} />
      <CardList
        data={entries}
        keyExtractor={({ refId }) => refId}
        renderItem={({ item, index }) => (
          <EntryRow entry={item} dayLabel={dayLabelOf(item, entries[index - 1], today, locale)} />
        )}
        refreshing={false}
        onRefresh={refresh}
        ListHeaderComponent={head}
        ListEmptyComponent={
          result?.ok === false ? <NotLoaded refusal={result} retry={{ run: refresh }} /> : nothing
        }
      />
      {isChoosing && (
        <DatesSheet dates={dates} onChoose={chooseDates} onClose={() => setChoosing(false)} />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.tight, padding: SPACE.listGutter, paddingBottom: SPACE.snug },
});
