import { once } from 'node:events';
import express from 'express';
import { GoogleAuth, OAuth2Client, UserRefreshClient } from 'google-auth-library';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { baghdadDate, DAY_MS } from '@domain/time';
import { askForApproval, listApprovals } from '@functions/admin/approvals';
import { approve, reject } from '@functions/admin/approve';
import { fundFloat, redeemFloat } from '@functions/admin/cash';
import { proposeReversal } from '@functions/admin/reversals';
import { reconcile } from '@functions/ledger/reconcile';
import { adminContextOf, must } from '../../dev/samples/builders';
import { nameOfCredential } from '../../scripts/admin/staffName';
import { newBill, paymentOf } from '../support/chatMoney';
import { reasonOf } from '../support/devices';
import { until } from '../support/eventually';
import { newChat } from '../support/fixtures';
import { makeAgent, newWithdrawal, reverseWithApproval, signed } from '../support/money';
import { smallEconomy } from '../support/operator';
import { outcomesAtOnce } from '../support/outcomes';

test('a voucher works once in the whole system, however it is typed and whoever races for it', async () => {
  const { project, agent, member } = await smallEconomy();
  await makeAgent(member, 0, {}, project);
  const spellings = ['V-017', 'v 17', 'V١٧', 'V/17'];
  expect(
    await outcomesAtOnce(4, (index) =>
      fundFloat(adminContextOf(project), {
        agentId: [agent, member][index % 2].id,
        amountIqd: 1000,
        voucher: spellings[index],
      }),
    ),
  ).toEqual({ ok: 1, 'key-reused': 3 });
  const redemption = { agentId: agent.id, amountIqd: 1000, voucher: 'v.17' };
  expect(await reasonOf(redeemFloat(project, redemption))).toBe('key-reused');
  expect(await reconcile(project)).toMatchObject({ issuedIqd: 101_000, differences: [] });
});

test('above 100,000,000 IQD in a day, issuing waits for a second person, as does raising that', async () => {
  const { project, agent } = await smallEconomy();
  // The ceiling goes by the database's clock, so this must not run across midnight.
  await until(() => baghdadDate(Date.now()) === baghdadDate(Date.now() + 15_000));
  const [huda, omar] = [adminContextOf(project), adminContextOf(project)];
  const funding = (amountIqd, voucher) => ({ agentId: agent.id, amountIqd, voucher });
  expect(
    await outcomesAtOnce(3, (index) => fundFloat({ ...huda }, funding(50_000_000, `F${index}`))),
  ).toEqual({ ok: 2, 'daily-limit': 1 });
  must(await redeemFloat(huda, funding(50_000_000, 'R')));
  expect(await reasonOf(fundFloat(huda, funding(1, 'G')))).toBe('daily-limit');

  const ask = async (proposal) => must(await askForApproval(huda, proposal)).id;
  const large = { kind: 'floatFunding', ...funding(900_000_000, 'G') };
  const id = await ask(large);
  must(await askForApproval(omar, large));
  expect(await listApprovals(omar)).toMatchObject([{ id, askedBy: huda.staffName }]);
  expect(await reasonOf(approve(huda, id))).toBe('yourself');
  await expect(approve({ ...huda, staffName: 'a@p.iam.gserviceaccount.com' }, id)).rejects.toThrow(
    'own credential',
  );
  expect(await reasonOf(approve({ ...omar, now: () => Date.now() + 4 * DAY_MS }, id))).toBe(
    'superseded',
  );
  must(await approve(omar, id));
  expect(await reasonOf(approve(omar, id))).toBe('superseded');

  const ceiling = { kind: 'issuingCeiling', amountIqd: 100_000_001 };
  must(await reject(omar, await ask(ceiling)));
  expect(await reasonOf(fundFloat(huda, funding(1, 'H')))).toBe('daily-limit');
  must(await approve(omar, await ask(ceiling)));
  must(await fundFloat(huda, funding(1, 'H')));
  expect(await reconcile(project)).toMatchObject({ issuedIqd: 950_100_001, differences: [] });
});

test('a reversal waits for a second operator, and both members see it', async () => {
  const { project, agent: payee, member, read, audit } = await smallEconomy();
  const bill = await newBill(payee, await newChat(payee, member), [member], 9000);
  const { refId } = must(await member.act('wallet.payBill', paymentOf(bill)));
  const { id } = must(await proposeReversal(project, { refId: refId.slice(0, 13) }));
  expect(await reasonOf(approve(project, id))).toBe('yourself');

  const omar = adminContextOf(project);
  const hold = await newWithdrawal(payee, 250, project);
  expect(await reasonOf(approve(omar, id))).toBe('insufficient-balance');
  must(await payee.act('wallet.cancelWithdrawal', { holdId: hold.id }));
  const reversal = must(await approve(omar, id));

  for (const [{ id: userId }, amountIqd, balanceAfterIqd] of [
    [payee, -9000, 0],
    [member, 9000, 30_000],
  ]) {
    expect(await read(paths.activity(userId, reversal.refId))).toMatchObject({
      entry: { amountIqd, balanceAfterIqd, reversesRefId: refId },
    });
    expect((await read(paths.ledgerEntry(paths.wallet(userId), refId))).reversedIqd).toBe(9000);
  }
  const card = await read(paths.message(directChatId(payee.id, member.id), refId));
  expect([card.content, ...(await read(paths.bill(bill.id))).shares]).toMatchObject([
    { state: 'returned' },
    { state: 'returned' },
  ]);
  expect((await audit()).find(({ action }) => action === 'approve')).toMatchObject({
    staffName: omar.staffName,
    details: { askedBy: project.staffName },
  });
  expect(
    await Promise.all(
      [
        payee.act('wallet.returnPayment', signed({ refId, payeeId: member.id })),
        reverseWithApproval(project, reversal.refId),
        reverseWithApproval(project, '00000000-0000'),
      ].map(reasonOf),
    ),
  ).toEqual(['already-returned', 'not-allowed', 'invalid-request']);
});

test('on a live project, the audit names whom the credential’s token belongs to', async () => {
  const owners = { huda: { email: 'Huda@example.com' }, nameless: {} };
  const tokenServer = express()
    .use(express.urlencoded())
    .post('/token', ({ body }, reply) => reply.json({ access_token: body.refresh_token }))
    .post('/info', ({ headers }, reply) =>
      reply.json({ scope: '', ...owners[headers.authorization.split(' ')[1]] }),
    )
    .listen(0, '127.0.0.1');
  await once(tokenServer, 'listening');
  const url = `http://127.0.0.1:${tokenServer.address().port}`;
  const options = {
    endpoints: { oauth2TokenUrl: `${url}/token`, tokenInfoUrl: `${url}/info` },
    transporterOptions: { fetchImplementation: fetch },
  };
  const nameOf = (refreshToken) =>
    nameOfCredential(
      new GoogleAuth({ authClient: new UserRefreshClient({ ...options, refreshToken }) }),
      new OAuth2Client(options),
    );
  expect(await nameOf('huda')).toBe('huda@example.com');
  await expect(nameOf('nameless')).rejects.toThrow('names nobody');
  tokenServer.close();
});
