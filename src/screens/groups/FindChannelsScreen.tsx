// Finds a channel by name, or follows a pasted invite link.
import { useState, type ReactNode } from 'react';
import { typeOfGroup, type GroupPreview } from '@domain/groups/group';
import { MAX_PASTED_LENGTH, parseInvite } from '@domain/groups/invite';
import { termOf } from '@domain/searchTerms';
import { GroupAvatar } from '@/components/chats/GroupAvatar';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/RowCard';
import { Scroller } from '@/components/ui/Scroller';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useAnswerAsTyped } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { InvitePreview } from './InvitePreview';
import { JoinCard } from './JoinCard';

function Channels({ query }: { query: string }): ReactNode {
  const { t } = useLocale();
  const isAsked = termOf(query) !== null;
  const found = useAnswerAsTyped('groups.findChannels', isAsked ? { query } : null);
  const [chosen, setChosen] = useState<GroupPreview | null>(null);

  if (!isAsked)
    return (
      <EmptyState icon="megaphone-outline" title={t('groups.find')} help={t('groups.findHelp')} />
    );
  if (found?.ok === false) return <NotLoaded refusal={found} />;
  if (found?.value.length === 0) {
    const hint = query.includes('://') ? t('refusals.invite-invalid') : t('groups.findHelp');
    return <EmptyState icon="search-outline" title={t('groups.nothingFound')} help={hint} />;
  }
  return (
    <Scroller layout="rows">
      {!found && <SkeletonRows count={2} />}
      {found?.value.map((card) => (
        <RowCard
          key={card.id}
          testID="channel"
          leading={<GroupAvatar id={card.id} group={card} size={44} />}
          onPress={() => setChosen(card)}
        >
          <Text variant="title" numberOfLines={1}>
            {card.title}
          </Text>
          <Text variant="subtitle" tone="secondary">
            {t(`groups.${typeOfGroup(card.id)}.size`, { count: card.memberCount })}
          </Text>
        </RowCard>
      ))}
      {chosen && (
        <Sheet title={t('groups.channel.info')} layout="form" onClose={() => setChosen(null)}>
          <JoinCard card={chosen} />
        </Sheet>
      )}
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
