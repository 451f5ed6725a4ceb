// What each screen is opened with, for the member of the saved device.
import { directChatId } from '@domain/chats/conversation';
import { DAY_MS } from '@domain/time';
import { newHold } from '@domain/wallet/hold';
import savedDevice from './storage/format-1.json';

const me = savedDevice.secrets.signedInUserId;
const userId = 'e9f962c8-4107-4163-8f51-7e81225cda32';
const chat = { chatId: directChatId(me, userId) };
const group = { chatId: 'group-5b1c2f0e-7a41-4c55-9d0a-3e8f6b2a9c18' };
const createdAt = Date.now();
const expiresAt = createdAt + DAY_MS;
const photo = { kind: 'image', width: 40, height: 30 };

export const PARAMS = {
  Address: { kind: 'email' },
  Scan: { side: 'scan' },
  AddressBook: { toDo: 'chat' },
  Bill: {
    bill: {
      id: 'bill',
      ...group,
      organiserId: userId,
      note: 'Tea',
      shares: [{ userId: me, amountIqd: 1000, state: 'due' }],
      isClosed: false,
    },
  },
  Case: {
    opened: {
      id: 'case',
      target: { type: 'user', id: userId },
      authorId: userId,
      excerpt: '',
      reasons: { spam: 1 },
      involvesMinor: true,
      state: 'open',
      openedAt: createdAt,
    },
  },
  ChannelPreview: {
    card: {
      id: 'channel-news',
      title: 'News',
      description: 'Daily',
      photoKey: null,
      memberCount: 2,
    },
  },
  ChatInfo: chat,
  Code: { address: { kind: 'phone', value: '+9647700000123' }, resendAt: 0 },
  Collect: group,
  ContactList: { toDo: 'chat' },
  Conversation: chat,
  EditCaption: { piece: { kind: 'post', id: 'post' }, caption: 'Tea' },
  DebtPage: { keeperId: me, pageId: 'page' },
  EditGroup: group,
  Eidiya: {
    id: 'eidiya',
    ...group,
    senderId: userId,
    expiresAt,
    eidiya: { kind: 'eidiya', text: '', shareIqd: 1000, shareCount: 2, openerIds: [] },
  },
  FollowList: { userId, side: 'followers' },
  GroupInfo: group,
  Hashtag: { hashtag: 'بغداد' },
  Invite: { code: '0123456789abcdef01234567' },
  Lookup: { query: '+9647700000123' },
  MediaViewer: {
    content: { ...photo, mediaKey: `${userId}_photo.jpg`, text: '' },
    messageRef: { conversationId: chat.chatId, messageId: 'message' },
  },
  NewEidiya: group,
  NewGroup: { type: 'group' },
  NewPoll: group,
  NewSulfa: group,
  Person: { userId },
  Poster: { amountIqd: 5000 },
  Place: { lat: 33.3, lng: 44.4 },
  PlacePicker: chat,
  Post: { postId: 'post' },
  PostPhotos: { mediaKeys: [`${userId}_photo.jpg`], first: 0 },
  ProfileQr: { userId },
  Receipt: { refId: 'b2080089-021a-488b-88e0-49785dd7b124' },
  Reel: { reelId: 'reel' },
  ReelComposer: {},
  Request: chat,
  IncomingShare: { text: 'https://example.com', files: [] },
  SendFiles: {
    ...chat,
    picked: [{ ...photo, uri: 'content://gallery/1', name: '', durationMs: 0 }],
  },
  SendMoney: { payeeId: userId },
  SharedMedia: chat,
  Sound: { sound: { id: 'sound', title: 'Oud', artist: 'Sample' } },
  Starred: {},
  Statement: { kind: 'wallet' },
  Sulfa: { sulfaId: 'sulfa' },
  StatusEditor: {},
  StatusPlayer: {
    playlist: [
      { id: 'status', authorId: userId, audience: 'contacts', createdAt, expiresAt, isSeen: false },
    ],
    firstAuthorId: userId,
  },
  Withdrawal: {
    hold: {
      ...newHold(me, 5000, createdAt),
      id: 'hold',
      kind: 'withdrawal',
      code: '482913',
      agentId: null,
    },
  },
};
