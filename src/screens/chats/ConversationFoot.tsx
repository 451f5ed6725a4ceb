// The composer with the reply being written, or why the member cannot write here.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup } from '@domain/groups/group';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/config/metrics';
import { useSuspension } from '@/hooks/account/useSuspension';
import type { Chat } from '@/hooks/chats/useChat';
import { useReplyingTo, useSetReplyingTo } from '@/hooks/chats/useQuote';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { BlockedNotice } from './BlockedNotice';
import { Composer } from './Composer';
import { Quote } from './Quote';

export function ConversationFoot({
  chat,
  isBlocked,
}: {
  chat: Chat;
  isBlocked: boolean;
}): ReactNode {
  const { t } = useLocale();
  const replyToId = useReplyingTo(chat.id);
  const replyTo = useSetReplyingTo(chat.id);
  const peer = usePerson(chat.peerId);
  const suspension = useSuspension();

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
    return <Notice isInset icon="megaphone-outline" text={t('groups.onlyAdminsPost')} />;
  if (suspension) return <SuspensionNotice isInset />;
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
