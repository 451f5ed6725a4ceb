// Puts the parts of chats together for one member.
import { z } from 'zod';
import { peerOf, typeOfChat, type Membership } from '@domain/chats/conversation';
import { mentions } from '@domain/chats/mentions';
import type { Message } from '@domain/chats/message';
import { voteSchema } from '@domain/chats/poll';
import type { Result } from '@domain/result';
import {
  cachedReactionSchema,
  cachedSettingsSchema,
  chatSummarySchema,
  createChatsStore,
  type ChatsStore,
} from '@/stores/chatsStore';
import type { AccountService } from '../account/accountService';
import type { AreaService, MemberContext } from '../core/memberContext';
import type { FetchPage } from '../core/pages';
import type { MediaService } from '../media/mediaService';
import type { PeopleService } from '../people/peopleService';
import { mirrorTable, mirrorValue } from '../storage/mirror';
import { withAnswerAllowed } from './allowAnswer';
import { createChatSettings, type ChatSettingsService } from './chatSettings';
import { syncChats } from './chatSync';
import { withConfirmation } from './confirmAfterSend';
import { deleteForAll } from './deleteForAll';
import { createDetails, type RefreshDetails } from './details';
import { createDrafts, type Drafts } from './drafts';
import { createEdits, type EditMessage } from './edits';
import { createExpiry } from './expiry';
import { createExplainDenial } from './explainDenial';
import { forgetClearedFiles } from './forgetClearedFiles';
import { isHiddenByBlock, watchBlocks } from './hideBlocked';
import { createHistories } from './histories';
import { createLocalMessages } from './localMessages';
import { createMessageAlerts } from './messageAlerts';
import { createMessageSearch, type MessageSearch } from './messageSearch';
import { createMessageWriter } from './messageWriter';
import { noteMentions } from './noteMentions';
import { createOutbox, type Outbox } from './outbox';
import { createOutboxQueue } from './outboxQueue';
import { createPresence, type PresenceService } from './presence';
import { createReactions, type Reactions } from './reactions';
import { reportReceipts } from './receiptReporter';
import { createReferences, type FetchReferenced } from './references';
import { sharedMediaOf } from './sharedMedia';
import { createTimeline, type Timeline } from './timeline';
import { createTyping, type TypingService } from './typing';
import { showUnreadBadge } from './unreadChats';
import { createVotes, type Votes } from './votes';
import { createWriteCounted } from './writeCounted';

export interface ChatsService extends AreaService {
  store: ChatsStore;
  drafts: Drafts;
  outbox: Outbox;
  presence: PresenceService;
  reactions: Reactions;
  refreshDetails: RefreshDetails;
  settings: ChatSettingsService;
  timeline: Timeline;
  typing: TypingService;
  votes: Votes;
  editMessage: EditMessage;
  fetchReferenced: FetchReferenced;
  createSearch(): MessageSearch;
  /** Alerts to a message that a push has brought ahead of sync. */
  announce(message: Message): void;
  deleteForAll(chatId: string, messageId: string): Promise<Result>;

  sharedMedia(chatId: string): FetchPage<Message>;
}

export function createChatsService(
  context: MemberContext,
  areas: { account: AccountService; media: MediaService; people: PeopleService },
): ChatsService {
  const { userId, cache, scope } = context;
  const { attachments, downloads } = areas.media;
  const store = createChatsStore();
  const histories = createHistories(context, store);
  const localMessages = createLocalMessages(context, store, histories, onVanished, (message) =>
    isHiddenByBlock(areas.people, message),
  );
  const timeline = createTimeline(context, store, { histories, localMessages });
  const mentionsMe = (message: Message): boolean =>
    mentions(message, areas.account.store.getState().profile?.username);
  const alerts = createMessageAlerts(context, store, areas.people, mentionsMe);
  noteMentions(store, localMessages, mentionsMe);
  showUnreadBadge(context, store);
  const drafts = createDrafts(context, store);
  const expiry = createExpiry(context, store, {
    prune: localMessages.prune,
    reload: localMessages.reset,
  });
  const presence = createPresence(context, store);
  const explainDenial = createExplainDenial(context, areas);
  const writeCounted = createWriteCounted(context, store, explainDenial);
  const reactions = createReactions(context, store, writeCounted);
  const refreshDetails = createDetails(context, store);
  const settings = createChatSettings(context, store, localMessages.prune);
  const queue = createOutboxQueue(context, store, attachments.close);
  const writeMessage = withConfirmation(
    context,
    store,
    withAnswerAllowed(
      context,
      areas.people,
      createMessageWriter(context, store, { explainDenial, refreshDetails, onMessages }),
    ),
    { localMessages, queue },
  );
  const outbox = createOutbox(context, queue, writeMessage, attachments.deliver);

  function onVanished(chatId: string, messages: Message[]): void {
    alerts.withdraw(messages);
    for (const { id } of messages) scope.run(downloads.forget(chatId, id));
    scope.run(expiry.doubleCheck(chatId, messages));
  }

  function onMembership({ conversationId: chatId, ended }: Membership): void {
    if (typeOfChat(chatId) === 'direct') areas.people.profiles.ensure([peerOf(chatId, userId)]);
    else if (ended === null) scope.run(refreshDetails(chatId));
    else if (ended === 'closed')
      scope.run(Promise.all([localMessages.reset(chatId), downloads.forget(chatId)]));
  }

  async function onMessages(messages: Message[]): Promise<void> {
    alerts.consider(messages.filter(localMessages.keeps));
    await timeline.receive(messages);
    scope.run(queue.release(messages.map(({ id }) => id)));
    const notices = messages.filter(({ content }) => content.kind === 'notice');
    for (const chatId of new Set(notices.map(({ conversationId }) => conversationId))) {
      if (typeOfChat(chatId) !== 'direct') scope.run(refreshDetails(chatId));
    }
  }

  return {
    store,
    drafts,
    outbox,
    presence,
    reactions,
    refreshDetails,
    settings,
    timeline,
    typing: createTyping(context),
    votes: createVotes(context, store, writeCounted),
    editMessage: createEdits(context, store, { histories, localMessages, queue }),
    fetchReferenced: createReferences(context, store, { histories, localMessages }),
    createSearch: () => createMessageSearch(context, store, { histories, localMessages }),
    announce: (message) => alerts.consider([message].filter(localMessages.keeps)),
    deleteForAll: (chatId, messageId) => deleteForAll(context, chatId, messageId),
    sharedMedia: (chatId) => sharedMediaOf(context, chatId, localMessages.keeps),
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'hasSynced', z.boolean()),
        mirrorValue(cache, store, 'sharesPresence', z.boolean()),
        mirrorValue(cache, store, 'myVotes', z.record(z.string(), voteSchema)),
        mirrorTable(cache, store, 'myReactions', cachedReactionSchema),
        mirrorTable(cache, store, 'settings', cachedSettingsSchema),
        mirrorTable(cache, store, 'summaries', chatSummarySchema),
        drafts.restore(),
        queue.restore(),
      ]).then(expiry.start),
    connect() {
      const sources = { settings: settings.syncSource(), reactions: reactions.syncSource() };
      const parts = { localMessages, refreshDetails, onMembership, onMessages };
      scope.run(syncChats(context, store, sources, parts));
      reportReceipts(context, store, { account: areas.account, settings });
      presence.connect();
      watchBlocks(scope, store, areas.people, {
        prune: localMessages.prune,
        reload: localMessages.reset,
      });
      forgetClearedFiles(scope, store, downloads);
      scope.run(areas.media.tidy(queue.entries().map(({ content }) => content)));
      outbox.resume();
    },
  };
}
