// Finds members among the phone's contacts. It explains itself before the phone asks permission.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { useAddressBook } from '@/hooks/people/useAddressBook';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { AddressBookList } from './AddressBookList';

export function AddressBookScreen({ route }: ScreenProps<'AddressBook'>): ReactNode {
  const { toDo, isExplained } = route.params;
  const { t } = useLocale();
  const { openSettings } = useDevice();
  const { book, match } = useAddressBook();
  const label = t(match.refusal ? 'common.tryAgain' : 'people.findFriends');

  const start = useEffectEvent(match.run);
  useEffect(() => {
    if (isExplained) start();
  }, [isExplained]);

  return (
    <SubPage title={t('people.addressBookTitle')}>
      {book ? (
        <AddressBookList {...book} toDo={toDo} />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('people.addressBook')}
          help={match.error ?? t('people.addressBookHelp')}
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
