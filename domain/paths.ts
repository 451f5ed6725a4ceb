// Where each document lives. docs/data.md says who may read and write it.
import type { Piece } from './engagement/piece';
import type { PacedKind } from './pacing';
const piecePath = ({ kind, id }: Piece): string => `${kind}s/${id}`;

const debtBookPath = (keeperId: string): string => `debtBooks/${keeperId}`;

export const collections = {
  accounts: 'accounts',
  agents: 'agents',
  approvals: 'approvals',
  audit: 'audit',
  billingRuns: 'billingRuns',
  bills: 'bills',
  calls: 'calls',
  cases: 'cases',
  codes: 'codes',
  conversations: 'conversations',
  floats: 'floats',
  gifts: 'gifts',
  guestLists: 'guestLists',
  identityCards: 'identityCards',
  invites: 'invites',
  issuance: 'issuance',
  purges: 'purges',
  posts: 'posts',
  rateLimits: 'rateLimits',
  reelFeeds: 'reelFeeds',
  reels: 'reels',
  removals: 'removals',
  sounds: 'sounds',
  statuses: 'statuses',
  sulfas: 'sulfas',
  uploads: 'uploads',
  usernames: 'usernames',
  wallets: 'wallets',
  activity: (userId: string) => `users/${userId}/activity`,
  edges: (ownerId: string) => `users/${ownerId}/edges`,
  rings: (viewerId: string) => `users/${viewerId}/rings`,
  viewings: (statusId: string) => `statuses/${statusId}/viewings`,
  chatSettings: (userId: string) => `settings/${userId}/chats`,
  cursors: (conversationId: string) => `conversations/${conversationId}/cursors`,
  members: (conversationId: string) => `conversations/${conversationId}/members`,
  messages: (conversationId: string) => `conversations/${conversationId}/messages`,
  reactions: (conversationId: string, messageId: string) =>
    `conversations/${conversationId}/messages/${messageId}/reactions`,
  versions: (conversationId: string, messageId: string) =>
    `conversations/${conversationId}/messages/${messageId}/versions`,
  votes: (conversationId: string, messageId: string) =>
    `conversations/${conversationId}/messages/${messageId}/votes`,
  typing: (conversationId: string) => `conversations/${conversationId}/typing`,
  exhibits: (caseId: string) => `cases/${caseId}/exhibits`,
  reports: (caseId: string) => `cases/${caseId}/reports`,
  statements: (caseId: string) => `cases/${caseId}/statements`,
  operations: (userId: string) => `wallets/${userId}/operations`,
  comments: (piece: Piece, parentId?: string | null) =>
    `${piecePath(piece)}/comments${parentId ? `/${parentId}/comments` : ''}`,
  saves: (userId: string) => `users/${userId}/saves`,
  likes: (piece: Piece) => `${piecePath(piece)}/likes`,
  tallies: (piece: Piece) => `${piecePath(piece)}/tallies`,

  debtPages: (keeperId: string) => `${debtBookPath(keeperId)}/debtPages`,
  debtLines: (keeperId: string, pageId: string) =>
    `${debtBookPath(keeperId)}/debtPages/${pageId}/debtLines`,
  holds: (userId: string) => `wallets/${userId}/holds`,
  ledger: (ledgerAccountPath: string) => `${ledgerAccountPath}/ledger`,
} as const;

export const collectionGroups = {
  activity: 'activity',
  commentLikes: 'commentLikes',
  comments: 'comments',
  cursors: 'cursors',
  debtPages: 'debtPages',
  edges: 'edges',
  encodings: 'encodings',
  holds: 'holds',
  ledger: 'ledger',
  likes: 'likes',
  members: 'members',
  messages: 'messages',
  reactions: 'reactions',
  rings: 'rings',
  saves: 'saves',
  versions: 'versions',
  viewings: 'viewings',
  votes: 'votes',
  tallies: 'tallies',
  watchers: 'watchers',
} as const;

