// Deleting an account, in English.
export const deletion = {
  request: 'Request data deletion',
  title: 'What will happen',
  help: 'You have 30 days to change your mind. After that it cannot be undone.',
  facts: {
    identity: 'Your profile, number, e-mail address and username are erased.',
    content:
      'Your messages, files, statuses, reels, posts and comments go from everyone’s chats and feeds. Copies that others forwarded stay, without your name.',
    groups: 'Your groups and channels pass to another member.',
    kept: 'Payments are kept without your name or their notes. Anything that was reported is kept until 90 days after its review.',
  },
  wallet: 'In your wallet',
  emptyWallet: 'During the 30 days your wallet takes no new money.',
  fullWallet:
    'You can still send or withdraw it during the 30 days, but no new money comes in. What is left can be claimed from Istikan’s office with a claim reference.',
  confirmTitle: 'Delete your account?',
  confirmHelp: 'It will be erased on {{time}}, unless you cancel before then.',
  confirm: 'Delete in 30 days',
  pendingTitle: 'Deletion requested',
  pending: 'Your account will be erased on {{time}}.',
  review: 'Review',
  claim: 'Claim reference',
  claimHelp:
    'Write it down and keep it secret. Once your account is erased, it is your only way to any money left in your wallet.',
  cancel: 'Keep my account',
  cancelled: 'Your account will not be deleted',
  deletedAccount: 'Deleted account',
  suspendedWallet:
    'You cannot send or withdraw it while you are suspended. Once the account is erased, what is left can be claimed from Istikan’s office with a claim reference.',
};
