// Why a post is refused.
export const POST_REFUSALS = [
  'already-declined',
  'cannot-tag',
  'post-caption-too-long',
  'post-photo-count',
  'tag-needs-follower',
  'too-many-tags',
] as const;
