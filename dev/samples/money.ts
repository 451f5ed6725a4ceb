// The sample people's money, which arrives through the ledger as real money would.
import { randomUUID } from 'node:crypto';
import type { CashPoint } from '@domain/agents/agent';
import { directChatId } from '@domain/chats/conversation';
import { groupIdOf } from '@domain/groups/group';
import { fundFloat } from '@functions/admin/cash';
import { stockGifts } from '@functions/admin/gifts';
import { appointAgent } from '@functions/admin/roles';
import type { Server } from '@functions/platform/server';
import { act, adminContextOf, cashIn, must, turnOnTwoFactor } from './builders';
import { SAMPLE_PEOPLE, type SampleIds, type SampleName } from './people';

const STANDING_FLOAT_IQD = 5_000_000;

const KARRADA: CashPoint = {
  name: SAMPLE_PEOPLE.agent.displayName,
  address: 'الكرادة داخل، قرب ساحة كهرمانة',
  governorate: 'baghdad',
  lat: 33.3,
  lng: 44.42,
  hours: { opensMinute: 0, closesMinute: 0, closedWeekdays: [] },
};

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

function signedBy(name: SampleName): { pin: string; idempotencyKey: string } {
  return { pin: SAMPLE_PEOPLE[name].pin, idempotencyKey: randomUUID() };
}

export async function seedMoney(server: Server, ids: SampleIds): Promise<void> {
  const admin = adminContextOf(server);
  const agentId = ids.agent;
  await stockGifts(admin);
  must(await appointAgent(admin, agentId, KARRADA));
  await turnOnTwoFactor(server, agentId);
  must(await fundFloat(admin, { agentId, amountIqd: STANDING_FLOAT_IQD, voucher: 'opening' }));

  for (const [member, amountIqd] of TOP_UPS) {
    await cashIn(server, { agentId, pin: SAMPLE_PEOPLE.agent.pin }, ids[member], amountIqd);
  }
  for (const [from, to, amountIqd, note] of TRANSFERS) {
    const transfer = { ...signedBy(from), payeeId: ids[to], amountIqd, note };
    must(await act(server, ids[from], 'wallet.transfer', transfer));
  }
  must(await act(server, ids.ali, 'wallet.withdraw', { ...signedBy('ali'), amountIqd: 50_000 }));
  must(
    await act(server, ids.rojan, 'wallet.sendGift', {
      ...signedBy('rojan'),
      giftId: 'rose',
      priceIqd: 1000,
      target: { kind: 'chat', peerId: ids.zainab },
    }),
  );
}

export async function seedChatMoney(
  server: Server,
  { ali, rojan, sara, zainab }: SampleIds,
): Promise<void> {
  const chatId = groupIdOf('group', 'sample-picnic');
  const made = await Promise.all([
    act(server, ali, 'wallet.sendBill', {
      idempotencyKey: 'coach',
      chatId,
      note: 'أجرة الكوستر',
      terms: { userIds: [ali, rojan, sara, zainab], split: 'total', amountIqd: 100_000 },
    }),
    act(server, sara, 'wallet.sendBill', {
      idempotencyKey: 'tickets',
      chatId: directChatId(sara, zainab),
      note: 'Book fair tickets',
      terms: { userIds: [zainab], split: 'each', amountIqd: 10_000 },
    }),
    act(server, rojan, 'wallet.sendEidiya', {
      ...signedBy('rojan'),
      chatId,
      shareIqd: 5000,
      shareCount: 3,
      greeting: 'جەژنتان پیرۆز، أيامكم سعيدة',
    }),
  ]);
  for (const result of made) must<unknown>(result);
}
