// Puts the parts of chats together for one member.
import { z } from 'zod';
import { peerOf } from '@domain/chats/conversation';
import { chatSummarySchema, createChatsStore, type ChatsStore } from '@/stores/chatsStore';
import type { AccountService } from '../account/accountService';
import type { AreaService, MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';
import { mirrorTable, mirrorValue } from '../storage/mirror';
import { syncChats } from './chatSync';
import { createCourier } from './courier';
import { createDrafts, type Drafts } from './drafts';
import { createOutbox, type Outbox } from './outbox';
import { createOutboxQueue } from './outboxQueue';
import { reportReceipts } from './receiptReporter';
import { createTimeline, type Timeline } from './timeline';

export interface ChatsService extends AreaService {
  store: ChatsStore;
  drafts: Drafts;
  outbox: Outbox;
  timeline: Timeline;
}

export function createChatsService(
  context: MemberContext,
  areas: { account: AccountService; people: PeopleService },
): ChatsService {
  const { userId, cache, scope } = context;
  const store = createChatsStore();
  const drafts = createDrafts(context, store);
  const queue = createOutboxQueue(context, store);
  const outbox = createOutbox(context, queue, createCourier(context, store, areas));
  const timeline = createTimeline(context, store);

  return {
    store,
    drafts,
    outbox,
    timeline,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'hasSynced', z.boolean()),
        mirrorTable(cache, store, 'summaries', chatSummarySchema),
        drafts.restore(),
        queue.restore(),
      ]),
    connect() {
      scope.run(
        syncChats(context, store, {
          onChats: (ids) => areas.people.profiles.ensure(ids.map((id) => peerOf(id, userId))),
          async onMessages(messages) {
            await timeline.receive(messages);
            scope.run(queue.release(messages.map(({ id }) => id)));
          },
        }),
      );
      reportReceipts(context, store);
      outbox.resume();
    },
  };
}
