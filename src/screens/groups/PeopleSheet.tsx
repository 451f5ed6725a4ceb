// Chooses people for a group: contacts, or anyone by their username or number.
import { useState, type ComponentProps, type ReactNode } from 'react';
import { MAX_GROUP_MEMBERS } from '@domain/groups/group';
import { isBlank } from '@domain/text';
import { ChoiceSheet, type ChoiceRowProps } from '@/components/ChoiceSheet';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useContactSearch } from '@/hooks/people/useContactSearch';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';

type Props = Pick<
  ComponentProps<typeof ChoiceSheet>,
  'title' | 'chosenAtFirst' | 'confirm' | 'onClose'
>;

export function PersonRowById({ userId, ...row }: ChoiceRowProps & { userId: string }): ReactNode {
  const person = usePerson(userId);
  return person ? <PersonRow person={person} {...row} /> : <SkeletonRows count={1} />;
}

export function PeopleSheet(props: Props): ReactNode {
  const { t, explain } = useLocale();
  const [query, setQuery] = useState('');
  const { contacts, lookup, isLookingUp } = useContactSearch(query);
  const foundIds = [...contacts, ...(lookup?.ok ? [lookup.value] : [])].map(({ id }) => id);
  const earlierIds = isBlank(query) ? (props.chosenAtFirst ?? []) : [];

  const nobody = (
    <EmptyState
      icon="people-outline"
      title={t(isBlank(query) ? 'people.emptyTitle' : 'people.nobodyFound')}
      help={lookup?.ok === false ? explain(lookup) : t('people.emptyHelp')}
    />
  );
  return (
    <ChoiceSheet
      {...props}
      search={{ label: t('people.search'), value: query, onChangeText: setQuery }}
      ids={[...new Set([...earlierIds, ...foundIds])]}
      limit={{ max: MAX_GROUP_MEMBERS - 1, help: t('refusals.group-full') }}
      renderRow={(userId, row) => <PersonRowById userId={userId} {...row} />}
      whenEmpty={isLookingUp ? <SkeletonRows count={1} /> : nobody}
    />
  );
}
