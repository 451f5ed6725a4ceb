// Chooses people: contacts, or anyone by their username or number.
import { useState, type ComponentProps, type ReactNode } from 'react';
import { MAX_GROUP_MEMBERS } from '@domain/groups/group';
import { isBlank } from '@domain/text';
import { useContactSearch } from '@/hooks/people/useContactSearch';
import { useLocale } from '@/i18n/locale';
import { ChoiceSheet } from '../ChoiceSheet';
import { NobodyFound } from './NobodyFound';
import { PersonRowById } from './PersonRowById';

type ChoiceProps = ComponentProps<typeof ChoiceSheet>;

interface Props extends Pick<ChoiceProps, 'title' | 'chosenAtFirst' | 'confirm' | 'onClose'> {
  /** Without one, as many as a group can hold. */
  limit?: ChoiceProps['limit'];
  renderRow?: ChoiceProps['renderRow'];
}

export function PeopleSheet(props: Props): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const { contacts, lookup, isLookingUp } = useContactSearch(query);
  const foundIds = [...contacts, ...(lookup?.ok ? [lookup.value] : [])].map(({ id }) => id);
  const earlierIds = isBlank(query) ? (props.chosenAtFirst ?? []) : [];

  return (
    <ChoiceSheet
      renderRow={(userId, row) => <PersonRowById userId={userId} {...row} />}
      {...props}
      search={{ label: t('people.search'), value: query, onChangeText: setQuery }}
      ids={[...new Set([...earlierIds, ...foundIds])]}
      limit={props.limit ?? { max: MAX_GROUP_MEMBERS - 1, help: t('refusals.group-full') }}
      whenEmpty={<NobodyFound query={query} lookup={lookup} isLookingUp={isLookingUp} />}
    />
  );
}
