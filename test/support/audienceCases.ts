// Who is in a status's audience, as one table for both the domain's rule and the Firestore rules.
const CONTACT = { isContact: true };
const CLOSE = { ...CONTACT, isCloseFriend: true };
const BLOCKED = { isBlocked: true };

/** `sendersEdge` is the author's, and `whoCanMessage` the viewer's setting. */
export const AUDIENCE_CASES = [
  { name: 'a contact', sendersEdge: CONTACT, sees: true },
  { name: 'a stranger', sees: false },
  {
    name: 'one who only added and follows the author',
    recipientsEdge: { ...CLOSE, isFollowed: true },
    sees: false,
  },
  { name: 'a close friend', audience: 'closeFriends', sendersEdge: CLOSE, sees: true },
  {
    name: 'a contact who is not close',
    audience: 'closeFriends',
    sendersEdge: CONTACT,
    sees: false,
  },
  {
    name: 'a close friend who is no contact',
    audience: 'closeFriends',
    sendersEdge: { isCloseFriend: true },
    sees: false,
  },
  { name: 'a blocked contact', sendersEdge: { ...CLOSE, ...BLOCKED }, sees: false },
  {
    name: 'a contact who blocked the author',
    sendersEdge: CLOSE,
    recipientsEdge: BLOCKED,
    sees: false,
  },
  {
    name: 'a teenager whom a stranger added',
    whoCanMessage: 'contacts',
    sendersEdge: CONTACT,
    sees: false,
  },
  {
    name: 'a teenager who added the author too',
    whoCanMessage: 'contacts',
    sendersEdge: CONTACT,
    recipientsEdge: CONTACT,
    sees: true,
  },
  {
    name: 'a friend who takes messages from nobody',
    whoCanMessage: 'nobody',
    sendersEdge: CONTACT,
    recipientsEdge: CONTACT,
    sees: true,
  },
  { name: 'one whom the author only wrote to', sendersEdge: { mayAnswer: true }, sees: false },
  {
    name: 'a teenager who only wrote to the author',
    whoCanMessage: 'contacts',
    sendersEdge: CONTACT,
    recipientsEdge: { mayAnswer: true },
    sees: false,
  },
].map((row) => ({ audience: 'contacts', whoCanMessage: 'everyone', ...row }));
