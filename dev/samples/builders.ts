// Makes members, chats and money through the real handlers. The samples and the tests share it.
import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { ActionInput, ActionName, ActionOutput } from '@domain/api';
import { participantsOf, typeOfChat } from '@domain/chats/conversation';
import { messageSchema, type Envelope } from '@domain/chats/message';
import { paths } from '@domain/paths';
import type { Result } from '@domain/result';
import { anyShard } from '@domain/shards';
import { SECOND_MS, type Instant } from '@domain/time';
import { findOrOpenAccount } from '@functions/account/openAccount';
import { hashPinOf } from '@functions/account/pinRecord';
import type { AdminContext } from '@functions/admin/audit';
import { fundFloat } from '@functions/admin/cash';
import { handlers } from '@functions/handlers';
import { passGate } from '@functions/platform/gate';
import type { Server } from '@functions/platform/server';
import type { NewMember } from './people';

const WRITES_PER_BATCH = 500;

export function must<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Refused: ${result.reason}`);
  return result.value;
}

export function act<Name extends ActionName>(
  server: Server,
  userId: string | null,
  action: Name,
  input: ActionInput<Name>,
): Promise<Result<ActionOutput<Name>>> {
  const context = { userId, ip: randomUUID(), authTime: Math.ceil(server.now() / SECOND_MS) };
  return passGate(server, handlers, context, { action, input }) as Promise<
    Result<ActionOutput<Name>>
  >;
}

/** A new operator each time, so that no two share a day's ceiling. */
export function adminContextOf(server: Server): AdminContext {
  return { ...server, staffName: `sample-${randomUUID().slice(0, 8)}` };
}

/** Safe to repeat. Resolves to the member's id. */
export async function enrol(server: Server, member: NewMember): Promise<string> {
  const { phone, displayName, username, birthDate, pin } = member;
  const userId = await findOrOpenAccount(server, { kind: 'phone', value: phone });
  if ((await server.db.doc(paths.profile(userId)).get()).exists) return userId;
  must(await act(server, userId, 'account.createProfile', { displayName, username, birthDate }));
  if (!pin) return userId;
  // A sample's PIN is easy to type, which is why `createPin` would refuse it.
  const pinHash = await hashPinOf(server, userId, pin);
  await server.db.doc(paths.pinRecord(userId)).update({ pinHash });
  await server.db.doc(paths.account(userId)).update({ hasPin: true });
  return userId;
}

/** Without the PIN that the member would give, whose hash is slow. */
export async function turnOnTwoFactor({ db }: Server, userId: string): Promise<void> {
  await db.doc(paths.account(userId)).update({ twoFactorEnabled: true });
}

/** The operator funds the agent's float, and the agent tops the member up. */
export async function cashIn(
  server: Server,
  { agentId, pin }: { agentId: string; pin: string },
  memberId: string,
  amountIqd: number,
): Promise<void> {
  must(await fundFloat(adminContextOf(server), { agentId, amountIqd, voucher: randomUUID() }));
  const topUp = { memberId, amountIqd, pin, idempotencyKey: randomUUID() };
  must(await act(server, agentId, 'agents.topUp', topUp));
}

export interface PastMessage extends Envelope {
  id?: string;
  senderId: string;
  text: string;
  at: Instant;
}

/** Writes as the app does, but with times in the past, which the rules would refuse. */
export async function writeHistory(
  { db }: Server,
  conversationId: string,
  messages: PastMessage[],
): Promise<void> {
  const readers = typeOfChat(conversationId) === 'direct' && {
    participantIds: participantsOf(conversationId),
  };
  for (const page of chunk(messages, WRITES_PER_BATCH)) {
    const batch = db.batch();
    for (const { id = randomUUID(), senderId, text, at, ...envelope } of page) {
      const content = { kind: 'text', text } as const;
      batch.create(db.doc(paths.message(conversationId, id)), {
        ...messageSchema.encode({
          ...envelope,
          id,
          conversationId,
          senderId,
          content,
          createdAt: at,
          updatedAt: at,
        }),
        ...readers,
        shard: anyShard(),
        firstTriedAt: new Date(at),
      });
    }
    await batch.commit();
  }
}

export async function writeReadMark(
  { db }: Server,
  conversationId: string,
  userId: string,
  upTo: Instant,
): Promise<void> {
  const at = new Date(upTo);
  await db.doc(paths.cursor(conversationId, userId)).set({
    conversationId,
    participantIds: participantsOf(conversationId),
    userId,
    deliveredUpTo: at,
    readUpTo: at,
    updatedAt: at,
  });
}
