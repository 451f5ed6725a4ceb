// Where a message is written and sent.
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { MAX_MESSAGE_CHARACTERS } from '@domain/chats/message';
import { characterCount } from '@domain/text';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { useComposer } from '@/hooks/chats/useComposer';
import { useReplyingTo } from '@/hooks/chats/useQuote';
import { useLocale } from '@/i18n/locale';
import { CameraButton } from '../media/CameraButton';
import { VoiceRow } from '../media/VoiceRow';
import { AttachButton } from './AttachButton';

const COUNT_FROM_CHARACTERS = MAX_MESSAGE_CHARACTERS - 200;
// A long paste is kept, so that it can be cut down. This only stops one from outgrowing storage.
const MAX_TYPED_LENGTH = 25 * MAX_MESSAGE_CHARACTERS;

export function Composer({ chatId }: { chatId: string }): ReactNode {
  const { t, explain } = useLocale();
  const { text, canSend, refusal, write, send } = useComposer(chatId);
  const length = characterCount(text);
  const input = useRef<TextInput>(null);
  const replyToId = useReplyingTo(chatId);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  // Only a physical keyboard reports Shift. On a touch keyboard, Enter stays a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key !== 'Enter' || shiftKey !== false) return;
    event.preventDefault();
    send();
  }

  const sendButton = text !== '' && (
    <IconButton
      look="blue"
      icon="send"
      size={42}
      label={t('chats.send')}
      disabled={!canSend}
      onPress={send}
    />
  );

  return (
    <View style={styles.composer}>
      <ErrorLine>{refusal && explain(refusal)}</ErrorLine>
      {length > COUNT_FROM_CHARACTERS && (
        <Text variant="caption" tone="secondary">
          {t('chats.length', { length, max: MAX_MESSAGE_CHARACTERS })}
        </Text>
      )}
      <VoiceRow chatId={chatId} sendButton={sendButton}>
        <AttachButton chatId={chatId} />
        <Input
          ref={input}
          multiline
          aria-label={t('chats.message')}
          placeholder={t('chats.message')}
          value={text}
          onChangeText={write}
          onKeyPress={sendOnEnter}
          maxLength={MAX_TYPED_LENGTH}
          isInvalid={refusal !== null}
          frameStyle={styles.field}
          style={styles.input}
        />
        {text === '' && <CameraButton chatId={chatId} />}
      </VoiceRow>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.tight, padding: SPACE.snug },
  field: { flex: 1, minHeight: MIN_TARGET, borderRadius: CORNER.card },
  input: { maxHeight: 140 },
});
