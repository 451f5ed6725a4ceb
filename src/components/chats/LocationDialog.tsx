// Tells a member under 18 who will see a location, before it is sent.
import type { ReactNode } from 'react';
import { useChat } from '@/hooks/chats/useChat';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

interface Props {
  chatIds: string[];
  onSend(): void;
  onClose(): void;
}

function OneReader({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const name = nameAndHandle(usePerson(userId));
  return useEdge(userId).isContact ? (
    <Notice icon="person-outline" text={t('privacy.seenBy.contact', { name })} />
  ) : (
    <Notice icon="warning-outline" tone="danger" text={t('privacy.seenBy.stranger', { name })} />
  );
}

function Readers({ chatId }: { chatId: string }): ReactNode {
  const { t } = useLocale();
  const { type, isWithSelf, peerId, group } = useChat(chatId);
  if (isWithSelf) return <Notice icon="bookmark-outline" text={t('chats.withSelfHelp')} />;
  if (peerId !== null) return <OneReader userId={peerId} />;
  const text = t(type === 'channel' ? 'privacy.seenBy.channel' : 'privacy.seenBy.group', {
    name: isolate(group?.title ?? '…'),
    size: t('groups.group.size', { count: group?.memberCount ?? 0 }),
  });
  return <Notice icon="people-outline" tone="danger" text={text} />;
}

export function LocationDialog({ chatIds, onSend, onClose }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      title={t('privacy.locationTitle')}
      help={t('privacy.locationHelp')}
      confirmLabel={t('media.sendLocation')}
      onConfirm={() => {
        onClose();
        onSend();
      }}
      onClose={onClose}
    >
      {chatIds.map((chatId) => (
        <Readers key={chatId} chatId={chatId} />
      ))}
    </Dialog>
  );
}
