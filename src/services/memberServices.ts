// The services of one signed-in member. They are closed at sign-out, so nothing carries over.
import { once } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import type { DeviceDetails } from '@domain/account/sessions';
import { createAccountService, type AccountService } from './account/accountService';
import type { PinLock } from './account/pinLock';
import { createPrivacyService, type PrivacyService } from './account/privacy';
import { createActivityService, type ActivityService } from './activityService';
import { createAgentsService, type AgentsService } from './agents/agentsService';
import { createCallsService, type CallsService } from './calls/callsService';
import { createChatsService, type ChatsService } from './chats/chatsService';
import type { Backend } from './core/backend';
import { createConnection, type Connection } from './core/connection';
import { createDatabase } from './core/database';
import type { MemberContext } from './core/memberContext';
import { createMemberRequests } from './core/memberRequests';
import { createMutationQueue } from './core/mutationQueue';
import { createPacers } from './core/pacer';
import { pauseOffScreen } from './core/pauseOffScreen';
import { createQueries } from './core/queries';
import { createScope } from './core/scope';
import { watchClock } from './core/watchClock';
import { createDebtsService, type DebtsService } from './debts/debtsService';
import { createEngagementService, type EngagementService } from './engagementService';
import { createGroupsService, type GroupsService } from './groups/groupsService';
import { createMediaService, type MediaService } from './media/mediaService';
import { createModerationService, type ModerationService } from './moderationService';
import { createPeopleService, type PeopleService } from './people/peopleService';
import { createPiecesService, type PiecesService } from './piecesService';
import { createReelsService, type ReelsService } from './reels/reelsService';
import { createStatusesService, type StatusesService } from './statuses/statusesService';
import { createCache } from './storage/cache';
import { createDurableStore } from './storage/durableStore';
import { memberPrefix } from './storage/format';
import { openRows } from './storage/rows';
import type { Updates } from './updates';
import { createWalletService, type WalletService } from './wallet/walletService';

interface Areas {
  account: AccountService;
  activity: ActivityService;
  agents: AgentsService;
  calls: CallsService;
  chats: ChatsService;
  debts: DebtsService;
  media: MediaService;
  people: PeopleService;
  statuses: StatusesService;
  wallet: WalletService;
}

export interface MemberServices
  extends
    Areas,
    Pick<
      MemberContext,
      'userId' | 'connection' | 'database' | 'mutations' | 'queries' | 'request'
    > {
  engagement: EngagementService;
  groups: GroupsService;
  pieces: PiecesService;
  reels: ReelsService;
  moderation: ModerationService;
  privacy: PrivacyService;
  connect(): void;
  close(): void;
}

interface Shared extends Pick<
  MemberContext,
  'attention' | 'request' | 'clock' | 'device' | 'notifier'
> {
  describeDevice(): DeviceDetails;
  getBackend(): Backend;
  pinLock: PinLock;
  updates: Updates;
}

function createContext(userId: string, shared: Shared): MemberContext {
  const { attention, request, clock, device, getBackend, notifier } = shared;
  const { network, reportError, storage } = device;
  const scope = createScope(reportError);
  scope.onClose(notifier.withdrawAll);
  const database = createDatabase(getBackend, scope, {
    reportError,
    async hasSessionEnded() {
      const session = await request('account.checkSession', {});
      return !session.ok && ['account-deleted', 'session-ended'].includes(session.reason);
    },
    onSilence: () => connection.reconnect(),
  });
  const connection: Connection = createConnection(userId, { database, scope, network });
  const cache = createCache(storage, memberPrefix(userId, 'cache/'), scope);
  const durableRows = openRows(storage, memberPrefix(userId, 'vault/'), () =>
    reportError(new Error('A row of the durable store could not be read')),
  );
  const core = {
    ...createMemberRequests(request, scope),
    clock,
    connection,
    durableStore: createDurableStore(durableRows, cache, scope),
    scope,
  };

  return {
    ...core,
    userId,
    attention,
    cache,
    database: pauseOffScreen(database, attention, scope),
    device,
    mutations: createMutationQueue(core),
    notifier,
    pacers: createPacers({ userId, database, device }),
    queries: createQueries(core, reportError),
  };
}

export async function openMember(userId: string, shared: Shared): Promise<MemberServices> {
  const context = createContext(userId, shared);
  const account = createAccountService(context, shared);
  const media = createMediaService(context);
  const people = createPeopleService(context);
  people.onBlockedOrDeleted((otherId) =>
    context.scope.run(media.downloads.forgetUploadsOf(otherId)),
  );
  people.onAccessLost((otherId) => {
    const avatarKey = people.store.getState().people[otherId]?.avatarKey;
    context.scope.run(media.downloads.forgetPublishedBy(otherId, avatarKey));
  });
  const chats = createChatsService(context, { account, media, people });
  const wallet = createWalletService(context);
  const areas = {
    account,
    activity: createActivityService(context, { account, people }),
    agents: createAgentsService(context, wallet.payments),
    calls: createCallsService(context, { account, people, audioFocus: media.audioFocus }),
    chats,
    debts: createDebtsService(context),
    media,
    people,
    statuses: createStatusesService(context, { media, people }),
    wallet,
  } satisfies Areas;
  const pieces = createPiecesService(context, people);
  const engagement = createEngagementService(context, pieces);
  const reels = createReelsService(context, { media, people });
  await Promise.all(Object.values(areas).map((area) => area.restore()));
  // Last, since what is pending lies over what was cached.
  await context.mutations.restore();
  // The member is named on their own posts and statuses, like anyone else.
  account.store.subscribe(({ profile }) => {
    if (profile) people.profiles.remember([{ id: userId, ...profile }]);
  });

  return {
    ...areas,
    ...pick(context, ['userId', 'connection', 'database', 'mutations', 'queries', 'request']),
    engagement,
    groups: createGroupsService(context, areas.chats),
    pieces,
    reels,
    moderation: createModerationService(context),
    privacy: createPrivacyService(context),
    connect: once(() => {
      context.connection.connect();
      context.scope.run(watchClock(context));
      shared.updates.watch(context.database);
      for (const area of Object.values(areas)) area.connect();
    }),
    close: context.scope.close,
  };
}
