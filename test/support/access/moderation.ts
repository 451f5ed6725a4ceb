// Access to reports and to what moderators do.
import { newCase } from '../moderation';
import { newMember } from '../fixtures';
import { SERVER_ONLY } from './rows';

const ABOUT_THE_OWNER = { role: 'moderator', input: ({ owner }) => ({ userId: owner.id }) };

export const actions = {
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
};
