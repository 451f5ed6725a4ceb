import { doc, getDoc, setDoc } from 'firebase/firestore';
import { hasSessionEnded } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { CHAT, messageData } from '../support/chatData';
import { clientOf, isAllowed, seed } from '../support/rules';

const ENDED = { before: 2000, except: 1000 };

test.each([
  [null, 500, true],
  [ENDED, 500, false],
  [ENDED, 1000, true],
  [ENDED, 1999, false],
  [ENDED, 2000, true],
  [{ ...ENDED, except: null }, 1000, false],
])('with %j ended, a session from %i is alive: %s', async (endedSessions, authTime, isAlive) => {
  await seed({ [paths.account('owner')]: { suspension: null, endedSessions } });
  const client = clientOf('owner', { auth_time: authTime });
  const message = messageData();
  const answers = await Promise.all([
    ...[paths.account('owner'), paths.wallet('owner'), paths.conversation(CHAT)].map((path) =>
      isAllowed(getDoc(doc(client, path))),
    ),
    isAllowed(setDoc(doc(client, paths.message(CHAT, message.id)), message)),
    !hasSessionEnded(endedSessions, authTime),
  ]);
  expect(answers).toEqual(Array(5).fill(isAlive));
});
