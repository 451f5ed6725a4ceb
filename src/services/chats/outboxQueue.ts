// The outbox's entries, kept alike in the store and in the durable store.
import type { Content } from '@domain/chats/content';
import type { Result } from '@domain/result';
import { outgoingSchema, type ChatsStore, type Outgoing } from '@/stores/chatsStore';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from '../core/memberContext';
import type { Attachments } from '../media/attachments';

export interface OutboxQueue {
  restore(): Promise<void>;
  entries(): Outgoing[];
  find(id: string): Outgoing | undefined;
  /** Resolves once it has been sent, has failed or has been discarded. */
  whenAnswered(id: string): Promise<void>;
  /** Shown at once, and taken back if the device cannot save it. */
  add(conversationId: string, content: Content, extras?: Partial<Outgoing>): Promise<Result>;
  update(id: string, change: Partial<Outgoing>): Promise<void>;
  /** Left as queued on the device: a restart before it reaches the cache only checks it again. */
  markSent(id: string): void;
  /** For messages that are now in the history. */
  release(ids: string[]): Promise<void>;
  discard(id: string): Promise<void>;
}

export function createOutboxQueue(
  { cache, clock, device, durableStore }: MemberContext,
  store: ChatsStore,
  closeFile: Attachments['close'],
): OutboxQueue {
  const table = durableStore.table('outbox', outgoingSchema);
  const entries = (): Outgoing[] => store.getState().outbox;
  const find = (id: string): Outgoing | undefined => entries().find((entry) => entry.id === id);
  let lastSequence = 0;

  function show(id: string, change: Partial<Outgoing>): void {
    if (!find(id)) return;
    const outbox = entries().map((entry) => (entry.id === id ? { ...entry, ...change } : entry));
    store.setState({ outbox });
  }

  function hide(ids: string[]): void {
    store.setState({ outbox: entries().filter(({ id }) => !ids.includes(id)) });
  }

  async function remove({ id, content }: Outgoing, ending: 'release' | 'cancel'): Promise<void> {
    await table.remove(id);
    await closeFile(content, ending);
  }

  return {
    async restore() {
      const outbox = [...(await table.readAll()).values()].sort((a, b) => a.sequence - b.sequence);
      lastSequence = outbox.at(-1)?.sequence ?? 0;
      store.setState({ outbox });
    },
    entries,
    find,
    whenAnswered: (id) => whenState(store, () => find(id)?.stage !== 'queued'),
    async add(conversationId, content, extras) {
      const { summaries, replyingTo } = store.getState();
      const replyToId = extras?.isForwarded ? undefined : replyingTo[conversationId];
      if (replyToId) store.setState({ replyingTo: { ...replyingTo, [conversationId]: undefined } });
      const entry: Outgoing = {
        id: device.newId(),
        conversationId,
        content,
        sequence: ++lastSequence,
        typedAt: clock.now(),
        firstTriedAt: null,
        attempts: 0,
        stage: 'queued',
        failure: null,
        timerSeconds: summaries[conversationId]?.timerSeconds ?? undefined,
        replyToId,
        ...extras,
      };
      store.setState({ outbox: [...entries(), { ...entry, stage: 'saving' }] });
      const saved = await table.put(entry.id, entry);
      if (saved.ok) show(entry.id, entry);
      else hide([entry.id]);
      return saved;
    },
    async update(id, change) {
      const entry = find(id);
      if (!entry || entry.stage === 'sent') return;
      show(id, change);
      await table.put(id, { ...entry, ...change });
    },
    markSent: (id) => show(id, { stage: 'sent', failure: null }),
    async release(ids) {
      const released = ids.flatMap((id) => find(id) ?? []);
      if (released.length === 0) return;
      hide(ids);
      await cache.saved();
      await Promise.all(released.map((entry) => remove(entry, 'release')));
    },
    async discard(id) {
      const entry = find(id);
      hide([id]);
      if (entry) await remove(entry, 'cancel');
    },
  };
}
