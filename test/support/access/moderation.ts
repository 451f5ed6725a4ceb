// Access to reports and to what moderators do.
import { once } from 'es-toolkit';
import { must } from '../../../dev/samples/builders';
import { decide, newCase, newModerator } from '../moderation';
import { newMember } from '../fixtures';
import { newReel } from '../reels';
import { NO_INPUT, ownerOnly, SERVER_ONLY } from './rows';

const getModerator = once(newModerator);
const ABOUT_THE_OWNER = { role: 'moderator', input: ({ owner }) => ({ userId: owner.id }) };

async function sanction({ id }) {
  const moderator = await getModerator();
  const opened = await newCase(moderator, { type: 'reel', id: (await newReel({ id })).id });
  must(await decide(moderator, opened, { removesContent: true }));
  return { caseId: opened.id };
}

export const actions = {
  'moderation.appeal': {
    ...ownerOnly('not-allowed'),
    given: ({ owner }) => sanction(owner),
    input: ({ caseId }) => ({ caseId, words: 'It was a joke' }),
    suspended: 'not-allowed',
  },
  'moderation.decideAppeal': {
    role: 'moderator',
    input: () => ({ caseId: 'none', isGranted: true }),
    friend: 'case-closed',
    stranger: 'case-closed',
    blocked: 'case-closed',
  },
  'moderation.listSanctions': {
    ...NO_INPUT,
    ...ownerOnly('empty'),
    given: ({ owner }) => sanction(owner),
    isEmpty: (sanctions) => sanctions.length === 0,
    suspended: 'empty',
  },
  'moderation.searchCases': { role: 'moderator', input: () => ({ query: 'tea' }) },
  'moderation.decide': {
    role: 'moderator',
    async input({ owner }) {
      const { id: caseId } = await newCase(owner, { type: 'user', id: (await newMember()).id });
      return { caseId, removesContent: true, sentence: { term: 'day', reason: 'spam' } };
    },
  },
  'moderation.getRecord': ABOUT_THE_OWNER,
  'moderation.lift': ABOUT_THE_OWNER,
  'moderation.listSuspended': { role: 'moderator', input: () => ({ after: null }) },
  'moderation.report': {
    input: ({ owner }) => ({
      target: { type: 'user', id: owner.id },
      reason: 'spam',
      alsoBlock: false,
    }),
    suspended: 'ok',
  },
};

export const documents = {
  audit: [['entry'], SERVER_ONLY],
  case: [['case'], { moderator: 'get list' }],
  exhibit: [['case', 'copy'], { moderator: 'list' }],
  report: [['case', 'owner'], SERVER_ONLY],
  statement: [['case', 'words'], { moderator: 'list' }],
};
