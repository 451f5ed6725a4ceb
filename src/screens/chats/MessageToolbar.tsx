// What can be done with the selected message. It docks above the composer.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isForwardable, isSaid, wordsOf } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import { SendToChatsSheet } from '@/components/chats/SendToChatsSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { Dock } from '@/components/ui/Dock';
import { IconButton } from '@/components/ui/IconButton';
import { useMe } from '@/hooks/account/useMe';
import { useEdit } from '@/hooks/chats/useMessageActions';
import { useSetReplyingTo } from '@/hooks/chats/useQuote';
import { useCopy } from '@/hooks/useCopy';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { MessageMenuSheet } from './MessageMenuSheet';
import { ReactionChoice } from './ReactionChoice';
import { Tool, toolStyles } from './Tool';

export function MessageToolbar({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const { id, content, senderId } = message;
  const { chatId, mayReact, mayReply, edit } = useConversationControls();
  const isMine = senderId === useMe().userId;
  const { mayEdit } = useEdit(message);
  const replyTo = useSetReplyingTo(chatId);
  const copy = useCopy();
  const [open, setOpen] = useState<'forward' | 'delete' | 'report' | 'more' | null>(null);

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <>
      <Dock label={t('messages.actions')} onClose={onClose}>
        {mayReact && isSaid(content) && <ReactionChoice message={message} onChosen={onClose} />}
        <View style={toolStyles.row}>
          {mayReply && isSaid(content) && (
            <Tool
              icon="arrow-undo-outline"
              label={t('messages.reply')}
              onPress={closeAnd(() => replyTo(id))}
            />
          )}
          {isMine && mayReply && mayEdit && (
            <Tool
              icon="create-outline"
              label={t('messages.edit')}
              onPress={closeAnd(() => edit(id))}
            />
          )}
          {isForwardable(content) && (
            <Tool
              icon="arrow-redo-outline"
              label={t('messages.forward')}
              onPress={() => setOpen('forward')}
            />
          )}
          {wordsOf(content) !== '' && (
            <Tool
              icon="copy-outline"
              label={t('messages.copy')}
              onPress={closeAnd(() => copy(wordsOf(content)))}
            />
          )}
          <Tool
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => setOpen('delete')}
          />
          {!isMine && isSaid(content) && (
            <Tool
              icon="flag-outline"
              tone="danger"
              label={t('moderation.report')}
              onPress={() => setOpen('report')}
            />
          )}
          <Tool
            icon="ellipsis-horizontal"
            label={t('messages.more')}
            onPress={() => setOpen('more')}
          />
          <IconButton icon="close-circle" label={t('common.close')} onPress={onClose} />
        </View>
      </Dock>
      {open === 'forward' && isForwardable(content) && (
        <SendToChatsSheet content={content} isForwarded onClose={onClose} />
      )}
      {open === 'delete' && <DeleteMessageDialog messages={[message]} onClose={onClose} />}
      {open === 'more' && <MessageMenuSheet message={message} onClose={onClose} />}
      {open === 'report' && (
        <ReportSheet
          target={{ type: 'message', conversationId: chatId, id }}
          authorId={typeOfChat(chatId) === 'channel' ? null : senderId}
          onClose={onClose}
        />
      )}
    </>
  );
}
