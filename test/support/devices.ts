// A project with its own clock and inbox, where devices sign in by code as real ones do.
import { randomUUID } from 'node:crypto';
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { issueCode, withdrawCode } from '@functions/account/codes';
import { handlers } from '@functions/handlers';
import { passGate } from '@functions/platform/gate';
import { act, must } from '../../dev/samples/builders';
import { newMemberOf } from './fixtures';
import { makeAgent, newProject, signed } from './money';

export const reasonOf = async (acting) => (await acting).reason ?? 'ok';

export async function newTimedProject() {
  let now = Date.now();
  const inbox = [];
  const send = async (message) => void inbox.push(message);
  const project = {
    ...newProject(),
    now: () => now,
    mail: { sender: { send }, dailyCap: 10_000 },
    sms: { sender: { send }, dailyCap: 10_000 },
  };
  const read = async (path) => (await project.db.doc(path).get()).data();
  const pass = (durationMs) => void (now += durationMs);
  const agent = await makeAgent(await newMemberOf(project), 20_000_000, {}, project);

  async function proofOf(value) {
    const address = { kind: value.includes('@') ? 'email' : 'phone', value };
    await withdrawCode(project, address);
    return { address, code: must(await issueCode(project, address, async () => DONE)).code };
  }

  function deviceOf(token) {
    const { uid: userId, claims } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
    const context = { userId, ...claims, ip: randomUUID(), authTime: Math.floor(now / SECOND_MS) };
    return {
      ...context,
      act: (action, input = {}) => passGate(project, handlers, context, { action, input }),
    };
  }

  /** Resolves to the device, or to the refusal. */
  async function signIn(address, pin?) {
    pass(SECOND_MS);
    const verified = await act(project, null, 'verifyCode', { ...(await proofOf(address)), pin });
    pass(SECOND_MS);
    return verified.ok ? deviceOf(verified.value.token) : verified;
  }

  /** A member whose phone was signed in before their money came. */
  async function newOwner({ pin = undefined, balanceIqd = 500_000, ...details } = {}) {
    const member = await newMemberOf(project, { pin, ...details });
    if (!pin)
      await project.db
        .doc(paths.pinRecord(member.id))
        .update({ pinCost: globalThis.CHEAP_PIN_COST });
    const device = await signIn(member.phone);
    if (balanceIqd)
      must(await agent.act('agents.topUp', signed({ memberId: member.id, amountIqd: balanceIqd })));
    return { ...member, ...device };
  }

  return {
    project,
    agent,
    inbox,
    pass,
    proofOf,
    deviceOf,
    signIn,
    newOwner,
    read,
    accountOf: async ({ id }) => accountSchema.parse(await read(paths.account(id))),
    balanceOf: async ({ id }) => (await read(paths.wallet(id))).balanceIqd,
  };
}
