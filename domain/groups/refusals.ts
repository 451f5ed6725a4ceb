// Why something in a group or a channel is refused.
export const GROUP_REFUSALS = [
  'admins-only',
  'description-too-long',
  'group-closed',
  'group-full',
  'invite-invalid',
  'invite-reset',
  'member-gone',
  'not-a-member',
  'removed-by-admin',
  'title-empty',
  'title-too-long',
  'too-many-groups',
] as const;
