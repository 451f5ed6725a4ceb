import { doc, getDoc } from 'firebase/firestore';
import { claimsOf, findSession } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { CHAT, messageData } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const ENDED = { before: 2000, except: 1000 };

const LISTED = { sessions: { a: {}, 500: {} } };

test.each([
  [{ endedSessions: null }, { auth_time: 500 }, true],
  [{ endedSessions: ENDED }, { auth_time: 500 }, false],
  [{ endedSessions: ENDED }, { auth_time: 1000 }, true],
  [{ endedSessions: ENDED }, { auth_time: 1999 }, false],
  [{ endedSessions: ENDED }, { auth_time: 2000 }, true],
  [{ endedSessions: { ...ENDED, except: null } }, { auth_time: 1000 }, false],
  [{ endedSessions: ENDED, ...LISTED }, { auth_time: 500 }, true],
  [{ endedSessions: ENDED, ...LISTED }, { auth_time: 1, sessionId: 'a' }, true],
  [{ endedSessions: null, ...LISTED }, { auth_time: 500, sessionId: 'b' }, false],
  [{ endedSessions: null }, { auth_time: 3000, sessionId: 'a' }, false],
])('with %j, the token %j is alive: %s', async (account, token, isAlive) => {
  await seed({ [paths.account('owner')]: { suspension: null, ...account } });
  const client = clientOf('owner', token);
  const message = messageData();
  const answers = await Promise.all([
    ...[paths.account('owner'), paths.wallet('owner'), paths.conversation(CHAT)].map((path) =>
      isAllowed(getDoc(doc(client, path))),
    ),
    mayWrite('owner', paths.message(CHAT, message.id), message, { claims: token }),
    findSession({ sessions: {}, ...account }, claimsOf(token)) !== null,
  ]);
  expect(answers).toEqual(Array(5).fill(isAlive));
});

test.each([true, false])(
  'a moderator reads a case only with two-factor on: %s',
  async (twoFactorEnabled) => {
    await seed({
      [paths.account('owner')]: { role: 'moderator', suspension: null, twoFactorEnabled },
      [paths.case('c1')]: { state: 'open' },
    });
    expect(await isAllowed(getDoc(doc(clientOf('owner'), paths.case('c1'))))).toBe(
      twoFactorEnabled,
    );
  },
);
