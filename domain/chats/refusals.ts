// Why a message is refused.
export const CHAT_REFUSALS = [
  'message-empty',
  'message-gone',
  'message-too-long',
  'message-too-old',
  'option-too-long',
  'options-repeated',
  'options-too-few',
  'question-empty',
  'question-too-long',
  'too-late-to-delete',
  'too-late-to-edit',
  'too-many-edits',
] as const;
