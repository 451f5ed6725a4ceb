// Where a message is written and sent.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { typeOfChat } from '@domain/chats/conversation';
import { mentionBeingTyped } from '@domain/chats/mentions';
import { MAX_MESSAGE_CHARACTERS } from '@domain/chats/message';
import { characterCount } from '@domain/text';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { CORNER, MIN_TARGET, RIM_WIDTH, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useComposer } from '@/hooks/chats/useComposer';
import { useReplyingTo } from '@/hooks/chats/useQuote';
import { useLocale } from '@/i18n/locale';
import { CameraButton } from '../media/CameraButton';
import { VoiceRow } from '../media/VoiceRow';
import { AttachButton } from './AttachButton';
import { EmojiPicker } from './EmojiPicker';
import { GroupMentionChoice } from './GroupMentionChoice';

const COUNT_FROM_CHARACTERS = MAX_MESSAGE_CHARACTERS - 200;
// A long paste is kept, so that it can be cut down. This only stops one from outgrowing storage.
const MAX_TYPED_LENGTH = 25 * MAX_MESSAGE_CHARACTERS;

export function Composer({ chatId }: { chatId: string }): ReactNode {
  const { t, explain } = useLocale();
  const { text, canSend, refusal, write, send } = useComposer(chatId);
  const length = characterCount(text);
  const input = useRef<TextInput>(null);
  const replyToId = useReplyingTo(chatId);
  const [isPickingEmoji, setPickingEmoji] = useState(false);
  const [caret, setCaret] = useState(text.length);
  const mention = typeOfChat(chatId) === 'group' ? mentionBeingTyped(text.slice(0, caret)) : null;
  useBackButton(() => setPickingEmoji(false), isPickingEmoji);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function putAtCaret(words: string, replacedLength = 0): void {
    const before = text.slice(0, Math.min(caret, text.length) - replacedLength) + words;
    write(before + text.slice(caret));
    setCaret(before.length);
  }

  // A paste or a dictation may come with no word of where the caret went.
  function type(typed: string): void {
    setCaret(Math.max(0, typed.length - text.slice(caret).length));
    write(typed);
  }

  function toggleEmoji(): void {
    if (isPickingEmoji) input.current?.focus();
    else input.current?.blur();
    setPickingEmoji(!isPickingEmoji);
  }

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
      {mention !== null && (
        <GroupMentionChoice
          groupId={chatId}
          typed={mention}
          onChoose={(username) => putAtCaret(`${username} `, mention.length)}
        />
      )}
      {isPickingEmoji && (
        <View style={styles.emoji}>
          <EmojiPicker onPick={putAtCaret} />
        </View>
      )}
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
          onChangeText={type}
          onKeyPress={sendOnEnter}
          onFocus={() => setPickingEmoji(false)}
          onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
          after={
            <IconButton
              icon={isPickingEmoji ? 'keypad-outline' : 'happy-outline'}
              size={22}
              label={t(isPickingEmoji ? 'emoji.keyboard' : 'emoji.title')}
              onPress={toggleEmoji}
              style={styles.emojiButton}
            />
          }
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
  field: { flex: 1, gap: 0, minHeight: MIN_TARGET, paddingEnd: 0, borderRadius: CORNER.card },
  emoji: { marginHorizontal: -SPACE.snug, borderTopWidth: 1, borderTopColor: INK.accentLine },
  emojiButton: { alignSelf: 'flex-end', marginVertical: -RIM_WIDTH },
  input: { maxHeight: 140 },
});
