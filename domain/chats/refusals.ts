// Why a message is refused.
export const CHAT_REFUSALS = [
  'message-empty',
  'message-gone',
  'message-too-long',
  'message-too-old',
  'too-late-to-delete',
] as const;
