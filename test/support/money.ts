// Agents, withdrawals, gifts and crowds for tests of money.
import { randomInt, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { paths } from '@domain/paths';
import { approve } from '@functions/admin/approve';
import { fundFloat } from '@functions/admin/cash';
import { setGift } from '@functions/admin/gifts';
import { proposeReversal } from '@functions/admin/reversals';
import { appointAgent } from '@functions/admin/roles';
import { moveMoney } from '@functions/ledger/moveMoney';
import { createServer } from '@functions/platform/server';
import { adminContextOf, must, turnOnTwoFactor } from '../../dev/samples/builders';
import { CASH_POINT, newMember, newMemberOf, PIN, ports, read, server } from './fixtures';

export { newMemberOf };

export const admin = adminContextOf(server);
export const signed = (input) => ({ pin: PIN, idempotencyKey: randomUUID(), ...input });

export const floatOf = async ({ id }) => (await read(paths.float(id))).floatIqd;
export const heldOf = async ({ id }) => (await read(paths.wallet(id))).heldIqd;
export const memberCodeOf = async ({ id }) => (await read(paths.account(id))).memberCode;

export async function makeAgent(member, floatIqd, cashPoint = {}, on = admin) {
  must(await appointAgent(on, member.id, { ...CASH_POINT, ...cashPoint }));
  await turnOnTwoFactor(on, member.id);
  if (floatIqd)
    must(await fundFloat(on, { agentId: member.id, amountIqd: floatIqd, voucher: randomUUID() }));
  return member;
}

export const newAgent = async (floatIqd, cashPoint) =>
  makeAgent(
    await newMember({ displayName: 'Test agent', pin: floatIqd ? PIN : undefined }),
    floatIqd,
    cashPoint,
  );

export const newWithdrawal = async (member, amountIqd, on = server) =>
  must(await member.act('wallet.withdraw', signed({ amountIqd }), on));

export const cashOutOf = ({ id, userId, amountIqd }) =>
  signed({ memberId: userId, holdId: id, amountIqd });

export async function reverseWithApproval(project, refId, amountIqd?) {
  const asked = await proposeReversal(project, { refId, amountIqd });
  return asked.ok ? approve(adminContextOf(project), asked.value.id) : asked;
}

export const newCardNumber = () => String(randomInt(1e11, 1e12));

export async function newGift(priceIqd, on = admin) {
  const id = randomUUID().slice(0, 8);
  const gift = {
    id,
    priceIqd,
    iconKey: 'rose',
    names: { ar: `وردة ${id}`, ckb: `گوڵ ${id}`, en: `Gift ${id}` },
  };
  await setGift(on, gift);
  return gift;
}

export const givingOf = ({ id: giftId, priceIqd }, { id: peerId }) =>
  signed({ giftId, priceIqd, target: { kind: 'chat', peerId } });

/** A project of its own in the emulator, whose books no other test touches. */
export function newProject({ projectId = `demo-books-${randomUUID().slice(0, 8)}` } = {}) {
  return {
    ...adminContextOf(createServer(server, initializeApp({ projectId }, randomUUID()))),
    projectId,
  };
}

/** Many funded members, made without the two slow PIN hashes that each would take. */
export async function newCrowd(project, count, amountIqd) {
  const first = await newMemberOf(project);
  const pinRecord = (await project.db.doc(paths.pinRecord(first.id)).get()).data();
  const lanes = Array.from({ length: 10 }, async () => {
    const agent = await makeAgent(
      await newMemberOf(project, { pin: undefined }),
      count * amountIqd,
      {},
      project,
    );
    const members = [];
    while (members.length < count / 10) {
      const member = await newMemberOf(project, { pin: undefined });
      await project.db.doc(paths.pinRecord(member.id)).set(pinRecord);
      const movement = { kind: 'topUp', actorId: agent.id, memberId: member.id, amountIqd };
      must(await moveMoney(project, { movement, idempotencyKey: member.id, pin: null }));
      members.push(member);
    }
    return members;
  });
  return (await Promise.all(lanes)).flat();
}

/** Counts the transactions that a project begins from now on. */
export function countingTransactions(project) {
  const { db } = project;
  const runTransaction = db.runTransaction.bind(db);
  const tally = { count: 0 };
  db.runTransaction = (...args) => {
    tally.count += 1;
    return runTransaction(...args);
  };
  return tally;
}

export function emptyProject({ projectId }) {
  const documents = `projects/${projectId}/databases/(default)/documents`;
  return fetch(`http://127.0.0.1:${ports.firestore}/emulator/v1/${documents}`, {
    method: 'DELETE',
  });
}
