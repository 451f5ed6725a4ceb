// Holds what people were told against the server and against every phone. A finding is
// { kind, ...where }, and a sound round has none.
import { countBy, groupBy, isEqual, omit, partition, sumBy } from 'es-toolkit';
import { wantsAttention } from '@domain/chats/content';
import { collections, paths } from '@domain/paths';
import { toInstant } from '@domain/time';
import { reconcile } from '@functions/ledger/reconcile';
import { MAX_COUNTED_UNREAD } from '@/services/chats/summaries';
import { until } from '../eventually';

export const FINDING_KINDS = [
  'lost',
  'doubled',
  'reordered',
  'read unseen',
  'misreported',
  'unbalanced',
];

const isText = ({ content }) => content.kind === 'text';
const labelOf = (message) => (isText(message) ? message.content.text : message.id);

function compare(place, expected, found) {
  const [wanted, seen] = [expected, found].map((items) => countBy(items, String));
  return Object.keys({ ...wanted, ...seen })
    .filter((item) => wanted[item] !== seen[item])
    .map((item) => ({ kind: (seen[item] ?? 0) < wanted[item] ? 'lost' : 'doubled', place, item }));
}

function compareInOrder(place, expected, found) {
  const findings = compare(place, expected, found);
  const item = found.find((one, position) => one !== expected[position]);
  return findings.length === 0 && item ? [{ kind: 'reordered', place, item }] : findings;
}

const unlessEqual = (kind, place, expected, found) =>
  isEqual(expected, found) ? [] : [{ kind, place, expected, found }];

function auditStoredMessages(people, chatId, stored) {
  const bySender = groupBy(stored.filter(isText), ({ senderId }) => senderId);
  return people.flatMap(({ id, sent, failures }) => {
    const typed = sent.filter((message) => message.chatId === chatId).map(({ text }) => text);
    const found = (bySender[id] ?? []).map(({ content }) => content.text);
    // Retry sends a failed message anew, so it has no place to keep.
    const [inTurn, retried] = [false, true].map(
      (hasFailed) => (texts) => texts.filter((text) => failures.has(text) === hasFailed),
    );
    return [
      ...compareInOrder('the server', inTurn(typed), inTurn(found)),
      ...compare('the server', retried(typed), retried(found)),
    ];
  });
}

function auditScreen({ id, phones, seenIds }, phone, chatId, stored) {
  phone.member.chats.timeline.loadNewer(chatId);
  phone.member.chats.timeline.loadOlder(chatId);
  const labels = stored.map(labelOf);
  const shown = phone.runOf(chatId).messages.map(labelOf);
  const { lastMessage } = phone.chats.summaries[chatId];
  const readUpTo = Math.max(...phones.map(({ chats }) => chats.summaries[chatId].myMarks.readUpTo));
  const received = stored.filter(
    ({ senderId, content }) => senderId !== id && wantsAttention(content),
  );
  const [read, unread] = partition(received, ({ createdAt }) => toInstant(createdAt) <= readUpTo);
  return [
    ...read
      .filter((message) => !seenIds.has(message.id))
      .map((message) => ({
        kind: 'read unseen',
        place: chatId,
        item: labelOf(message),
        commitDelayMs: message.commitDelayMs,
      })),
    ...compareInOrder(`the phone of ${id}`, labels, shown).map((finding) => {
      const position = labels.indexOf(finding.item);
      const { senderId, commitDelayMs } = stored[position] ?? {};
      const { gaps } = phone.chats.histories[chatId] ?? {};
      const { missed } = phone.chats.summaries[chatId];
      const state = { gaps, missed, status: phone.status };
      return { ...finding, chatId, senderId, commitDelayMs, position, of: stored.length, ...state };
    }),
    ...unlessEqual(
      'misreported',
      `the row of ${chatId} for ${id}`,
      [labels.at(-1) ?? null, Math.min(unread.length, MAX_COUNTED_UNREAD)],
      [lastMessage && labelOf(lastMessage), phone.unreadIn(chatId)],
    ).map((finding) => ({
      ...finding,
      unread: unread.map((one) => [toInstant(one.createdAt), one.commitDelayMs]),
      summary: omit(phone.chats.summaries[chatId], ['lastMessage', 'group']),
    })),
  ];
}

function auditRefusals({ id, phones, failures }) {
  const refusals = [...failures].filter(([, reason]) => reason !== 'unreachable');
  const errors = phones.flatMap(({ device }) => device.errors.map(String));
  return unlessEqual('misreported', `the errors of ${id}`, [], [...refusals, ...errors]);
}

function auditLeftovers({ id, phone }) {
  const kept = Object.keys(phone.device.storage.rows).filter((key) => key.includes('/vault/'));
  return unlessEqual('misreported', `the outbox of ${id}`, [], [...phone.chats.outbox, ...kept]);
}

/** Each transfer that the person made or received, as their ledger should hold it. */
const entriesOwed = (people, { id, paid }) => [
  ...paid.map(({ note, amountIqd }) => ({ note, amountIqd: -amountIqd })),
  ...people.flatMap((payer) => payer.paid).filter(({ payeeId }) => payeeId === id),
];

async function auditLedger({ db }, people, person) {
  const { docs } = await db.collection(collections.ledger(paths.wallet(person.id))).get();
  const transfers = docs.map((entry) => entry.data()).filter(({ type }) => type !== 'topup');
  const lines = (entries) => entries.map(({ note, amountIqd }) => `${note}: ${amountIqd}`);
  return compare(
    `the ledger of ${person.id}`,
    lines(entriesOwed(people, person)),
    lines(transfers),
  );
}

export async function audit({ project, people, chatIds, busyChatsOf: chatsOf, openingIqd }) {
  const stored = {};
  for (const chatId of chatIds) {
    const messages = project.db.collection(collections.messages(chatId)).orderBy('createdAt');
    const { docs } = await messages.get();
    stored[chatId] = docs.map((one) => ({
      ...one.data(),
      commitDelayMs: one.createTime.toMillis() - one.get('createdAt').toMillis(),
    }));
  }
  const auditPhone = (person) => [
    ...chatsOf(person).flatMap((chatId) =>
      person.phones.flatMap((phone) => auditScreen(person, phone, chatId, stored[chatId])),
    ),
    ...auditLeftovers(person),
    ...unlessEqual(
      'unbalanced',
      `the wallet that ${person.id} sees`,
      openingIqd + sumBy(entriesOwed(people, person), ({ amountIqd }) => amountIqd),
      person.phone.wallet.wallet?.balanceIqd,
    ),
  ];

  // The phones get time and are scrolled back, but are not reconnected, which would mend much.
  // All must be whole at one moment. A later look could meet a gap that has just been opened again.
  for (const person of people)
    for (const { member } of person.phones) chatsOf(person).forEach(member.chats.timeline.open);
  let onPhones;
  await until(() => (onPhones = people.flatMap(auditPhone)).length === 0).catch(() => {});

  const ledgers = await Promise.all(people.map((person) => auditLedger(project, people, person)));
  const { differences } = await reconcile(project);
  return [
    ...chatIds.flatMap((id) => auditStoredMessages(people, id, stored[id])),
    ...onPhones,
    ...people.flatMap(auditRefusals),
    ...ledgers.flat(),
    ...differences.map((difference) => ({ kind: 'unbalanced', ...difference })),
  ];
}
