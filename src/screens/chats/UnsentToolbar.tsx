// What can be done with a selected message that is still in the outbox.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wordsOf } from '@domain/chats/content';
import { Dock } from '@/components/ui/Dock';
import { IconButton } from '@/components/ui/IconButton';
import { useOutboxActions } from '@/hooks/chats/useConversation';
import { useEdit } from '@/hooks/chats/useMessageActions';
import { useCopy } from '@/hooks/useCopy';
import { useLocale } from '@/i18n/locale';
import type { Outgoing } from '@/stores/chatsStore';
import { useConversationControls } from './conversationContext';
import { Tool, toolStyles } from './Tool';

interface Props {
  message: Outgoing;
  onClose(): void;
}

export function UnsentToolbar({ message, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { discard } = useOutboxActions();
  const { edit } = useConversationControls();
  const { mayEdit } = useEdit(message);
  const copy = useCopy();
  const words = wordsOf(message.content);

  function copyWords(): void {
    onClose();
    copy(words);
  }

  function startEditing(): void {
    onClose();
    edit(message.id);
  }

  function cancel(): void {
    onClose();
    discard(message.id);
  }

  return (
    <Dock label={t('messages.actions')} onClose={onClose}>
      <View style={toolStyles.row}>
        {mayEdit && (
          <Tool icon="create-outline" label={t('messages.edit')} onPress={startEditing} />
        )}
        {words !== '' && (
          <Tool icon="copy-outline" label={t('messages.copy')} onPress={copyWords} />
        )}
        <Tool
          icon="trash-outline"
          tone="danger"
          label={t('messages.cancelSending')}
          onPress={cancel}
        />
        <IconButton icon="close-circle" label={t('common.close')} onPress={onClose} />
      </View>
    </Dock>
  );
}
