// Contacts: search them, find someone new, and pick a person to write to or to pay.
import { uniqBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isBlank } from '@domain/text';
import { NobodyFound } from '@/components/people/NobodyFound';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { SearchField } from '@/components/ui/SearchField';
import { SettingRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/config/metrics';

import { useContactSearch } from '@/hooks/people/useContactSearch';
import { usePickPerson } from '@/hooks/people/usePickPerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { RecentPayees } from '../wallet/RecentPayees';
import { ContactRow } from './ContactRow';

export function ContactListScreen({ navigation, route }: ScreenProps<'ContactList'>): ReactNode {
  const { toDo } = route.params;
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const { contacts, lookup, isLookingUp } = useContactSearch(query);
  const pick = usePickPerson(toDo);
  const people = lookup?.ok ? uniqBy([...contacts, lookup.value], ({ id }) => id) : contacts;

  const shortcuts = (
    <>
      {toDo === 'pay' && <RecentPayees onPick={pick} />}
      <SettingRow
        icon="phone-portrait-outline"
        label={t('people.addressBook')}
        onPress={() => navigation.navigate('AddressBook', { toDo })}
      />
    </>
  );

  return (
    <SubPage title={t(toDo === 'pay' ? 'wallet.sendMoney' : 'people.contacts')}>
      <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      <CardList
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow person={item} onPick={pick} />}
        ListHeaderComponent={isBlank(query) ? shortcuts : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<NobodyFound query={query} lookup={lookup} isLookingUp={isLookingUp} />}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.betweenRows },
});
