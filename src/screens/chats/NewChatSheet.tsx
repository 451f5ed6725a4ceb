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
import { useScreenfulFirst } from '@/components/ui/useScreenfulFirst';
import { useMe } from '@/hooks/account/useMe';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { useSortedContacts } from '@/hooks/people/useContactSearch';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

const MAX_CONTACTS_SHOWN = 20;

export function NewChatSheet({ onClose }: { onClose(): void }): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useLocale();
  const openChatWith = useOpenChatWith();
  const { userId } = useMe();
  const contacts = useScreenfulFirst(useSortedContacts().slice(0, MAX_CONTACTS_SHOWN));

  const closeAnd = (go: () => void) => (): void => {
    onClose();
    go();
  };

  const starts: [IconName, string, () => void][] = [
    ['chatbubble', t('chats.newChat'), () => navigate('ContactList', { toDo: 'chat' })],
    ['phone-portrait', t('people.addressBook'), () => navigate('AddressBook', { toDo: 'chat' })],
    ['people', t('groups.group.new'), () => navigate('NewGroup', { type: 'group' })],
    ['megaphone', t('groups.channel.new'), () => navigate('NewGroup', { type: 'channel' })],
    ['link', t('groups.find'), () => navigate('FindChannels')],
    ['bookmark', t('chats.withSelf'), () => openChatWith(userId)],
  ];

  return (
    <Sheet title={t('chats.new')} onClose={onClose}>
      {starts.map(([icon, label, go]) => (
        <RowCard
          key={icon}
          leading={<Disc icon={icon} size={44} isBlue />}
          trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
          onPress={closeAnd(go)}
        >
          <Text variant="title">{label}</Text>
        </RowCard>
      ))}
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
