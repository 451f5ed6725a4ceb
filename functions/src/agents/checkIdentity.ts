// Raises a member's tier, once an agent has seen their identity card. A card serves one wallet.
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { tierOf } from '@domain/wallet/tiers';
import { writeAccount } from '../account/changeAccount';
import { requirePin } from '../account/pinRecord';
import { writeActivity } from '../activity/writeActivity';
import { pepperedDigest } from '../platform/digest';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { checkTopUp } from './checkCustomer';

export const checkIdentity: Handler<'agents.checkIdentity'> = {
  // Each try tells the agent whether a card has a wallet.
  rateLimit: perDay(200),
  role: 'agent',
  async run(server, caller, { memberId, cardNumber, pin }) {
    const { db, now, pepper } = server;
    const { userId: agentId } = caller;
    if (memberId === agentId) return refuse('yourself');
    const served = await checkTopUp(server, agentId, memberId);
    if (!served.ok) return served;

    // Twelve digits would fall to a plain hash.
    const cardPath = paths.identityCard(pepperedDigest(pepper, `identity:${cardNumber}`));
    return requirePin(server, caller, pin, async (writes) => {
      const [stored, card] = await readAll(db, paths.account(memberId), cardPath);
      const tier = tierOf(accountSchema.parse(stored.data()), now());
      if (tier === 'basic') return refuse('identity-not-eligible');
      if (card.exists)
        return card.get('userId') === memberId ? DONE : refuse('identity-card-taken');
      if (tier === 'verified') return refuse('identity-card-other');

      const createdAt = now();
      writes.create(card.ref, { userId: memberId, agentId, createdAt: new Date(createdAt) });
      writeAccount(writes, stored, { identityCheckedAt: createdAt });
      const told = { kind: 'limitsRaised', id: 'limits-raised', actorId: agentId } as const;
      writeActivity(db, writes, memberId, { ...told, createdAt });
      return DONE;
    });
  },
};
