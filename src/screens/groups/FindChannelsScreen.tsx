// Suggests channels, finds one by name, or follows a pasted invite link.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { GroupPreview } from '@domain/groups/group';
import { MAX_PASTED_LENGTH, parseInvite } from '@domain/groups/invite';
import { termOf } from '@domain/searchTerms';
import { GroupAvatar } from '@/components/chats/GroupAvatar';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { Scroller } from '@/components/ui/Scroller';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useActionAnswer, useAnswerAsTyped } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { InvitePreview } from './InvitePreview';

function ChannelRows({ cards, testID }: { cards: GroupPreview[]; testID: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return cards.map((card) => (
    <RowCard
      key={card.id}
      testID={testID}
      leading={<GroupAvatar id={card.id} group={card} size={44} />}
      onPress={() => navigation.navigate('ChannelPreview', { card })}
    >
      <Text variant="title" numberOfLines={1}>
        {card.title}
      </Text>
      <Text variant="subtitle" tone="secondary">
        {t('groups.channel.size', { count: card.memberCount })}
      </Text>
    </RowCard>
  ));
}

function Suggestions(): ReactNode {
  const { t } = useLocale();
  const { result } = useActionAnswer('groups.suggestChannels', {});
  if (!result?.ok || result.value.length === 0)
    return (
      <EmptyState icon="megaphone-outline" title={t('groups.find')} help={t('groups.findHelp')} />
    );
  return (
    <Scroller layout="rows">
      <Notice icon="megaphone-outline" text={t('groups.findHelp')} />
      <SectionLabel>{t('groups.suggested')}</SectionLabel>
      <ChannelRows cards={result.value} testID="suggested-channel" />
    </Scroller>
  );
}

function Channels({ query }: { query: string }): ReactNode {
  const { t } = useLocale();
  const isAsked = termOf(query) !== null;
  const found = useAnswerAsTyped('groups.findChannels', isAsked ? { query } : null);

  if (!isAsked) return <Suggestions />;
  if (found?.ok === false) return <NotLoaded refusal={found} />;
  if (found?.value.length === 0) {
    const hint = query.includes('://') ? t('refusals.invite-invalid') : t('groups.findHelp');
    return <EmptyState icon="search-outline" title={t('groups.nothingFound')} help={hint} />;
  }
  return (
    <Scroller layout="rows">
      {found ? <ChannelRows cards={found.value} testID="channel" /> : <SkeletonRows count={2} />}
    </Scroller>
  );
}

export function FindChannelsScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const code = parseInvite(query);
  return (
    <SubPage title={t('groups.findTitle')}>
      <SearchField
        autoFocus
        label={t('groups.findField')}
        maxLength={MAX_PASTED_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {code.ok ? <InvitePreview key={code.value} code={code.value} /> : <Channels query={query} />}
    </SubPage>
  );
}
