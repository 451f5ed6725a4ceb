// Sends queued messages: one lane a chat, in order, with three attempts each.
import { hasFile, type Content } from '@domain/chats/content';
import { SEND_ATTEMPTS } from '@domain/chats/message';
import { refuse, type Result } from '@domain/result';
import { SECOND_MS, type Instant } from '@domain/time';
import type { Outgoing } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import type { MemberContext } from '../core/memberContext';
import type { Attachments } from '../media/attachments';
import type { MessageWriter } from './messageWriter';
import type { OutboxQueue } from './outboxQueue';

// Both grow with each attempt.
const DEADLINE_STEP_MS = 8 * SECOND_MS;
const PAUSE_STEP_MS = SECOND_MS;

export interface Outbox {
  resume(): void;
  /** Resolves once the message is safe on the device, not once it is sent. */
  send(conversationId: string, content: Content, extras?: Partial<Outgoing>): Promise<Result>;
  retry(id: string): void;
  discard(id: string): void;
}

export function createOutbox(
  { clock, connection, scope }: MemberContext,
  queue: OutboxQueue,
  writeMessage: MessageWriter,
  deliverFile: Attachments['deliver'],
): Outbox {
  const inLane = takeTurns();
  // A deadline cancels nothing, so a later attempt waits on the write already under way.
  const underWay = new Map<string, Promise<Result>>();
  // By the device's own clock, for the messages first tried in this run of the app.
  const startedAt = new Map<string, Instant>();

  async function stampAndWrite(entry: Outgoing): Promise<Result> {
    const since = startedAt.get(entry.id) ?? Date.now();
    startedAt.set(entry.id, since);
    const firstTriedAt = clock.now() - (Date.now() - since);
    await queue.update(entry.id, { firstTriedAt });
    return writeMessage({ ...entry, firstTriedAt });
  }

  async function deliver(entry: Outgoing): Promise<Result> {
    const { id, firstTriedAt } = entry;
    let delivered = await (firstTriedAt === null
      ? stampAndWrite(entry)
      : writeMessage({ ...entry, firstTriedAt }));
    // It may only have looked old, by a clock that has been put right since.
    if (!delivered.ok && delivered.reason === 'message-too-old' && startedAt.has(id))
      delivered = await stampAndWrite(entry);
    if (!delivered.ok) return delivered;
    startedAt.delete(id);
    queue.markSent(id);
    return delivered;
  }

  // An unanswered Firestore write neither resolves nor rejects.
  function attempt(entry: Outgoing): Promise<Result | 'silence'> {
    const { id, attempts } = entry;
    const delivery = underWay.get(id) ?? deliver(entry).finally(() => underWay.delete(id));
    underWay.set(id, delivery);
    scope.run(delivery);
    return new Promise((resolve) => {
      const cancel = scope.after((attempts + 1) * DEADLINE_STEP_MS, () => resolve('silence'));
      delivery.finally(cancel).then(resolve, () => resolve(refuse('unreachable')));
    });
  }

  // A file has no deadline: its upload gives up only when it stops moving.
  async function attemptWithFile(entry: Outgoing): Promise<Result | 'silence'> {
    const { id: messageId, conversationId, content } = entry;
    if (!hasFile(content) || underWay.has(messageId)) return attempt(entry);
    const delivery = deliverFile(content, { conversationId, messageId });
    scope.run(delivery);
    const delivered = await delivery.catch(() => refuse('unexpected'));
    if (!queue.find(messageId)) return refuse('upload-cancelled');
    return delivered.ok ? attempt({ ...entry, content: delivered.value }) : delivered;
  }

  async function tryOnce(entry: Outgoing): Promise<void> {
    const hasDropped = connection.watchForDrop();
    const answer = await attemptWithFile(entry);
    if (answer !== 'silence' && answer.ok) return;
    const failure = answer === 'silence' ? 'unreachable' : answer.reason;
    if (failure !== 'unreachable') return queue.update(entry.id, { stage: 'failed', failure });
    // Time spent offline uses no attempt.
    if (hasDropped()) return;

    const attempts = entry.attempts + 1;
    if (answer === 'silence') connection.reconnect();
    if (attempts >= SEND_ATTEMPTS) return queue.update(entry.id, { stage: 'failed', failure });
    await queue.update(entry.id, { attempts });
    await scope.sleep(attempts * PAUSE_STEP_MS);
  }

  function nextIn(chatId: string): Outgoing | undefined {
    const next = queue
      .entries()
      .filter(({ conversationId }) => conversationId === chatId)
      .find(({ stage }) => stage === 'saving' || stage === 'queued');
    return next?.stage === 'queued' ? next : undefined;
  }

  async function drain(chatId: string): Promise<void> {
    for (;;) {
      await connection.whenOnline();
      const entry = nextIn(chatId);
      if (!entry || scope.isClosed()) return;
      await tryOnce(entry);
    }
  }

  const wake = (chatId: string): void => scope.run(inLane(chatId, () => drain(chatId)));

  return {
    resume() {
      for (const { conversationId } of queue.entries()) wake(conversationId);
    },
    async send(conversationId, content, extras) {
      const saved = await queue.add(conversationId, content, extras);
      wake(conversationId);
      return saved;
    },
    retry(id) {
      const entry = queue.find(id);
      if (entry?.stage !== 'failed') return;
      // The server has confirmed that it lacks a message that is too old, so that one starts anew.
      const firstTriedAt = entry.failure === 'message-too-old' ? null : entry.firstTriedAt;
      scope.run(queue.update(id, { stage: 'queued', failure: null, attempts: 0, firstTriedAt }));
      wake(entry.conversationId);
    },
    discard: (id) => scope.run(queue.discard(id)),
  };
}
