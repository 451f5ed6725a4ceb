// Why a like, a comment or a shared card is refused.

export const ENGAGEMENT_REFUSALS = [
  'comment-empty',
  'comment-gone',
  'comment-too-long',
  'comments-limited',
  'comments-off',
  'piece-gone',
] as const;
