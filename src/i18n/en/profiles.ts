// Profiles and following, in English.
export const profiles = {
  title: 'Profile',
  open: 'Profile of {{name}}',
  more: 'More options',
  bio: 'Bio',
  message: 'Message',
  follow: 'Follow',
  unfollow: 'Unfollow',
  show: 'Show',
  counts: { posts: 'Posts', followers: 'Followers', following: 'Following' },
  sections: { posts: 'Posts', reels: 'Reels', tagged: 'Tagged' },
  nobodyYet: 'Nobody yet',
  nobodyHelp: {
    followers: 'People who follow this account show here.',
    following: 'People whom this account follows show here.',
  },
  refusals: {
    'bio-too-long': 'A bio can have up to 150 characters, on 5 lines.',
    'following-too-many': 'You can follow up to 1,000 people. Unfollow someone first.',
  },
};
