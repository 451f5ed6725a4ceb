// What can be done with several selected messages.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isForwardable } from '@domain/chats/content';
import { MAX_SELECTED_MESSAGES } from '@domain/chats/message';
import { SendToChatsSheet } from '@/components/chats/SendToChatsSheet';
import { Dock } from '@/components/ui/Dock';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useCachedMessages } from '@/hooks/chats/useMessage';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { Tool, toolStyles } from './Tool';

export function TickedToolbar({
  tickedIds,
  onClose,
}: {
  tickedIds: string[];
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const messages = useCachedMessages(useConversationControls().chatId, tickedIds);
  const contents = messages.map(({ content }) => content);
  const [open, setOpen] = useState<'forward' | 'delete' | null>(null);
  const isTooMany = messages.length > MAX_SELECTED_MESSAGES;
  const mayAct = messages.length > 0 && !isTooMany;

  return (
    <>
      <Dock label={t('messages.actions')} onClose={onClose}>
        <View style={toolStyles.row}>
          <Text
            variant="label"
            aria-live="polite"
            tone={isTooMany ? 'danger' : 'text'}
            style={styles.count}
          >
            {isTooMany
              ? t('messages.selectLimit', { max: MAX_SELECTED_MESSAGES })
              : t('messages.selected', { number: messages.length })}
          </Text>
          {mayAct && contents.every(isForwardable) && (
            <Tool
              icon="arrow-redo-outline"
              label={t('messages.forward')}
              onPress={() => setOpen('forward')}
            />
          )}
          {mayAct && (
            <Tool
              icon="trash-outline"
              tone="danger"
              label={t('common.delete')}
              onPress={() => setOpen('delete')}
            />
          )}
          <IconButton icon="close-circle" label={t('common.close')} onPress={onClose} />
        </View>
      </Dock>
      {open === 'forward' && (
        <SendToChatsSheet content={contents.filter(isForwardable)} isForwarded onClose={onClose} />
      )}
      {open === 'delete' && <DeleteMessageDialog messages={messages} onClose={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 2, paddingStart: SPACE.listGutter },
});
