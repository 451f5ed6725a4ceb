// Likes, comments, sharing and gifts on reels and posts, in English.

export const engagement = {
  like: 'Like',
  unlike: 'Unlike',
  counted: '{{label}}, {{number}}',
  thousands: '{{number}}K',
  millions: '{{number}}M',
  views: 'Views: {{number, grouped}}',
  gifts: 'Gifts: {{amount}}',
  giftSent: 'Gift sent',

  comments: 'Comments',
  addComment: 'Add a comment',
  allowComments: 'Allow comments',
  noComments: 'No comments yet',
  noCommentsHelp: 'Be the first to say something.',
  reportComment: 'Report comment',
  deleteComment: 'Delete comment',
  deleteCommentTitle: 'Delete this comment?',
  deleteCommentHelp: 'It will be removed for everyone.',

  share: 'Share to chat',
  shared: 'Sent',
  cards: { post: 'Post', reel: 'Reel', status: 'Status' },

  liked: { post: 'New like on your post', reel: 'New like on your reel' },
  commented: { post: 'New comment on your post', reel: 'New comment on your reel' },
  gifted: { post: 'Gift on your post', reel: 'Gift on your reel' },
  from: 'From {{name}}',
  said: '{{name}}:\n{{text}}',

  refusals: {
    'comment-empty': 'Write a comment first.',
    'comment-too-long': 'A comment can be up to 500 characters.',
    'comments-limited': 'This account limits who can comment.',
    'comments-off': 'Comments are turned off.',
    'piece-gone': 'This is no longer available.',
  },
};
