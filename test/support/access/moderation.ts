// Access to reports and to what moderators do.
import { SERVER_ONLY } from './rows';

export const actions = {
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
