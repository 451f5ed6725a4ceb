// Offers Add and Block in a chat with someone who is not a contact.
import { useState, type ReactNode } from 'react';
import { AddContactPill } from '@/components/people/AddContactPill';
import { BlockDialog } from '@/components/people/BlockDialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function StrangerNotice({ peerId }: { peerId: string }): ReactNode {
  const { t } = useLocale();
  const peer = usePerson(peerId);
  const [isConfirming, setConfirming] = useState(false);
  if (!peer || peer.isDeleted) return null;
  return (
    <Notice
      isInset
      icon="person-circle-outline"
      text={t('chats.stranger', { name: isolate(peer.displayName) })}
    >
      <Pill label={t('people.block')} tone="danger" onPress={() => setConfirming(true)} />
      <AddContactPill person={peer} />
      {isConfirming && <BlockDialog person={peer} onClose={() => setConfirming(false)} />}
    </Notice>
  );
}
