// Puts a ringing call in the phone's tray while the app is in the background.
import { directChatId } from '@domain/chats/conversation';
import type { CallsStore } from '@/stores/callsStore';
import { whileState } from '@/utils/whileState';
import type { MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';

export function alertToRings(
  { userId, attention, notifier }: MemberContext,
  store: CallsStore,
  people: PeopleService,
): void {
  whileState(
    store,
    ({ phase }) => phase.name === 'ringing' && phase.call,
    ({ id, peerId, media }) => {
      if (attention.getState().isInForeground) return undefined;
      notifier.notify({
        id,
        channel: 'calls',
        icon: 'call',
        route: { name: 'Conversation', params: { chatId: directChatId(userId, peerId) } },
        describe: ({ t }) => ({
          title: t(`calls.${media}.incoming`),
          body: people.store.getState().people[peerId]?.displayName,
        }),
      });
      return () => notifier.withdraw([id]);
    },
  );
}
