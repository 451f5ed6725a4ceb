// Sends queued messages: one lane a chat, in order, with three attempts each.
import { z } from 'zod';
import { hasFile, type Content } from '@domain/chats/content';
import { SEND_ATTEMPTS, type Envelope } from '@domain/chats/message';
import { isTransient, refuse, succeed, type Refusal, type Result } from '@domain/result';
import { SECOND_MS, type Instant } from '@domain/time';
import type { Outgoing } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import type { MemberContext } from '../core/memberContext';
import { backoffMs } from '../core/retry';
import type { Attachments } from '../media/attachments';
import { deleteForAll } from './deleteForAll';
import type { MessageWriter } from './messageWriter';
import type { OutboxQueue } from './outboxQueue';

// It grows with each attempt.
const DEADLINE_STEP_MS = 8 * SECOND_MS;
const OUTCOME_WAIT_MS = 4 * SECOND_MS;

export interface Outbox {
  resume(): void;
  /** Resolves once the message is safe on the device, not once it is sent. */
  send(conversationId: string, content: Content, extras?: Partial<Outgoing>): Promise<Result>;
  /** For a send from outside the chat, where no ticks are on show. It waits a moment for the outcome. */
  sendAndWait(
    conversationId: string,
    content: Content,
    options: { envelope?: Envelope; onLateFailure(refusal: Refusal): void },
  ): Promise<Result<'sent' | 'queued'>>;
  retry(id: string): void;
  /** If an earlier attempt has landed, or still does, the message is deleted for all. */
  discard(id: string): void;
}

export function createOutbox(
  context: MemberContext,
  queue: OutboxQueue,
  writeMessage: MessageWriter,
  deliverFile: Attachments['deliver'],
): Outbox {
  const { clock, connection, device, mutations, scope } = context;
  const inLane = takeTurns();
  // A deadline cancels nothing, so a later attempt waits on the write already under way.
  const underWay = new Map<string, Promise<Result>>();
  // By the device's own clock, for the messages first tried in this run of the app.
  const startedAt = new Map<string, Instant>();
  const cancellations = mutations.define({
    name: 'cancelledMessages',
    schema: z.object({ chatId: z.string(), id: z.string() }),
    keyOf: ({ id }) => id,
    async send({ chatId, id }) {
      await Promise.allSettled([underWay.get(id)]);
      const deleted = await deleteForAll(context, chatId, id);
      return !deleted.ok && deleted.reason === 'offline' ? refuse('unreachable') : deleted;
    },
  });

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
    if (!isTransient(failure)) return queue.update(entry.id, { stage: 'failed', failure });
    if (answer !== 'silence' && answer.hasAdvanced) return queue.update(entry.id, { attempts: 0 });
    // Time spent waiting for a turn, or offline, uses no attempt.
    if (failure === 'too-fast') return scope.sleep(backoffMs(1, failure));
    if (hasDropped()) return;

    const attempts = entry.attempts + 1;
    if (answer === 'silence') connection.reconnect();
    if (attempts >= SEND_ATTEMPTS) return queue.update(entry.id, { stage: 'failed', failure });
    await queue.update(entry.id, { attempts });
    await scope.sleep(backoffMs(attempts, failure));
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

  const send: Outbox['send'] = async (conversationId, content, extras) => {
    const saved = await queue.add(conversationId, content, extras);
    wake(conversationId);
    return saved;
  };

  return {
    resume() {
      for (const { conversationId } of queue.entries()) wake(conversationId);
    },
    send,
    async sendAndWait(conversationId, content, { envelope, onLateFailure }) {
      const id = device.newId();
      const saved = await send(conversationId, content, { ...envelope, id });
      if (!saved.ok) return saved;
      const answer = queue.whenAnswered(id).then((): Result<'sent'> => {
        const failure = queue.find(id)?.failure;
        return failure ? refuse(failure) : succeed('sent');
      });
      const soon =
        !connection.isOffline() && (await Promise.race([answer, scope.sleep(OUTCOME_WAIT_MS)]));
      if (soon) return soon;
      scope.run(answer.then((late) => late.ok || onLateFailure(late)));
      return succeed('queued');
    },
    retry(id) {
      const entry = queue.find(id);
      if (entry?.stage !== 'failed') return;
      // The server has confirmed that it lacks a message that is too old, so that one starts anew.
      const firstTriedAt = entry.failure === 'message-too-old' ? null : entry.firstTriedAt;
      scope.run(queue.update(id, { stage: 'queued', failure: null, attempts: 0, firstTriedAt }));
      wake(entry.conversationId);
    },
    discard(id) {
      const entry = queue.find(id);
      const mayLand = entry?.firstTriedAt && (!entry.failure || isTransient(entry.failure));
      if (mayLand) cancellations.add({ chatId: entry.conversationId, id });
      scope.run(queue.discard(id));
    },
  };
}
