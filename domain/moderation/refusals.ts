// Why a report, an appeal or a moderator's action is refused.
export const MODERATION_REFUSALS = [
  'already-appealed',
  'appeal-empty',
  'case-closed',
  'own-case',
  'own-decision',
  'report-too-long',
] as const;
