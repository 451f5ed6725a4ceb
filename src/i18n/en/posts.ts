// Posts, in English.
export const posts = {
  tab: 'Posts',
  empty: { posts: 'No posts yet', tagged: 'No tags yet' },
  emptyHelp: {
    feed: 'Posts by the people you follow show here.',
    posts: 'Photos and albums shared by this account show here.',
    tagged: 'Posts in which friends tag this account show here.',
  },
  goneTitle: 'This post is not available',
  goneHelp: 'It may have been deleted.',

  new: 'New post',
  first: 'Share your first post',
  photos: 'Photos',
  addPhotos: 'Add photos',
  orderHelp: 'Hold and drag to change the order',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  caption: 'Caption',
  tagFriends: 'Tag friends',
  inviteCoAuthor: 'Invite a co-author',
  coAuthorHelp: 'It shows on both profiles once they accept',
  oneCoAuthor: 'A post can have one co-author.',
  andMore: '{{name}} and {{number, grouped}} more',
  cannotTag: '{{name}} cannot be tagged or invited. Take them off and try again.',
  share: 'Share post',

  and: 'and',
  invitation: '{{name}} invited you to co-author this post. It will show on both profiles.',
  waitingFor: 'Waiting for {{name}} to accept.',
  accept: 'Accept',
  decline: 'Decline',
  options: 'Post options',
  editCaption: 'Edit caption',
  remove: {
    coAuthor: {
      label: 'Leave this post',
      title: 'Leave this post?',
      help: 'It will no longer show your name, or on your profile.',
    },
    post: {
      label: 'Delete post',
      title: 'Delete this post?',
      help: 'Its photos, likes and comments go with it. You keep its gifts.',
    },
    tag: {
      label: 'Remove my tag',
      title: 'Remove your tag?',
      help: 'You will no longer be tagged in this post.',
    },
  },
  news: {
    coAuthorAccepted: { title: 'Invitation accepted', body: '{{name}} now shares your post' },
    coAuthorInvite: {
      title: 'Invitation to co-author',
      body: '{{name}} wants to share a post with you',
    },
    tag: { title: 'You were tagged', body: 'In a post by {{name}}' },
  },
  refusals: {
    'cannot-tag': 'Someone here cannot be tagged or invited.',
    'post-caption-too-long': 'A caption can have up to 2,000 characters.',
    'post-photo-count': 'A post has 1 to 10 photos.',
    'tag-needs-follower': 'Your account is private, so you can tag only your followers.',
    'too-many-tags': 'You can tag up to 20 people.',
  },
};
