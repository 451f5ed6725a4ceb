// Why a message is refused.
export const CHAT_REFUSALS = ['message-empty', 'message-too-long', 'message-too-old'] as const;
