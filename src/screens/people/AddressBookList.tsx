// The phone's contacts: first the members, who can be added together, then those to invite.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InvitePill } from '@/components/people/InvitePill';
import { SavedNumberRow } from '@/components/people/SavedNumberRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACE } from '@/config/metrics';
import { useAddAll } from '@/hooks/people/useAddressBook';
import { usePickPerson } from '@/hooks/people/usePickPerson';
import { useLocale } from '@/i18n/locale';
import type { AddressBook } from '@/services/people/addressBook';
import type { PickPurpose } from '@/types/routes';
import { ContactRowById } from './ContactRow';

type Item = { userId: string } | { heading: string } | AddressBook['others'][number];

export function AddressBookList({
  memberIds,
  others,
  toDo,
}: AddressBook & { toDo: PickPurpose }): ReactNode {
  const { t } = useLocale();
  const pick = usePickPerson(toDo);
  const addAll = useAddAll(memberIds);
  const items: Item[] = [
    ...memberIds.map((userId) => ({ userId })),
    ...(others.length > 0 ? [{ heading: t('people.inviteToApp') }] : []),
    ...others,
  ];

  function renderItem({ item }: { item: Item }): ReactElement {
    if ('userId' in item) return <ContactRowById userId={item.userId} onPick={pick} />;
    if ('heading' in item) return <SectionLabel>{item.heading}</SectionLabel>;
    return <SavedNumberRow {...item} action={<InvitePill name={item.name || item.number} />} />;
  }

  const header = (
    <View style={styles.header}>
      {addAll.count > 0 && (
        <Button
          label={t('people.addAll', { number: addAll.count })}
          isBusy={addAll.isBusy}
          onPress={addAll.run}
        />
      )}
      {memberIds.length > 0 ? (
        <SectionLabel>{t('people.members')}</SectionLabel>
      ) : (
        <Notice icon="people-outline" text={t('people.addressBookEmpty')} />
      )}
    </View>
  );
  return (
    <CardList
      data={items}
      keyExtractor={(item) => Object.values(item).join()}
      getItemType={(item) => Object.keys(item)[0]}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.snug, marginBottom: SPACE.betweenRows },
});
