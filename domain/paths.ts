// Where each document lives. docs/data.md says who may read and write it.
export const collections = {
  codes: 'codes',
  rateLimits: 'rateLimits',
  edges: (ownerId: string) => `users/${ownerId}/edges`,
  messages: (conversationId: string) => `conversations/${conversationId}/messages`,
  ledger: (userId: string) => `wallets/${userId}/ledger`,
} as const;

export const collectionGroups = {
  cursors: 'cursors',
  members: 'members',
  messages: 'messages',
} as const;

export const paths = {
  account: (userId: string) => `accounts/${userId}`,
  address: (addressKey: string) => `addresses/${addressKey}`,
  code: (addressKey: string) => `${collections.codes}/${addressKey}`,
  guard: (userId: string) => `secrets/${userId}`,
  profile: (userId: string) => `users/${userId}`,
  settings: (userId: string) => `settings/${userId}`,
  username: (username: string) => `usernames/@${username}`,

  edge: (ownerId: string, otherId: string) => `${collections.edges(ownerId)}/${otherId}`,

  conversation: (conversationId: string) => `conversations/${conversationId}`,
  cursor: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/cursors/${userId}`,
  member: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/members/${userId}`,
  message: (conversationId: string, messageId: string) =>
    `${collections.messages(conversationId)}/${messageId}`,

  agent: (userId: string) => `agents/${userId}`,
  float: (agentId: string) => `floats/${agentId}`,
  wallet: (userId: string) => `wallets/${userId}`,
  ledgerEntry: (pursePath: string, refId: string) => `${pursePath}/ledger/${refId}`,
  operation: (actorId: string, idempotencyKey: string) =>
    `wallets/${actorId}/operations/${idempotencyKey}`,

  audit: (entryId: string) => `audit/${entryId}`,
  rateLimit: (windowKey: string) => `${collections.rateLimits}/${windowKey}`,
} as const;
