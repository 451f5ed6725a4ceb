// Marks contacts as close friends. Each tap is saved at once, and nobody is told.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { matchesPerson } from '@domain/people/search';
import { isBlank } from '@domain/text';
import { PersonRow } from '@/components/people/PersonRow';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { CheckMark } from '@/components/ui/CheckMark';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { useSortedContacts } from '@/hooks/people/useContactSearch';
import { useEdge } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

function FriendRow({ person }: { person: Person }): ReactNode {
  const { isCloseFriend } = useEdge(person.id);
  const mark = useAction(useRequest('statuses.setCloseFriend'), { refusal: useToaster().explain });
  return (
    <PersonRow
      person={person}
      role="checkbox"
      aria-checked={isCloseFriend}
      trailing={mark.isBusy ? <Spinner /> : <CheckMark isOn={isCloseFriend} />}
      onPress={() => mark.run({ userId: person.id, isCloseFriend: !isCloseFriend })}
    />
  );
}

export function CloseFriendsScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const contacts = useSortedContacts();
  const navigation = useNavigation();
  return (
    <SubPage title={t('statuses.audiences.closeFriends')}>
      {contacts.length > 0 && (
        <>
          <SearchField label={t('statuses.searchContacts')} value={query} onChangeText={setQuery} />
          <Notice isInset icon="star-outline" text={t('statuses.closeFriendsHelp')} />
        </>
      )}
      <CardList
        data={isBlank(query) ? contacts : contacts.filter((one) => matchesPerson(query, one))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FriendRow key={item.id} person={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t(contacts.length === 0 ? 'people.emptyTitle' : 'people.nobodyFound')}
            help={t('statuses.fromContacts')}
            action={{
              label: t('people.findFriends'),
              onPress: () => navigation.navigate('ContactList', { toDo: 'visit' }),
            }}
          />
        }
      />
    </SubPage>
  );
}
