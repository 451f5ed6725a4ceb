// "May A reach B", as one table for both the domain's rule and the Firestore rules.
const CONTACT = { isContact: true };
const WROTE = { mayAnswer: true };
const BLOCKED = { isBlocked: true };

export const REACH_CASES = [
  { name: 'a stranger, to an open account', audience: 'everyone', refusal: null },
  { name: 'a stranger, to contacts only', audience: 'contacts', refusal: 'cannot-reach' },
  { name: 'their contact', audience: 'contacts', recipientsEdge: CONTACT, refusal: null },
  {
    name: 'a former contact',
    audience: 'contacts',
    recipientsEdge: { isContact: false },
    refusal: 'cannot-reach',
  },
  {
    name: 'one who only added them',
    audience: 'contacts',
    sendersEdge: CONTACT,
    refusal: 'cannot-reach',
  },
  {
    name: 'their contact, to nobody',
    audience: 'nobody',
    recipientsEdge: CONTACT,
    refusal: 'cannot-reach',
  },
  {
    name: 'one they wrote to',
    audience: 'contacts',
    recipientsEdge: WROTE,
    refusal: 'cannot-reach',
    mayMessage: true,
  },
  {
    name: 'one they wrote to, to nobody',
    audience: 'nobody',
    recipientsEdge: WROTE,
    refusal: 'cannot-reach',
  },
  {
    name: 'one they blocked',
    audience: 'everyone',
    recipientsEdge: BLOCKED,
    refusal: 'cannot-reach',
  },
  {
    name: 'a blocked contact',
    audience: 'contacts',
    recipientsEdge: { ...CONTACT, ...BLOCKED },
    refusal: 'cannot-reach',
  },
  {
    name: 'one who blocked them',
    audience: 'everyone',
    sendersEdge: BLOCKED,
    refusal: 'you-blocked',
  },
].map((row) => ({ mayMessage: row.refusal === null, ...row }));