export const paths = {
  account: (userId: string) => `accounts/${userId}`,
  address: (addressKey: string) => `addresses/${addressKey}`,
  code: (addressKey: string) => `${collections.codes}/${addressKey}`,
  pinRecord: (userId: string) => `secrets/${userId}`,
  memberCode: (memberCode: string) => `memberCodes/${memberCode}`,
  presence: (userId: string) => `presence/${userId}`,
  profile: (userId: string) => `users/${userId}`,
  settings: (userId: string) => `settings/${userId}`,
  username: (username: string) => `usernames/@${username}`,

  activity: (userId: string, id: string) => `${collections.activity(userId)}/${id}`,
  choice: (userId: string, subject: string) => `users/${userId}/choices/${subject}`,
  edge: (ownerId: string, otherId: string) => `${collections.edges(ownerId)}/${otherId}`,
  pacing: (userId: string, kind: PacedKind) => `users/${userId}/pacing/${kind}`,

  chatSettings: (userId: string, conversationId: string) =>
    `${collections.chatSettings(userId)}/${conversationId}`,
  conversation: (conversationId: string) => `conversations/${conversationId}`,
  cursor: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/cursors/${userId}`,
  groupList: (userId: string) => `users/${userId}/lists/groups`,
  invite: (code: string) => `invites/${code}`,
  member: (conversationId: string, userId: string) =>
    `conversations/${conversationId}/members/${userId}`,
  message: (conversationId: string, messageId: string) =>
    `${collections.messages(conversationId)}/${messageId}`,
  reaction: (conversationId: string, messageId: string, userId: string) =>
    `${collections.reactions(conversationId, messageId)}/${userId}`,
  version: (conversationId: string, messageId: string, editCount: number) =>
    `${collections.versions(conversationId, messageId)}/${editCount}`,
  vote: (conversationId: string, messageId: string, userId: string) =>
    `${collections.votes(conversationId, messageId)}/${userId}`,
  typing: (conversationId: string, userId: string) =>
    `${collections.typing(conversationId)}/${userId}`,

  call: (callId: string) => `${collections.calls}/${callId}`,
  callSide: (callId: string, userId: string) => `${collections.calls}/${callId}/sides/${userId}`,

  comment: (piece: Piece, commentId: string, parentId?: string | null) =>
    `${collections.comments(piece, parentId)}/${commentId}`,
  commentLike: (commentPath: string, userId: string) => `${commentPath}/commentLikes/${userId}`,
  monthsViews: (userId: string, month: string) => `users/${userId}/views/${month}`,
  save: (userId: string, { kind, id }: Piece) => `${collections.saves(userId)}/${kind}_${id}`,
  like: (piece: Piece, userId: string) => `${collections.likes(piece)}/${userId}`,
  piece: piecePath,
  post: (id: string) => piecePath({ kind: 'post', id }),
  reel: (id: string) => piecePath({ kind: 'reel', id }),
  reelFeed: (id: string) => `${collections.reelFeeds}/${id}`,
  removal: ({ kind, id }: Piece) => `${collections.removals}/${kind}_${id}`,
  sound: (id: string) => `${collections.sounds}/${id}`,
  taste: (userId: string) => `tastes/${userId}`,
  watcher: (reelId: string, userId: string) => `${collections.reels}/${reelId}/watchers/${userId}`,

  ring: (viewerId: string, authorId: string) => `${collections.rings(viewerId)}/${authorId}`,
  status: (statusId: string) => `${collections.statuses}/${statusId}`,
  viewing: (statusId: string, viewerId: string) => `${collections.viewings(statusId)}/${viewerId}`,

  billingRun: (keeperId: string, month: string) =>
    `${collections.billingRuns}/${keeperId}_${month}`,
  debtBook: debtBookPath,
  debtPage: (keeperId: string, pageId: string) => `${collections.debtPages(keeperId)}/${pageId}`,
  debtLine: (keeperId: string, pageId: string, lineId: string) =>
    `${collections.debtLines(keeperId, pageId)}/${lineId}`,
  sulfa: (sulfaId: string) => `${collections.sulfas}/${sulfaId}`,

  agent: (userId: string) => `agents/${userId}`,
  bill: (billId: string) => `${collections.bills}/${billId}`,
  float: (agentId: string) => `floats/${agentId}`,
  gift: (giftId: string) => `${collections.gifts}/${giftId}`,
  guestList: (holdId: string) => `${collections.guestLists}/${holdId}`,
  wallet: (userId: string) => `wallets/${userId}`,
  hold: (userId: string, holdId: string) => `${collections.holds(userId)}/${holdId}`,
  issuance: (refId: string) => `${collections.issuance}/${refId}`,
  ledgerEntry: (ledgerAccountPath: string, refId: string) => `${ledgerAccountPath}/ledger/${refId}`,
  operation: (actorId: string, idempotencyKey: string) =>
    `${collections.operations(actorId)}/${idempotencyKey}`,

  encoding: (ownerId: string, { kind, id }: { kind: string; id: string }) =>
    `users/${ownerId}/encodings/${kind}_${id}`,
  upload: (key: string) => `${collections.uploads}/${key}`,

  case: (caseId: string) => `${collections.cases}/${caseId}`,
  exhibit: (caseId: string, exhibitId: string) => `${collections.exhibits(caseId)}/${exhibitId}`,
  report: (caseId: string, reporterId: string) => `${collections.reports(caseId)}/${reporterId}`,
  statement: (caseId: string, id: string) => `${collections.statements(caseId)}/${id}`,
  claim: (claimKey: string) => `claims/${claimKey}`,
  purge: (userId: string) => `${collections.purges}/${userId}`,

  audit: (entryId: string) => `audit/${entryId}`,
  reconciliation: (date: string) => `reconciliations/${date}`,
  reconcileProgress: () => 'system/reconcile',
  moneyPause: () => 'system/moneyPause',
  approval: (id: string) => `${collections.approvals}/${id}`,
  voucher: (voucherKey: string) => `vouchers/${voucherKey}`,
  issuer: (staffKey: string) => `issuers/${staffKey}`,
  issuingCeiling: () => 'system/issuingCeiling',
  identityCard: (cardKey: string) => `${collections.identityCards}/${cardKey}`,
  bannedAddress: (addressKey: string) => `bannedAddresses/${addressKey}`,
  lease: (key: string) => `leases/${key}`,
  minimumBuild: () => 'system/minimumBuild',
  serverFormat: () => 'system/format',
  rateLimit: (windowKey: string) => `${collections.rateLimits}/${windowKey}`,
} as const;
