// Finds members among the phone's contacts. It explains itself before the phone asks permission.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { useAddressBook } from '@/hooks/people/useAddressBook';
import { usePickPerson } from '@/hooks/people/usePickPerson';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ContactRow } from './ContactRow';

export function AddressBookScreen({ route }: ScreenProps<'AddressBook'>): ReactNode {
  const { t } = useLocale();
  const { openSettings } = useDevice();
  const { matches, match } = useAddressBook();
  const pick = usePickPerson(route.params.toDo);
  const label = t(match.refusal || matches ? 'common.tryAgain' : 'people.findFriends');

  return (
    <SubPage title={t('people.addressBookTitle')}>
      {matches?.length ? (
        <CardList
          data={matches}
          keyExtractor={({ person }) => person.id}
          renderItem={({ item }) => (
            <ContactRow person={item.person} detail={item.savedAs} onPick={pick} />
          )}
        />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title={t(matches ? 'people.nobodyFound' : 'people.addressBook')}
          help={match.error ?? t(matches ? 'people.addressBookEmpty' : 'people.addressBookHelp')}
          action={{ label, onPress: match.run, isBusy: match.isBusy }}
        >
          {match.refusal?.reason === 'address-book-denied' && (
            <Pill label={t('common.openSettings')} onPress={() => void openSettings()} />
          )}
        </EmptyState>
      )}
    </SubPage>
  );
}
