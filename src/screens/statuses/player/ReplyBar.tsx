// A reply to a status, which goes to the chat with its author. The status waits while it is written.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { isBlank } from '@domain/text';
import { DiscardGuard } from '@/components/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { CORNER, SPACE } from '@/config/metrics';
import { useReplyTo } from '@/hooks/statuses/useOneStatus';
import { useAction } from '@/hooks/useAction';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import { FOOT_HEIGHT, type FootProps } from './foot';

export function ReplyBar({ status, onBusy }: FootProps): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);
  const hasText = !isBlank(text);
  const reply = useAction(useReplyTo(status), {
    success() {
      setText('');
      Keyboard.dismiss();
    },
    refusal: toaster.explain,
  });
  const report = useEffectEvent(onBusy);
  useEffect(() => report(isFocused || hasText), [isFocused, hasText]);

  return (
    <View style={styles.bar}>
      <DiscardGuard hasTyping={hasText} />
      <Input
        aria-label={t('statuses.reply')}
        placeholder={t('statuses.reply')}
        enterKeyHint="send"
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={() => hasText && reply.run(text)}
        frameStyle={styles.field}
      />
      <IconButton
        look={hasText ? 'blue' : 'glass'}
        icon={hasText ? 'send' : 'heart'}
        size={42}
        label={t(hasText ? 'chats.send' : 'statuses.sendHeart')}
        onPress={() => reply.run(hasText ? text : '❤️')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    minHeight: FOOT_HEIGHT,
    paddingHorizontal: SPACE.listGutter,
  },
  field: { flex: 1, minHeight: 46, borderRadius: CORNER.round },
});
