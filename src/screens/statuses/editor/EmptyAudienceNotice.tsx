// Says before sharing that nobody would see the status, and offers people to add.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { StatusAudience } from '@domain/statuses/audience';
import { AddContactPill } from '@/components/people/AddContactPill';
import { PersonRow } from '@/components/people/PersonRow';
import { CheckMark } from '@/components/ui/CheckMark';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { useAudienceSize, useChatPeerIds } from '@/hooks/statuses/useAudience';
import { useLocale } from '@/i18n/locale';

function Suggestion({ userId }: { userId: string }): ReactNode {
  const person = usePerson(userId);
  const { isContact } = useEdge(userId);
  if (!person) return null;
  return (
    <PersonRow
      person={person}
      trailing={isContact && <CheckMark isOn />}
      action={!isContact && <AddContactPill person={person} />}
    />
  );
}

function SuggestionsSheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const peerIds = useChatPeerIds();

  function findOthers(): void {
    onClose();
    navigation.navigate('ContactList', { toDo: 'visit' });
  }

  return (
    <Sheet title={t('statuses.addPeople')} onClose={onClose}>
      {peerIds.length > 0 && <SectionLabel>{t('statuses.chatPeers')}</SectionLabel>}
      {peerIds.map((userId) => (
        <Suggestion key={userId} userId={userId} />
      ))}
      <SettingRow icon="search-outline" label={t('people.findFriends')} onPress={findOthers} />
    </Sheet>
  );
}

export function EmptyAudienceNotice({ audience }: { audience: StatusAudience }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isEmpty = useAudienceSize(audience) === 0;
  const hasContacts = useAudienceSize('contacts') > 0;
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      {isEmpty && (
        <Notice isInset icon="eye-off-outline" tone="warning" text={t('statuses.nobodySees')}>
          <Pill
            label={t('statuses.addPeople')}
            onPress={() => (hasContacts ? navigation.navigate('CloseFriends') : setAdding(true))}
          />
        </Notice>
      )}
      {isAdding && <SuggestionsSheet onClose={() => setAdding(false)} />}
    </>
  );
}
