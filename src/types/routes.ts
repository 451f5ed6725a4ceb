// Every screen, and what it is opened with.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Address, AddressKind } from '@domain/account/address';
import type { ActionOutput } from '@domain/api';
import type { ContentOf } from '@domain/chats/content';
import type { Position } from '@domain/chats/message';
import type { PageRef } from '@domain/debts/page';
import type { Piece } from '@domain/engagement/piece';
import type { GroupPreview, GroupType } from '@domain/groups/group';
import type { ModerationCase } from '@domain/moderation/case';
import type { Point } from '@domain/point';
import type { FollowList } from '@domain/profiles/contracts';
import type { Feed } from '@domain/reels/contracts';
import type { LibrarySound, SoundCredit } from '@domain/reels/sound';
import type { ListedStatus } from '@domain/statuses/playlist';
import type { Sulfa } from '@domain/sulfa/sulfa';
import type { Instant } from '@domain/time';
import type { Bill } from '@domain/wallet/bill';
import type { Withdrawal } from '@domain/wallet/hold';
import type { LedgerAccount, LedgerEntry } from '@domain/wallet/ledger';
import type { IncomingShare, MessageRef, PickedFile } from './media';

export interface SentCode extends ActionOutput<'requestCode'> {
  address: Address;
}

export type PickPurpose = 'chat' | 'pay' | 'visit';

export type TabRoutes = {
  Chats: undefined;
  Reels: undefined;
  Statuses: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type Routes = {
  Welcome: undefined;
  Code: SentCode;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  Address: { kind: AddressKind };
  Deletion: undefined;
  Devices: undefined;
  EditProfile: undefined;
  ForgotPin: undefined;
  Help: undefined;
  Look: undefined;
  NewPin: undefined;
  Privacy: undefined;
  SecureAccount: undefined;
  SettingsMenu: undefined;
  Storage: undefined;

  /** `isExplained` when the screen before has said what happens to the numbers. */
  AddressBook: { toDo: PickPurpose; isExplained?: true };
  BlockedList: undefined;
  ContactList: { toDo: PickPurpose };
  /** With no `userId`, the member's own. */
  FollowList: { userId?: string; side: FollowList };
  /** A number or a username that was tapped in a message. */
  Lookup: { query: string; name?: string };
  Person: { userId: string };
  ProfileQr: { userId: string };

  ArchivedChats: undefined;
  ChatInfo: { chatId: string };
  /** `target` and `opensSearch` are acted on once. */
  Conversation: { chatId: string; target?: Position; opensSearch?: true };
  IncomingShare: IncomingShare;
  SharedMedia: { chatId: string };
  /** With no `chatId`, those of every chat. */
  Starred: { chatId?: string };

  ChannelPreview: { card: GroupPreview };
  EditGroup: { chatId: string };
  FindChannels: undefined;
  GroupInfo: { chatId: string };
  Invite: { code: string };
  NewGroup: { type: GroupType };
  NewPoll: { chatId: string };

  MediaViewer: { content: ContentOf<'image' | 'video'>; messageRef: MessageRef };
  Place: Point;
  PlacePicker: { chatId: string };
  SendFiles: { chatId: string; picked: PickedFile[] };

  Explore: undefined;
  Hashtag: { hashtag: string; kind?: Piece['kind'] };
  HiddenAccounts: undefined;
  Insights: undefined;
  Reel: { reelId: string; feed?: Feed };
  ReelComposer: { sound?: LibrarySound; draftId?: string };
  Saved: undefined;
  Sound: { sound: SoundCredit };

  CloseFriends: undefined;
  StatusEditor: { picked?: PickedFile; draftId?: string };
  StatusPlayer: { playlist: ListedStatus[]; firstAuthorId: string };

  EditCaption: { piece: Piece; caption: string };
  Post: { postId: string };
  PostComposer: { draftId: string } | undefined;
  PostPhotos: { mediaKeys: string[]; first: number };

  Limits: undefined;
  Payment: undefined;
  Receipt: { entry: LedgerEntry } | { refId: string };
  Scan: { side: 'scan' | 'myCode' };
  SendMoney: { payeeId: string; isFromChat?: boolean; isScanned?: boolean; amountIqd?: number };
  TopUp: undefined;
  Withdraw: undefined;
  Withdrawal: { hold: Withdrawal };

  Bill: { bill: Bill };
  BillList: undefined;
  Collect: { chatId: string };
  Eidiya: {
    id: string;
    chatId: string;
    senderId: string;
    expiresAt: Instant;
    eidiya: ContentOf<'eidiya'>;
  };
  NewEidiya: { chatId: string };
  Request: { chatId: string };

  DebtBook: undefined;
  DebtPage: PageRef;
  MoneyTools: undefined;
  MonthlyBills: undefined;
  NewSulfa: { chatId: string };
  Poster: { amountIqd?: number };
  Statement: { kind: LedgerAccount['kind'] };
  /** `card` shows until the sulfa itself has been read. */
  Sulfa: { sulfaId: string; card?: Sulfa };
  Till: undefined;

  AgentConsole: undefined;
  ServeMember: undefined;

  Case: { opened: ModerationCase };
  ModeratorConsole: undefined;
  Sanctions: undefined;

  Activity: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
