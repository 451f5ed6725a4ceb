import { startSession } from '@functions/account/startSession';
import { newSignInOf, ownSessionOf } from '@/stores/accountStore';
import { must } from '../../dev/samples/builders';
import { eventually } from '../support/eventually';
import { newMember, PIN, server } from '../support/fixtures';
import { startPhone } from '../support/headlessPhone';

// A headless phone's token names no session, as release 1's did not.
test('a phone from release 1 lists itself, hears of a new sign-in while away, and can be signed out', async () => {
  const member = await newMember({ pin: PIN });
  const phone = await startPhone(member);
  const state = phone.member.account.store.getState;
  await eventually(() => expect(ownSessionOf(state()).deviceName).toBe('Test phone'));

  phone.app.attention.setState({ isInForeground: false });
  await startSession(server, member.id, {
    device: { name: 'Another', language: 'en' },
    gavePin: false,
  });
  await eventually(() =>
    expect([...phone.device.tray.shown.values()]).toMatchObject([
      { title: 'New sign-in to your account' },
    ]),
  );
  expect(newSignInOf(state()).deviceName).toBe('Another');

  const { request } = phone.member;
  must(await member.act('account.endSession', { sessionId: state().sessionId, pin: PIN }));
  await request('account.checkSession', {});
  await eventually(() =>
    expect(phone.app.session.store.getState()).toMatchObject({
      member: null,
      endedBy: { reason: 'session-ended' },
    }),
  );
});
