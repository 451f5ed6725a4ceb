// The composer with the reply being written, the message being edited, or why the member cannot write here.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup } from '@domain/groups/group';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/config/metrics';
import { useSuspension } from '@/hooks/account/useSuspension';
import type { Chat } from '@/hooks/chats/useChat';
import { useUnsentMessage } from '@/hooks/chats/useConversation';
import { useCachedMessage } from '@/hooks/chats/useMessage';
import { useReplyingTo, useSetReplyingTo } from '@/hooks/chats/useQuote';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { BlockedNotice } from './BlockedNotice';
import { Composer } from './Composer';
import { MessageEditor } from './MessageEditor';
import { Quote } from './Quote';

interface Props {
  chat: Chat;
  isBlocked: boolean;
  editedId: string | null;
}

export function ConversationFoot({ chat, isBlocked, editedId }: Props): ReactNode {
  const { t } = useLocale();
  const replyToId = useReplyingTo(chat.id);
  const replyTo = useSetReplyingTo(chat.id);
  const peer = usePerson(chat.peerId);
  const suspension = useSuspension();
  const unsent = useUnsentMessage(editedId);
  const edited = useCachedMessage(chat.id, editedId) ?? unsent;

  if (peer?.isDeleted)
    return <Notice isInset icon="person-remove-outline" text={t('refusals.account-deleted')} />;
  if (isBlocked && chat.peerId) return <BlockedNotice peerId={chat.peerId} />;
  if (chat.ended)
    return (
      <Notice
        isInset
        icon="exit-outline"
        text={t(`groups.${typeOfGroup(chat.id)}.${chat.ended}`)}
      />
    );
  if (!chat.mayPost)
    return (
      <Notice
        isInset
        icon="megaphone-outline"
        text={t(chat.type === 'channel' ? 'groups.onlyAdminsPost' : 'groups.onlyAdminsWriteHere')}
      />
    );
  if (suspension) return <SuspensionNotice isInset />;
  if (edited) return <MessageEditor key={edited.id} message={edited} />;
  return (
    <>
      {replyToId !== undefined && (
        <View style={styles.reply}>
          <View style={styles.quote}>
            <Quote messageId={replyToId} isOnBlue={false} />
          </View>
          <IconButton
            icon="close"
            label={t('messages.cancelReply')}
            onPress={() => replyTo(undefined)}
          />
        </View>
      )}
      <Composer chatId={chat.id} />
    </>
  );
}

const styles = StyleSheet.create({
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.snug,
    paddingHorizontal: SPACE.listGutter,
  },
  quote: { flex: 1 },
});
