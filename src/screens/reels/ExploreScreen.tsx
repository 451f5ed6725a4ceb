// Explore: reels ranked for the member, by topic, and a search for people and hashtags.
import { useState, type ReactNode } from 'react';
import { TOPICS, type Topic } from '@domain/reels/reel';
import { termOf } from '@domain/searchTerms';
import { SubPage } from '@/components/SubPage';
import { PillStrip } from '@/components/ui/PillStrip';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/i18n/locale';
import { ReelGrid } from './ReelGrid';
import { SearchResults } from './SearchResults';

export function ExploreScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<Topic | 'all'>('all');

  return (
    <SubPage title={t('reels.explore')}>
      <SearchField label={t('reels.search')} value={query} onChangeText={setQuery} />
      {termOf(query) === null ? (
        <>
          <PillStrip
            label={t('reels.topicsLabel')}
            options={['all', ...TOPICS]}
            chosen={topic}
            nameOf={(option) => t(`reels.topics.${option}`)}
            onChoose={setTopic}
          />
          <ReelGrid key={topic} feed={{ kind: 'explore', topic: topic === 'all' ? null : topic }} />
        </>
      ) : (
        <SearchResults query={query} />
      )}
    </SubPage>
  );
}
