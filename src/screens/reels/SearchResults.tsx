// The people and hashtags that match what was typed in Explore.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NotLoaded } from '@/components/NotLoaded';
import { InvitePill } from '@/components/people/InvitePill';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { WaitingRows } from '@/components/WaitingRows';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { useAnswerAsTyped } from '@/hooks/useAnswer';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function SearchResults({ query }: { query: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  const found = useAnswerAsTyped('reels.search', { query });
  const { people = [], hashtags = [] } = found?.ok ? found.value : {};

  return (
    <Scroller layout="rows">
      {!found && <WaitingRows />}
      {found?.ok === false && <NotLoaded refusal={found} />}
      {found?.ok && people.length + hashtags.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('reels.nothingFound')}
          help={t('reels.nothingFoundHelp')}
        >
          <InvitePill />
        </EmptyState>
      )}
      {hashtags.length > 0 && <SectionLabel>{t('reels.hashtags')}</SectionLabel>}
      {hashtags.map((hashtag) => (
        <SettingRow
          key={hashtag}
          icon="pricetag-outline"
          label={isolate(hashtag)}
          onPress={() => navigation.navigate('Hashtag', { hashtag })}
        />
      ))}
      {people.length > 0 && <SectionLabel>{t('reels.people')}</SectionLabel>}
      {people.map((person) => (
        <PersonRow key={person.id} person={person} onPress={() => openProfile(person.id)} />
      ))}
    </Scroller>
  );
}
