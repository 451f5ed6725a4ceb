import { rememberScrypt } from '../support/rememberedScrypt';
import { dealFaults } from '../support/simulation/plan';
import { runRound } from '../support/simulation/round';

afterAll(rememberScrypt());

test('three people meet every fault, and no message or dinar is lost, doubled or reordered', async () => {
  const faults = dealFaults(1);
  const counts = { messages: 2 * faults.length, payments: faults.length };
  expect(await runRound(1, { faults, ...counts })).toMatchObject({ ...counts, findings: [] });
});
