// One chat in the list: who, when, the last message or the draft, and the unread count.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup } from '@domain/groups/group';
import type { Instant } from '@domain/time';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { ProfileLink } from '@/components/people/ProfileLink';
import { RingedAvatar } from '@/components/statuses/RingedAvatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { MoneySeal } from '@/components/ui/MoneySeal';
import { RowCard } from '@/components/ui/RowCard';
import { SkeletonLine } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useChat, type Chat } from '@/hooks/chats/useChat';
import { useChatRow } from '@/hooks/chats/useChatList';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useAuthorName } from '@/hooks/chats/useNames';
import { attributed } from '@/i18n/bidi';
import { describeContent } from '@/i18n/describeContent';
import { useLocale, type Locale } from '@/i18n/locale';
import type { ChatRow } from '@/services/chats/chatRows';
import type { IconName } from '@/types/icon';
import { NoticeWords } from './NoticeWords';
import { StateIcon } from './StateIcon';

const AVATAR_SIZE = 50;
const MONEY_KINDS = ['eidiya', 'gift', 'payment'];

interface Props {
  chatId: string;
  today: Instant;
  onLongPress(chatId: string): void;
}

function Attributed(props: { chatId: string; senderId: string; text: string }): ReactNode {
  return attributed(useAuthorName(props.chatId, props.senderId), props.text);
}

const RowAvatar = memo(function RowAvatar({ chat }: { chat: Chat }): ReactNode {
  const avatar = <ChatAvatar chat={chat} size={AVATAR_SIZE} />;
  if (chat.peerId === null) return avatar;
  return (
    <RingedAvatar userId={chat.peerId} size={AVATAR_SIZE}>
      <ProfileLink userId={chat.peerId}>{avatar}</ProfileLink>
    </RingedAvatar>
  );
});

function previewOf(
  { id, type, ended, peerId }: Chat,
  { content, senderId = '' }: ChatRow,
  locale: Locale,
): { icon?: IconName | null; text: ReactNode } {
  if (ended) return { text: locale.t(`groups.${typeOfGroup(id)}.${ended}`) };
  if (!content) return { text: locale.t('messages.none') };
  if (content.kind === 'notice')
    return { text: <NoticeWords chatId={id} actorId={senderId} notice={content} /> };
  // A note or a greeting could name a larger amount beside the seal.
  const shown =
    'text' in content && MONEY_KINDS.includes(content.kind) ? { ...content, text: '' } : content;
  const { icon, text } = describeContent(shown, locale, peerId !== null && senderId !== peerId);
  return {
    icon,
    text: type === 'group' ? <Attributed chatId={id} senderId={senderId} text={text} /> : text,
  };
}

export const ChatListRow = memo(function ChatListRow({
  chatId,
  today,
  onLongPress,
}: Props): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const chat = useChat(chatId);
  const row = useChatRow(chatId);
  const { isMuted, isPinned, isUnread } = useChatSettings(chatId);
  const { at, state, unreadCount, draft } = row;
  const showsDraft = draft !== undefined && unreadCount === 0 && chat.mayPost;
  const isMoney = !showsDraft && !chat.ended && MONEY_KINDS.includes(row.content?.kind ?? '');
  const needsAttention = state === 'queued' || state === 'failed';
  const preview = showsDraft ? { icon: null, text: draft } : previewOf(chat, row, locale);

  return (
    <RowCard
      testID="chat"
      leadsWithLink={chat.peerId !== null}
      leading={<RowAvatar chat={chat} />}
      onPress={() => navigation.navigate('Conversation', { chatId })}
      onLongPress={() => onLongPress(chatId)}
    >
      <View style={styles.line}>
        <ChatName chat={chat} />
        {at !== undefined && (
          <Text variant="caption" tone="secondary" style={styles.time}>
            {format.brief(at, today)}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        {state && (needsAttention || (!showsDraft && !chat.ended)) && <StateIcon state={state} />}
        {showsDraft && (
          <Text variant="label" tone="danger">
            {t('chats.draft')}
          </Text>
        )}
        {preview.icon &&
          (isMoney ? (
            <MoneySeal size={22} />
          ) : (
            <Icon name={preview.icon} size={15} tone="secondary" />
          ))}
        {row.isLoading && !showsDraft ? (
          <SkeletonLine width="70%" />
        ) : (
          <Text
            variant={isMoney ? 'label' : 'subtitle'}
            tone={isMoney ? 'success' : 'secondary'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.text}
          </Text>
        )}
        {isMuted && (
          <Icon name="notifications-off" size={15} tone="secondary" label={t('messages.muted')} />
        )}
        {isPinned && <Icon name="pin" size={15} tone="secondary" label={t('messages.pinned')} />}
        {row.mentionsMe && <Icon name="at" size={18} tone="success" label={t('chats.mentioned')} />}
        {isUnread && unreadCount === 0 && (
          <Icon name="ellipse" size={16} tone="success" label={t('chats.markedUnread')} />
        )}
        <CountBadge count={unreadCount} colour="unread" />
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.tight,
  },
  time: { flexShrink: 0, marginStart: SPACE.tight },
  preview: { flex: 1 },
});
