// What is done with a message less often: star, pin, select several, and see who has read it.
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { isSaid } from '@domain/chats/content';
import type { Message } from '@domain/chats/message';
import { PagesFooter } from '@/components/PagesFooter';
import { PeopleSection } from '@/components/people/PeopleSection';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Notice } from '@/components/ui/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/hooks/account/useMe';
import { useChat } from '@/hooks/chats/useChat';
import { useAlbumIds } from '@/hooks/chats/useMessage';
import { useIsStarred, useSetStarred } from '@/hooks/chats/useStars';
import { useRecipients } from '@/hooks/groups/useGroups';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

interface Props {
  message: Message;
  onClose(): void;
}

function Recipients({ message }: Pick<Props, 'message'>): ReactNode {
  const { t } = useLocale();
  const recipients = useRecipients(message);
  const [read, unread] = partition(
    recipients.items ?? [],
    ({ readUpTo }) => readUpTo >= message.createdAt,
  );
  return (
    <>
      <PeopleSection title={t('messages.readBy')} people={read} />
      <PeopleSection title={t('messages.deliveredTo')} people={unread} />
      {recipients.items?.length === 0 && (
        <Notice icon="checkmark" text={t('messages.reachedNobody')} />
      )}
      <PagesFooter {...recipients} />
    </>
  );
}

function PinRow({ message: { id, conversationId: chatId }, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const isPinned = useChat(chatId).pinnedMessageId === id;
  const pin = useAction(useRequest('chats.pinMessage'), { success: onClose });
  return (
    <>
      <SettingRow
        icon="pin-outline"
        label={t(isPinned ? 'messages.unpin' : 'messages.pinMessage')}
        isBusy={pin.isBusy}
        onPress={() => pin.run({ chatId, messageId: isPinned ? null : id })}
      />
      <ErrorLine>{pin.error}</ErrorLine>
    </>
  );
}

export function MessageMenuSheet({ message, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { chatId, mayReact, setTickedIds } = useConversationControls();
  const { type, mayChange } = useChat(chatId);
  const isMine = message.senderId === useMe().userId;
  const isStarred = useIsStarred(chatId, [message.id]);
  const setStarred = useSetStarred();
  const albumIds = useAlbumIds(message);
  const [isListing, setListing] = useState(false);
  const isLive = isSaid(message.content) && mayReact;

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  if (isListing) {
    return (
      <Sheet title={t('messages.whoRead')} onClose={onClose}>
        <Recipients message={message} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('messages.actions')} onClose={onClose}>
      {isSaid(message.content) && (
        <SettingRow
          icon={isStarred ? 'star' : 'star-outline'}
          label={t(isStarred ? 'messages.unstar' : 'messages.star')}
          onPress={closeAnd(() => setStarred(chatId, message.id, !isStarred))}
        />
      )}
      {isLive && mayChange && <PinRow message={message} onClose={onClose} />}
      <SettingRow
        icon="checkmark-circle-outline"
        label={t('messages.select')}
        onPress={closeAnd(() => setTickedIds(() => albumIds))}
      />
      {isLive && isMine && type === 'group' && (
        <SettingRow
          icon="checkmark-done-outline"
          label={t('messages.whoRead')}
          onPress={() => setListing(true)}
        />
      )}
    </Sheet>
  );
}
