// Shows an agent the withdrawal behind a member's code and its own 6 digits.
import { collections, paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { holdSchema } from '@domain/wallet/hold';
import { checkPending } from '@domain/wallet/plans/holds';
import { ownerSchema } from '../account/addresses';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay, perHour, consumeRateLimit } from '../platform/rateLimit';

// For each agent and member, so that one agent's guesses do not shut the member out of the others.
const WRONG_CODES = perDay(5);

export const findWithdrawal: Handler<'agents.findWithdrawal'> = {
  rateLimit: perHour(200),
  role: 'agent',
  async run(server, { userId: agentId }, { memberCode, code }) {
    const { db } = server;
    const owner = await readOne(db, paths.memberCode(memberCode), ownerSchema);
    if (!owner) return refuse('member-code-unknown');

    // A try is spent first and given back if it was right, so guesses sent at once all count.
    const pair = `withdrawal-codes:${agentId}:${owner.userId}`;
    if (!(await consumeRateLimit(server, pair, WRONG_CODES)).ok)
      return refuse('withdrawal-tries-spent');
    const { docs } = await db
      .collection(collections.holds(owner.userId))
      .where('code', '==', code)
      .get();
    if (docs.length > 0) await consumeRateLimit(server, pair, WRONG_CODES, -1);

    const matches = docs.map((snapshot) => holdSchema.parse(snapshot.data()));
    const hold = checkPending(
      matches.find(({ state }) => state === 'pending') ?? matches[0] ?? null,
      server.now(),
    );
    if (!hold.ok) return hold;
    return succeed({
      memberId: owner.userId,
      holdId: hold.value.id,
      amountIqd: hold.value.amountIqd,
    });
  },
};
