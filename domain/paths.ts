// Where each document lives. docs/data.md says who may read and write it.
export const collections = {
  codes: 'codes',
  conversations: 'conversations',
  rateLimits: 'rateLimits',
  uploads: 'uploads',
  edges: (ownerId: string) => `users/${ownerId}/edges`,
  chatSettings: (userId: string) => `settings/${userId}/chats`,
  cursors: (conversationId: string) => `conversations/${conversationId}/cursors`,
  members: (conversationId: string) => `conversations/${conversationId}/members`,
  messages: (conversationId: string) => `conversations/${conversationId}/messages`,
  reactions: (conversationId: string, messageId: string) =>
    `conversations/${conversationId}/messages/${messageId}/reactions`,
  typing: (conversationId: string) => `conversations/${conversationId}/typing`,
  ledger: (userId: string) => `wallets/${userId}/ledger`,
} as const;

export const collectionGroups = {
  cursors: 'cursors',
  members: 'members',
  messages: 'messages',
  reactions: 'reactions',
} as const;

export const paths = {
  account: (userId: string) => `accounts/${userId}`,
  address: (addressKey: string) => `addresses/${addressKey}`,
  code: (addressKey: string) => `${collections.codes}/${addressKey}`,
  guard: (userId: string) => `secrets/${userId}`,
  presence: (userId: string) => `presence/${userId}`,
  profile: (userId: string) => `users/${userId}`,
  settings: (userId: string) => `settings/${userId}`,
  username: (username: string) => `usernames/@${username}`,

  edge: (ownerId: string, otherId: string) => `${collections.edges(ownerId)}/${otherId}`,

  chatSettings: (userId: string, conversationId: string) =>
    `${collections.chatSettings(userId)}/${conversationId}`,
  conversation: (conversationId: string) => `conversations/${conversationId}`,
  cursor: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/cursors/${userId}`,
  invite: (code: string) => `invites/${code}`,
  member: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/members/${userId}`,
  message: (conversationId: string, messageId: string) =>
    `${collections.messages(conversationId)}/${messageId}`,
  reaction: (conversationId: string, messageId: string, userId: string) =>
    `${collections.reactions(conversationId, messageId)}/${userId}`,
  typing: (conversationId: string, userId: string) =>
    `${collections.typing(conversationId)}/${userId}`,

  agent: (userId: string) => `agents/${userId}`,
  float: (agentId: string) => `floats/${agentId}`,
  wallet: (userId: string) => `wallets/${userId}`,
  ledgerEntry: (pursePath: string, refId: string) => `${pursePath}/ledger/${refId}`,
  operation: (actorId: string, idempotencyKey: string) =>
    `wallets/${actorId}/operations/${idempotencyKey}`,

  upload: (key: string) => `${collections.uploads}/${key}`,

  report: (reportId: string) => `reports/${reportId}`,

  audit: (entryId: string) => `audit/${entryId}`,
  rateLimit: (windowKey: string) => `${collections.rateLimits}/${windowKey}`,
} as const;
