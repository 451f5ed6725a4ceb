// What a tap on a notification, or on one of its buttons, does. The app may have no screen.
import { parseMessageText } from '@domain/chats/message';
import type { Refusal } from '@domain/result';
import type { AttentionStore } from '@/stores/attentionStore';
import type { Device } from '@/types/device';
import type { TrayResponse } from '@/types/notifications';
import type { MemberServices } from '../memberServices';
import type { Background } from './background';
import type { Notifier } from './notifier';

interface Parts {
  attention: AttentionStore;
  background: Background;
  device: Device;
  notifier: Notifier;
}

export function respondToTray({ attention, background, device, notifier }: Parts): void {
  function notifyUnsent(chatId: string, reason: Refusal['reason']): void {
    notifier.notify({
      id: device.newId(),
      channel: 'other',
      icon: 'alert',
      route: { name: 'Conversation', params: { chatId } },
      describe: ({ t, explain }) => ({
        title: t('notifications.replyUnsent'),
        body: explain({ reason }),
      }),
    });
  }

  async function reply(member: MemberServices, chatId: string, typed: string): Promise<void> {
    const { drafts, outbox, store } = member.chats;
    const earlierIds = store.getState().outbox.map(({ id }) => id);
    const text = parseMessageText(typed);
    const saved = text.ok ? await outbox.send(chatId, { kind: 'text', text: text.value }) : text;
    if (!saved.ok) {
      drafts.append(chatId, typed);
      return notifyUnsent(chatId, saved.reason);
    }
    await background.catchUp(member);
    const failure = store
      .getState()
      .outbox.find(
        ({ id, conversationId }) => conversationId === chatId && !earlierIds.includes(id),
      )?.failure;
    if (failure) notifyUnsent(chatId, failure);
  }

  async function press(
    member: MemberServices,
    { button, route, text = '' }: TrayResponse,
  ): Promise<void> {
    const { calls, chats } = member;
    const isRinging = calls.store.getState().phase.name === 'ringing';
    const chatId = route?.name === 'Conversation' ? route.params.chatId : null;

    if (button === 'answer' && isRinging) calls.store.setState({ isAnswerWanted: true });
    if (button === 'hangUp' || (button === 'decline' && isRinging)) calls.hangUp();
    if (chatId && (button === 'markRead' || button === 'reply')) {
      chats.timeline.markRead(chatId);
      await (button === 'reply' ? reply(member, chatId, text) : background.catchUp(member));
    }
  }

  device.tray.onResponse(async (response) => {
    if (response.button) {
      const member = await background.openMember();
      if (member) await press(member, response);
    } else if (response.route) {
      attention.setState({ wantedRoute: response.route });
    }
  });
}
