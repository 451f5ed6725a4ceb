// Reels, statuses and posts on their way out, in English.

export const publishing = {
  reel: {
    uploading: 'Uploading your reel… {{percent, grouped}}%',
    waiting: 'Your reel will be published when you are online.',
    processing: 'Processing your reel…',
    failed: 'Your reel was not published.',
    discard: 'Discard this reel?',
    draft: 'You have an unfinished reel.',
    discardHelp: 'It will not be published.',
  },
  status: {
    uploading: 'Uploading your status… {{percent, grouped}}%',
    waiting: 'Your status will be published when you are online.',
    processing: 'Publishing your status…',
    failed: 'Your status was not published.',
    discard: 'Discard this status?',
    discardHelp: 'It will not be published.',
    draft: 'You have an unfinished status.',
  },
  post: {
    uploading: 'Uploading your post… {{percent, grouped}}%',
    waiting: 'Your post will be published when you are online.',
    processing: 'Publishing your post…',
    failed: 'Your post was not published.',
    discard: 'Discard this post?',
    discardHelp: 'It will not be published.',
    draft: 'You have an unfinished post.',
  },
  edit: 'Edit',
  keepDraft: 'Keep as a draft',
  draftHelp: 'A draft stays on this phone, to be finished later.',
  lostAtSignOut: 'Reels, statuses and posts that are not published yet will be lost.',
};
