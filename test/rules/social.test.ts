import {
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { HOUR_MS } from '@domain/time';
import { AUDIENCE_CASES } from '../support/audienceCases';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const STATUS = paths.status('today');
const statusFor = (audience, leftMs = HOUR_MS) => ({
  authorId: 'owner',
  audience,
  expiresAt: new Date(Date.now() + leftMs),
});
const viewingBy = (viewerId) => ({ statusId: 'today', viewerId, viewedAt: serverTimestamp() });
const mayRead = (userId) => isAllowed(getDoc(doc(clientOf(userId), STATUS)));
const mayMarkSeen = (userId, viewerId = userId, fields = {}) =>
  mayWrite(userId, paths.viewing('today', viewerId), { ...viewingBy(viewerId), ...fields });
const mayList = (userId, group, ...filters) =>
  isAllowed(getDocs(query(collectionGroup(clientOf(userId), group), ...filters, limit(10))));

test.each(AUDIENCE_CASES)(
  'a status and $name',
  async ({ audience, whoCanMessage, sendersEdge, recipientsEdge, sees }) => {
    await seed({
      [STATUS]: statusFor(audience),
      [paths.settings('peer')]: { ...defaultPrivacy(false), whoCanMessage },
      ...(sendersEdge && { [paths.edge('owner', 'peer')]: sendersEdge }),
      ...(recipientsEdge && { [paths.edge('peer', 'owner')]: recipientsEdge }),
    });
    expect([await mayRead('peer'), await mayMarkSeen('peer')]).toEqual([sees, sees]);
  },
);

test('an expired status is refused to everyone before any sweep', async () => {
  await seed({
    [STATUS]: statusFor('contacts', -HOUR_MS),
    [paths.edge('owner', 'peer')]: { isContact: true },
  });
  expect([await mayRead('owner'), await mayRead('peer'), await mayMarkSeen('peer')]).toEqual([
    false,
    false,
    false,
  ]);
});

test('a view is written by its viewer alone, at the true time, and only they find it', async () => {
  const CONTACT = { isContact: true };
  await seed({
    [STATUS]: statusFor('contacts'),
    [paths.edge('owner', 'peer')]: CONTACT,
    [paths.edge('owner', 'stranger')]: CONTACT,
  });
  expect({
    byTheAuthor: await mayMarkSeen('owner', 'peer'),
    byAnotherViewer: await mayMarkSeen('stranger', 'peer'),
    backdated: await mayMarkSeen('peer', 'peer', { viewedAt: new Date(0) }),
    padded: await mayMarkSeen('peer', 'peer', { text: 'hello' }),
    own: await mayMarkSeen('peer'),
    findsOwn: await mayList('peer', 'viewings', where('viewerId', '==', 'peer')),
    findsAnothers: await mayList('stranger', 'viewings', where('viewerId', '==', 'peer')),
  }).toEqual({
    byTheAuthor: false,
    byAnotherViewer: false,
    backdated: false,
    padded: false,
    own: true,
    findsOwn: true,
    findsAnothers: false,
  });
});

test.each(['owner', 'peer', 'stranger'])(
  '%s cannot put a pending post on the invitee’s profile, or find it by their name',
  async (userId) => {
    const path = paths.post('album');
    await seed({
      [path]: {
        authorId: 'owner',
        ownerIds: ['owner'],
        coAuthorId: 'peer',
        coAuthorState: 'pending',
      },
    });
    const accepted = { ownerIds: ['owner', 'peer'], coAuthorState: 'accepted' };
    expect([
      await isAllowed(updateDoc(doc(clientOf(userId), path), accepted)),
      await mayWrite(userId, paths.post('another'), { authorId: userId, ...accepted }),
      await mayList(userId, 'posts', where('coAuthorId', '==', 'peer')),
      await isAllowed(getDoc(doc(clientOf(userId), path))),
    ]).toEqual([false, false, false, false]);
  },
);
