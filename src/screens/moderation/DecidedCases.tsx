// The latest decided cases, or those that a search finds.
import { useState, type ReactNode } from 'react';
import { LiveRows } from '@/components/LiveRows';
import { NotLoaded } from '@/components/NotLoaded';
import { SearchField } from '@/components/ui/SearchField';
import { useAnswerAsTyped } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { CaseRow } from './CaseRow';

export function DecidedCases(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const found = useAnswerAsTyped('moderation.searchCases', { query });
  return (
    <>
      <SearchField label={t('cases.search')} value={query} onChangeText={setQuery} />
      {found?.ok === false ? (
        <NotLoaded refusal={found} />
      ) : (
        <LiveRows
          items={found?.value}
          keyOf={({ id }) => id}
          renderItem={(decided) => <CaseRow opened={decided} />}
          empty={{
            icon: 'search-outline',
            title: t('cases.noneDecided'),
            help: t('cases.noneDecidedHelp'),
          }}
        />
      )}
    </>
  );
}
