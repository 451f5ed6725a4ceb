// The sample people's money, which arrives through the ledger as real money would.
import { randomUUID } from 'node:crypto';
import { appointAgent } from '@functions/admin/appointAgent';
import { fundFloat } from '@functions/admin/fundFloat';
import type { Server } from '@functions/platform/server';
import { act, cashIn, must } from './builders';
import { SAMPLE_PEOPLE, type SampleIds, type SampleName } from './people';

const STANDING_FLOAT_IQD = 5_000_000;

const TOP_UPS: [SampleName, number][] = [
  ['zainab', 500_000],
  ['ali', 150_000],
  ['rojan', 250_000],
  ['sara', 1_000_000],
];

const TRANSFERS: [from: SampleName, to: SampleName, amountIqd: number, note: string][] = [
  ['sara', 'zainab', 25_000, 'Taxi from the airport'],
  ['zainab', 'ali', 30_000, 'اشتراك المولدة'],
];

export async function seedMoney(server: Server, ids: SampleIds): Promise<void> {
  const agentId = ids.agent;
  const { displayName: name, pin } = SAMPLE_PEOPLE.agent;
  must(
    await appointAgent(server, agentId, { name, governorate: 'baghdad', lat: 33.3, lng: 44.42 }),
  );
  must(
    await fundFloat(server, {
      agentId,
      amountIqd: STANDING_FLOAT_IQD,
      idempotencyKey: randomUUID(),
    }),
  );

  for (const [member, amountIqd] of TOP_UPS) {
    await cashIn(server, { agentId, pin }, ids[member], amountIqd);
  }
  for (const [from, to, amountIqd, note] of TRANSFERS) {
    const authorisation = { pin: SAMPLE_PEOPLE[from].pin, idempotencyKey: randomUUID() };
    must(
      await act(server, ids[from], 'wallet.transfer', {
        ...authorisation,
        payeeId: ids[to],
        amountIqd,
        note,
      }),
    );
  }
}
