// The call log, and a call from ringing to its end.
import { callViewOn, withProbe } from '../../steps/calls';
import { NAMES } from '../cast';
import { BACK, CLOSE, control, denyDevices, grantDevices, perform, row } from '../moves';
import { css, item, labelled } from '../signs';
import { passage, pill, state } from '../entry';

const TALKING = css('[role=timer]');

async function callFromUncle(_, fixtures) {
  fixtures.caller = await withProbe(await fixtures.phoneOf('uncle'));
  await perform(['calls.title', 'calls.callBack'], fixtures.caller, fixtures);
}

/** The last words close by themselves, maybe before this does. */
async function closeCall(phone) {
  await control(CLOSE)(phone).evaluateAll((found) => found[0]?.click());
  await callViewOn(phone).waitFor({ state: 'detached' });
}

const inCall = [
  state('talking', ['calls.accept'], TALKING, { isMain: true }),
  state('tile', ['calls.shrink'], labelled('calls.backToCall'), { back: ['calls.backToCall'] }),
  state(
    'camera-off',
    [(_, { caller }) => perform(['calls.camera', 'calls.mute'], caller)],
    'calls.peerMuted',
  ),
];

export const calls = {
  member: [
    pill('log', ['groups.filters.all', 'calls.title'], item('logged-call'), {
      isMain: true,
      empty: 'calls.emptyTitle',
      offline: 'chats.offlineHelp',
    }),
    passage(
      [withProbe],
      [],
      [
        passage(
          [row('chat', NAMES.sara)],
          [BACK],
          [
            {
              name: 'cannot-call',
              before: ['calls.audio.name'],
              offline: 'calls.cannotCall',
              back: [CLOSE],
            },
            state('denied', [denyDevices, 'calls.video.name'], 'common.openSettings', {
              back: [CLOSE, grantDevices],
            }),
            state('calling', ['calls.audio.name'], 'calls.phases.calling', {
              back: ['calls.end', closeCall],
            }),
          ],
        ),
        state('incoming', [callFromUncle], 'calls.video.incoming', {
          isMain: true,
          back: ['calls.end', closeCall, (_, { caller }) => caller.page.goto('about:blank')],
          onward: inCall,
        }),
      ],
    ),
  ],
};
