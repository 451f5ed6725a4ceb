// Why a moderator's action is refused.
export const MODERATION_REFUSALS = ['case-closed', 'own-case', 'report-too-long'] as const;
