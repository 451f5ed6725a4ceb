// Why a bio or a follow is refused.
export const PROFILE_REFUSALS = [
  'bio-too-long',
  'follow-request-gone',
  'following-too-many',
] as const;
