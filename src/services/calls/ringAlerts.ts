// A call in the phone's tray: ringing while the app is off screen, and kept going there.
import { isEngaged } from '@domain/calls/machine';
import { directChatId } from '@domain/chats/conversation';
import { SECOND_MS } from '@domain/time';
import type { CallsStore } from '@/stores/callsStore';
import { whenState } from '@/utils/whenState';
import { whileState } from '@/utils/whileState';
import type { MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';

const WAIT_FOR_NAME_MS = SECOND_MS;
// Time for the hang-up to reach the server before the phone pauses the app.
const LINGER_MS = 3 * SECOND_MS;

export function alertToRings(
  { userId, attention, notifier, scope }: MemberContext,
  store: CallsStore,
  people: PeopleService,
): void {
  whileState(
    store,
    ({ phase }) => phase.name === 'ringing' && phase.call,
    ({ id, peerId, media }) => {
      let isRinging = true;
      people.profiles.ensure([peerId]);
      const named = Promise.race([
        whenState(people.store, (state) => peerId in state.people),
        scope.sleep(WAIT_FOR_NAME_MS),
      ]);

      async function alertIfAway(): Promise<void> {
        await named;
        if (!isRinging || attention.getState().isOnScreen) return;
        notifier.notify({
          id,
          channel: 'calls',
          icon: 'call',
          route: { name: 'Conversation', params: { chatId: directChatId(userId, peerId) } },
          buttons: ['decline', 'answer'],
          describe: ({ t }) => ({
            title: t(`calls.${media}.incoming`),
            body: people.store.getState().people[peerId]?.displayName,
          }),
        });
      }

      scope.run(alertIfAway());
      const unsubscribe = attention.subscribe(() => scope.run(alertIfAway()));
      return scope.onClose(() => {
        isRinging = false;
        unsubscribe();
        notifier.withdraw([id]);
      });
    },
  );
}

export function keepCallsRunning({ notifier, scope }: MemberContext, store: CallsStore): void {
  whileState(
    store,
    ({ phase }) => isEngaged(phase) && (phase.name === 'ringing' ? 'ringing' : 'on-air'),
    (stage) => {
      const remove = scope.onClose(notifier.showOngoingCall(stage === 'on-air'));
      return () => scope.after(LINGER_MS, remove);
    },
  );
}
