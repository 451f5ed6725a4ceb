// Chooses whose cards to send: contacts on Istikan, and on request anyone in the phone's address book.
import { useState, type ReactNode } from 'react';
import { matchesPerson, matchesSearch } from '@domain/people/search';
import { DONE } from '@domain/result';
import { isBlank } from '@domain/text';
import { ChoiceSheet, type ChoiceRowProps } from '@/components/ChoiceSheet';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SavedNumberRow } from '@/components/people/SavedNumberRow';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Notice } from '@/components/ui/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import { useSendContent } from '@/hooks/media/useSendContent';
import { useSavedNumbers } from '@/hooks/people/useAddressBook';
import { useSortedContacts } from '@/hooks/people/useContactSearch';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';

const MAX_CARDS = 10;

export function ContactCardSheet({
  chatId,
  onClose,
}: {
  chatId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const sendContent = useSendContent(chatId);
  const [query, setQuery] = useState('');
  const { names, read } = useSavedNumbers();
  const isAny = isBlank(query);
  const contacts = useSortedContacts().filter((person) => isAny || matchesPerson(query, person));
  const saved = [...(names ?? [])].filter(([, name]) => isAny || matchesSearch(query, name));

  const send = useAction(
    async (ids: string[]) => {
      for (const id of ids) {
        const name = names?.get(id);
        const queued = await sendContent({
          kind: 'contact',
          contact: name ? { name, number: id } : { userId: id },
        });
        if (!queued.ok) return queued;
      }
      return DONE;
    },
    { success: onClose },
  );

  function renderRow(id: string, row: ChoiceRowProps): ReactNode {
    const name = names?.get(id);
    return name ? (
      <SavedNumberRow name={name} number={id} {...row} />
    ) : (
      <PersonRowById userId={id} {...row} />
    );
  }

  return (
    <ChoiceSheet
      title={t('people.card')}
      search={{ label: t('people.searchByName'), value: query, onChangeText: setQuery }}
      ids={[...contacts.map(({ id }) => id), ...saved.map(([number]) => number)]}
      limit={{ max: MAX_CARDS, help: t('people.cardLimit', { max: MAX_CARDS }) }}
      renderRow={renderRow}
      whenEmpty={<Notice icon="search-outline" text={t('people.nobodyFound')} />}
      confirm={{ ...send, label: t('chats.send') }}
      onClose={onClose}
    >
      <RefusalNotice refusal={read.refusal} />
      {!names && (
        <SettingRow
          icon="phone-portrait-outline"
          label={t('people.fromAddressBook')}
          isBusy={read.isBusy}
          onPress={read.run}
        />
      )}
    </ChoiceSheet>
  );
}
