// The field for a comment or a reply. An @ offers the people in the thread, and contacts.
import { uniq } from 'es-toolkit/array';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { mentionBeingTyped } from '@domain/chats/mentions';
import type { Piece } from '@domain/engagement/piece';
import { isBlank } from '@domain/text';
import { SPACE } from '@/config/metrics';
import { useCommentDraft } from '@/hooks/engagement/useComments';
import { useSortedContacts } from '@/hooks/people/useContactSearch';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { MentionChoice } from '../people/MentionChoice';
import { ErrorLine } from '../ui/ErrorLine';
import { IconButton } from '../ui/IconButton';
import { NoteInput } from '../ui/NoteInput';
import { Text } from '../ui/Text';

export function CommentComposer({
  piece,
  authorIds,
}: {
  piece: Piece;
  authorIds: string[];
}): ReactNode {
  const { t, explain } = useLocale();
  const { text, replyTo, refusal, change, send } = useCommentDraft(piece);
  const answered = usePerson(replyTo?.userId ?? null);
  const contacts = useSortedContacts();
  const field = useRef<TextInput>(null);
  const mention = mentionBeingTyped(text);
  useEffect(() => {
    if (replyTo) field.current?.focus();
  }, [replyTo]);

  return (
    <>
      {mention !== null && (
        <MentionChoice
          userIds={uniq([...authorIds, ...contacts.map(({ id }) => id)])}
          typed={mention}
          onChoose={(username) =>
            change({ text: `${text.slice(0, text.length - mention.length)}${username} ` })
          }
        />
      )}
      {replyTo && (
        <View style={styles.replyTo}>
          <Text variant="label" tone="secondary" numberOfLines={1} style={styles.name}>
            {answered
              ? t('engagement.replyingTo', { name: isolate(answered.displayName) })
              : t('engagement.reply')}
          </Text>
          <IconButton
            icon="close"
            size={18}
            label={t('common.cancel')}
            onPress={() => change({ replyTo: null })}
          />
        </View>
      )}
      <ErrorLine>{refusal && explain(refusal)}</ErrorLine>
      <View style={styles.composer}>
        <NoteInput
          ref={field}
          label={t('engagement.addComment')}
          value={text}
          onChangeText={(typed) => change({ text: typed })}
          isInvalid={refusal !== null}
        />
        <IconButton
          look="blue"
          icon="send"
          size={42}
          label={t('chats.send')}
          disabled={isBlank(text)}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  replyTo: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.snug },
  name: { flex: 1 },
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
});
