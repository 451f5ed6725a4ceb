// What the "+" opens: ways to start something, then the first few contacts.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { useSortedContacts } from '@/hooks/people/useContactSearch';
import { useLocale } from '@/i18n/locale';

const MAX_CONTACTS_SHOWN = 20;

export function NewChatSheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openChatWith = useOpenChatWith();
  const contacts = useSortedContacts().slice(0, MAX_CONTACTS_SHOWN);

  const closeAnd = (go: () => void) => (): void => {
    onClose();
    go();
  };

  return (
    <Sheet title={t('chats.new')} onClose={onClose}>
      <RowCard
        leading={<Disc icon="chatbubble" size={44} isBlue />}
        trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
        onPress={closeAnd(() => navigation.navigate('ContactList', { toDo: 'chat' }))}
      >
        <Text variant="title">{t('chats.newChat')}</Text>
      </RowCard>
      {contacts.length > 0 && <SectionLabel>{t('people.contacts')}</SectionLabel>}
      {contacts.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          onPress={closeAnd(() => openChatWith(person.id))}
        />
      ))}
    </Sheet>
  );
}
