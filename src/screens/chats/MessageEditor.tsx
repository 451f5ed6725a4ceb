// Takes the composer's place while the member edits one of their messages.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsOf } from '@domain/chats/content';
import type { Message } from '@domain/chats/message';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { NoteInput } from '@/components/ui/NoteInput';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useEdit } from '@/hooks/chats/useMessageActions';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import type { Outgoing } from '@/stores/chatsStore';
import { useConversationControls } from './conversationContext';

export function MessageEditor({ message }: { message: Message | Outgoing }): ReactNode {
  const { t } = useLocale();
  const { edit } = useConversationControls();
  const { save } = useEdit(message);
  const [text, setText] = useState(wordsOf(message.content));
  const close = (): void => edit(null);
  const saving = useAction(async () => save(text), { success: close });
  useBackButton(close);

  return (
    <View style={styles.editor}>
      <Text variant="label" tone="link" style={styles.heading}>
        {t('messages.editing')}
      </Text>
      <ErrorLine>{saving.error}</ErrorLine>
      <View style={styles.row}>
        <IconButton icon="close" label={t('common.cancel')} onPress={close} />
        <NoteInput autoFocus label={t('messages.editing')} value={text} onChangeText={setText} />
        <IconButton
          look="blue"
          icon="checkmark"
          size={42}
          label={t('common.save')}
          onPress={() => saving.run()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.tight, padding: SPACE.snug },
  heading: { marginStart: MIN_TARGET + SPACE.formGutter },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.tight },
});
