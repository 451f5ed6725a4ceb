// Decides which messages raise a notification, and withdraws it once they are read or gone.
import { difference, differenceBy, groupBy, intersection, sortBy, uniq } from 'es-toolkit/array';
import { isSilent, NO_SETTINGS } from '@domain/chats/chatSettings';
import { shortened, wantsAttention } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import { SECOND_MS } from '@domain/time';
import { attributed, isolate } from '@/i18n/bidi';
import { describeContent } from '@/i18n/describeContent';
import { nameAndHandle } from '@/i18n/describePerson';
import type { Locale } from '@/i18n/locale';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';
import { unreadAfterOf } from './summaries';

const PREVIEW_CHARACTERS = 160;
const WAIT_FOR_NAMES_MS = 3 * SECOND_MS;
const MAX_SHOWN_PER_CHAT = 5;
const ICONS = { direct: 'chatbubble', group: 'people', channel: 'megaphone' } as const;

export interface MessageAlerts {
  /** Call it before the messages are counted as unread. */
  consider(messages: Message[]): void;
  withdraw(messages: Message[]): void;
}

// These are announced from the ledger, through Activity, even in a chat that is muted or open.
const PAID_KINDS = ['gift', 'payment'];

const idOf = ({ conversationId, id }: Message): string => keyOfMessage(conversationId, id);

export function createMessageAlerts(
  { userId, attention, clock, notifier, scope }: MemberContext,
  store: ChatsStore,
  people: PeopleService,
  mentionsMe: (message: Message) => boolean,
): MessageAlerts {
  const [startedOnDeviceAt, startedAtUptimeMs] = [Date.now(), performance.now()];
  // The phone's clock can be set back, and its uptime stands still while it sleeps.
  const runningMs = (): number =>
    Math.max(Date.now() - startedOnDeviceAt, performance.now() - startedAtUptimeMs);
  let shown: Message[] = [];

  function invitesMe({ content }: Message): boolean {
    if (content.kind !== 'notice') return false;
    return (
      content.event === 'created' || (content.event === 'added' && content.userIds.includes(userId))
    );
  }

  function isSeen({ conversationId, createdAt }: Message): boolean {
    const { readingChatId, summaries } = store.getState();
    const isOpen = readingChatId === conversationId && attention.getState().isInForeground;
    const summary = summaries[conversationId];
    return isOpen || createdAt <= (summary ? unreadAfterOf(summary) : 0);
  }

  /** Unread messages are counted by their times, and two may have the same. */
  function isCounted({ conversationId, createdAt }: Message): boolean {
    const unreadAt = store.getState().summaries[conversationId]?.unreadAt ?? [];
    const simultaneous = shown.filter(
      (one) => one.conversationId === conversationId && one.createdAt === createdAt,
    );
    return unreadAt.filter((at) => at === createdAt).length > simultaneous.length;
  }

  function isNew(message: Message): boolean {
    const { conversationId, senderId, content, createdAt } = message;
    const { hasSynced, settings, summaries } = store.getState();
    // What came before the app started is shown by the counts alone, if there is a screen for them.
    const isWoken = hasSynced && !attention.getState().isOnScreen;
    const startedAt = clock.now() - runningMs();
    return (
      senderId !== userId &&
      (createdAt > startedAt || isWoken) &&
      (wantsAttention(content) || invitesMe(message)) &&
      !PAID_KINDS.includes(content.kind) &&
      !isSeen(message) &&
      !shown.some((one) => idOf(one) === idOf(message)) &&
      !isCounted(message) &&
      createdAt > (summaries[conversationId]?.backlog?.upTo ?? 0) &&
      (!isSilent(settings[conversationId] ?? NO_SETTINGS, clock.now()) || mentionsMe(message)) &&
      !people.store.getState().edges[senderId]?.isBlocked
    );
  }

  function describe(
    { conversationId, senderId, content }: Message,
    locale: Locale,
  ): { title: string; body: string } {
    const { t } = locale;
    const person = people.store.getState().people[senderId];
    const sender = person?.displayName ?? t('notices.someone');
    const name = nameAndHandle(person);
    // Without its greeting: nothing that a member writes may borrow the look of money.
    if (content.kind === 'eidiya')
      return { title: t('eidiya.name'), body: t('eidiya.from', { name }) };
    const title = store.getState().summaries[conversationId]?.group?.title ?? t('common.appName');
    if (content.kind === 'notice')
      return { title, body: t('notices.toMe.added', { actor: isolate(sender) }) };
    const { text } = describeContent(shortened(content, PREVIEW_CHARACTERS), locale);
    if (content.kind === 'bill') return { title: name, body: text };
    const type = typeOfChat(conversationId);
    return {
      title: type === 'direct' ? sender : title,
      body: type === 'group' ? attributed(sender, text) : text,
    };
  }

  async function notify(message: Message): Promise<void> {
    const { conversationId: chatId, senderId } = message;
    const type = typeOfChat(chatId);
    people.profiles.ensure([senderId]);
    const names = Promise.all([
      whenState(people.store, (state) => senderId in state.people),
      whenState(store, ({ summaries }) => type === 'direct' || Boolean(summaries[chatId]?.group)),
    ]);
    await Promise.race([names, scope.sleep(WAIT_FOR_NAMES_MS)]);
    if (!shown.includes(message) || scope.isClosed()) return;
    notifier.notify({
      id: idOf(message),
      channel: message.content.kind === 'eidiya' ? 'money' : 'messages',
      icon: ICONS[type],
      route: { name: 'Conversation', params: { chatId } },
      buttons: type === 'channel' ? ['markRead'] : ['reply', 'markRead'],
      message: { chatId, sentAt: message.createdAt },
      isReworded: Boolean(message.editCount),
      describe: (locale) => describe(message, locale),
    });
  }

  function withdraw(messages: Message[]): void {
    const ids = new Set(messages.map(idOf));
    shown = shown.filter((message) => !ids.has(idOf(message)));
    notifier.withdraw([...ids]);
  }

  /** An earlier run of the app may have left their words in the tray, under their chat's id. */
  function withdrawLeftOver(messages: Message[]): void {
    const { summaries } = store.getState();
    const leftOver = differenceBy(messages, shown, idOf).filter(({ conversationId, createdAt }) =>
      summaries[conversationId]?.unreadAt.includes(createdAt),
    );
    notifier.withdraw(uniq(leftOver.map(({ conversationId }) => conversationId)));
  }

  function reword(edited: Message[]): void {
    withdrawLeftOver(edited);
    for (const message of edited) {
      const position = shown.findIndex(
        (one) => idOf(one) === idOf(message) && one.updatedAt < message.updatedAt,
      );
      if (position < 0) continue;
      shown[position] = message;
      scope.run(notify(message));
    }
  }

  store.subscribe(() => withdraw(shown.filter(isSeen)));

  return {
    consider(messages) {
      reword(messages.filter(({ editCount }) => editCount));
      const arrivals = messages.filter(isNew);
      const byChat = groupBy(
        sortBy([...shown, ...arrivals], ['createdAt']),
        ({ conversationId }) => conversationId,
      );
      const newest = Object.values(byChat).flatMap((inChat) => inChat.slice(-MAX_SHOWN_PER_CHAT));
      withdraw(difference(shown, newest));
      shown = newest;
      for (const message of intersection(newest, arrivals)) scope.run(notify(message));
    },

    withdraw(messages) {
      withdrawLeftOver(messages);
      withdraw(messages);
    },
  };
}
