import { uniq } from 'es-toolkit';
import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { findOrOpenAccount } from '@functions/account/openAccount';
import { payOutBalance, redeemFloat } from '@functions/admin/cash';
import { findWalletOwner } from '@functions/admin/findWalletOwner';
import { purgeAccounts } from '@functions/deletion/purge';
import { runJobs } from '@functions/jobs';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { everythingIn, MARK, newDeletedUser } from '../support/deletedUser';
import { exhibitsOf, newCase } from '../support/moderation';
import { newProject } from '../support/money';
import { newMemberOf, PIN } from '../support/fixtures';

const wait = ({ db }, { id }, days) => age(db.doc(paths.account(id)), days * DAY_MS);
const accountOf = async ({ db }, { id }) => (await db.doc(paths.account(id)).get()).data();

/** "users/1/edges/2" is "users/edges". */
const kindOf = (path) =>
  path
    .split('/')
    .filter((_, depth) => depth % 2 === 0)
    .join('/');

const kindsHolding = (documents, pattern) =>
  uniq(
    Object.entries(documents)
      .filter((entry) => pattern.test(JSON.stringify(entry)))
      .map(([path]) => kindOf(path)),
  ).sort();

const KEEP_THE_ID = {
  ledgerState: [
    'audit',
    'claims',
    'floats',
    'floats/ledger',
    'secrets',
    'users/activity',
    'wallets',
    'wallets/holds',
    'wallets/ledger',
    'wallets/operations',
  ],
  reports: ['cases', 'cases/exhibits', 'cases/reports'],
  // The id of a direct chat is made of its two members' ids.
  othersChats: ['conversations', 'conversations/members'],
  // A request that was sent to them, a sulfa's record, and a guest list, which goes within a day.
  othersMoney: ['bills', 'guestLists', 'sulfas'],
  endedTies: ['posts', 'users/edges', 'users/rings'],
  tombstones: ['conversations/messages', 'uploads'],
};

test('a request takes the PIN, waits 30 days, and can be cancelled until the purge begins', async () => {
  const project = newProject();
  const member = await newMemberOf(project);
  const request = async (pin) => (await member.act('account.requestDeletion', { pin })).reason;
  expect([await request(), await request('000000'), await request(PIN)]).toEqual([
    'pin-required',
    'pin-wrong',
    undefined,
  ]);

  await wait(project, member, 29);
  const before = await accountOf(project, member);
  await request(PIN);
  await purgeAccounts(project);
  expect(await accountOf(project, member)).toEqual(before);

  await wait(project, member, 1);
  must(await member.act('account.cancelDeletion', {}));
  await purgeAccounts(project);
  expect(await accountOf(project, member)).toMatchObject({ deletionRequestedAt: null });
  expect((await findWalletOwner(project, before.claimReference)).reason).toBe('person-not-found');
});

describe('a purge that was cut off and resumed', () => {
  let scene, claimReference, reported, midway, left;

  beforeAll(async () => {
    scene = await newDeletedUser();
    const { project, deletedUser, friend, chatId, photoId } = scene;
    reported = await newCase(
      friend,
      { type: 'message', conversationId: chatId, id: photoId },
      {},
      project,
    );
    must(await deletedUser.act('account.requestDeletion', { pin: PIN }));
    ({ claimReference } = await accountOf(project, deletedUser));
    await wait(project, deletedUser, 30);

    const earlyStep = jest.spyOn(project.auth, 'deleteUsers');
    const bucket = { ...project.bucket, remove: () => Promise.reject(new Error('Cut off')) };
    await expect(purgeAccounts({ ...project, bucket })).rejects.toThrow('Cut off');
    midway = { earlyStep, cancelling: await deletedUser.act('account.cancelDeletion', {}) };
    await purgeAccounts(project);
    await runJobs(project);
    left = await everythingIn(project.db);
  });

  test('could no longer be cancelled, and repeated no finished step', () => {
    expect(midway.cancelling.reason).toBe('account-deleted');
    expect(midway.earlyStep).toHaveBeenCalledTimes(1);
  });

  test('leaves their name, number, e-mail, text and media only in a retained report', async () => {
    const { project, deletedUser } = scene;
    const traces = new RegExp(
      `${MARK.slice(0, 4)}|${deletedUser.phone.slice(4)}|${deletedUser.birthDate}`,
      'i',
    );
    expect(kindsHolding(left, traces)).toEqual(['cases', 'cases/exhibits']);

    const [{ mediaKeys }] = await exhibitsOf(reported, project);
    const keys = Object.keys(left)
      .filter((path) => kindOf(path) === 'uploads')
      .map((path) => path.split('/')[1]);
    const stored = (
      await Promise.all([`${deletedUser.id}_`, ...keys].map((key) => project.bucket.list(key)))
    ).flat();
    expect(stored.filter((name) => !name.startsWith(scene.friend.id))).toEqual([
      mediaKeys[0],
      `${mediaKeys[0]}-preview.jpg`,
    ]);
    await expect(project.auth.getUser(deletedUser.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('leaves their bare id only in the books, in tombstones and in what is someone else’s', () => {
    expect(kindsHolding(left, new RegExp(scene.deletedUser.id))).toEqual(
      Object.values(KEEP_THE_ID).flat().sort(),
    );
  });

  test('hands their group on, and keeps what others wrote', () => {
    const { groupId, messageId, friendsBill, friendsPostId, friend } = scene;
    expect(left[paths.bill(friendsBill.id)]).toMatchObject({
      note: 'Mine stays',
      shares: [{ state: 'declined' }],
    });
    expect(left[paths.post(friendsPostId)]).toMatchObject({
      ownerIds: [friend.id],
      taggedUserIds: [],
      totals: { likeCount: 0, commentCount: 0 },
    });
    expect(left[paths.member(groupId, friend.id)].role).toBe('owner');
    expect(left[paths.conversation(groupId)]).toMatchObject({ memberCount: 1, photoKey: null });
    const { content, reactions } = left[paths.message(groupId, messageId)];
    expect([content.text, reactions]).toEqual(['Mine stays', {}]);
    expect(left[paths.message(groupId, scene.pollId)].votes).toEqual([0, 0]);
  });

  test('keeps the books balanced, and every dinar claimable', async () => {
    const { project, deletedUser } = scene;
    expect(await reconcile(project)).toMatchObject({
      walletsIqd: 10_000,
      floatsIqd: 3000,
      issuedIqd: 13_000,
      differences: [],
    });
    expect(left[paths.wallet(deletedUser.id)]).toMatchObject({ balanceIqd: 8000, heldIqd: 0 });

    const ownerId = must(await findWalletOwner(project, claimReference.replace(/\d{4}/g, '$& ')));
    expect(must(await payOutBalance(project, ownerId, 'claim 1', claimReference)).amountIqd).toBe(
      -8000,
    );
    must(
      await redeemFloat(
        project,
        { agentId: ownerId, amountIqd: 3000, voucher: 'claim 2' },
        claimReference,
      ),
    );
    expect(await reconcile(project)).toMatchObject({ issuedIqd: 2000, differences: [] });
  });

  test('frees their number and username for a new account', async () => {
    const { project, deletedUser } = scene;
    expect(await findOrOpenAccount(project, { kind: 'phone', value: deletedUser.phone })).not.toBe(
      deletedUser.id,
    );
    await expect(newMemberOf(project, { username: MARK })).resolves.toBeDefined();
  });
});
