// What can be done with the selected message. It docks above the composer.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSaid, isWrittenByPhones, wordsOf } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import { EMOJI } from '@domain/chats/reactions';
import { SendToChatsSheet } from '@/components/chats/SendToChatsSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { Dock } from '@/components/ui/Dock';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useMe } from '@/hooks/account/useMe';
import { useSetReplyingTo } from '@/hooks/chats/useQuote';
import { useReactions } from '@/hooks/chats/useReactions';
import { useCopy } from '@/hooks/useCopy';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';
import { DeleteMessageDialog } from './DeleteMessageDialog';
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
  const { chatId, mayReact, mayReply } = useConversationControls();
  const isMine = senderId === useMe().userId;
  const { mine, toggle } = useReactions(chatId, id);
  const replyTo = useSetReplyingTo(chatId);
  const copy = useCopy();
  const [open, setOpen] = useState<'forward' | 'delete' | 'report' | null>(null);

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <>
      <Dock label={t('messages.actions')} onClose={onClose}>
        <View style={toolStyles.row}>
          {mayReact &&
            isSaid(content) &&
            EMOJI.map((emoji) => (
              <Touchable
                key={emoji}
                role="checkbox"
                aria-checked={emoji === mine}
                aria-label={t('messages.reactWith', { emoji })}
                onPress={closeAnd(() => toggle(emoji))}
                style={[toolStyles.tool, emoji === mine && styles.chosen]}
              >
                <Text variant="digit" align="center" allowFontScaling={false}>
                  {emoji}
                </Text>
              </Touchable>
            ))}
        </View>
        <View style={toolStyles.row}>
          {mayReply && isSaid(content) && (
            <Tool
              icon="arrow-undo-outline"
              label={t('messages.reply')}
              onPress={closeAnd(() => replyTo(id))}
            />
          )}
          {isWrittenByPhones(content) && (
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
          <IconButton icon="close-circle" label={t('common.close')} onPress={onClose} />
        </View>
      </Dock>
      {open === 'forward' && isWrittenByPhones(content) && (
        <SendToChatsSheet content={content} isForwarded onClose={onClose} />
      )}
      {open === 'delete' && <DeleteMessageDialog message={message} onClose={onClose} />}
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

const styles = StyleSheet.create({
  chosen: { borderRadius: CORNER.round, backgroundColor: INK.accentLine },
});
