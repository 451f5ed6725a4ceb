// The member's chats, groups, channels and calls, with a message of every kind that is not money.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { range } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { writeHistory, writeReadMark } from '../../../../dev/samples/builders';
import { RENDERED } from '../../../../dev/samples/reels/catalog';
import { sendAs } from '../../../../dev/samples/uploadAs';
import { age } from '../../../../dev/server/passTime';
import { callData } from '../../callData';
import { newGroup, postPoll, WEEK_SECONDS, writeReaction, writeVote } from '../../groups';
import { REMARKS, TITLES, WORDS } from '../cast';
import { does, each, nth, nthPicture, picture, upload } from './people';

const WAVEFORM = '259cfb74368dea64237bfd9536aec85247b96421';

const rendered = (name) => readFile(path.join(RENDERED, name));
const send = (from, to, content) => sendAs(from.project, [from.id, to.id], content);
const minutesAgo = (minutes) => ({ at: Date.now() - minutes * MINUTE_MS });

export const ageChat = ({ db }, chatId, byMs) => age(db.doc(paths.conversation(chatId)), byMs);

export const readChat = ({ id, project }, chatId) => writeReadMark(project, chatId, id, Date.now());

async function say(chatId, { id: senderId, project }, text, more) {
  const id = randomUUID();
  await writeHistory(project, chatId, [{ id, senderId, text, ...more }]);
  return id;
}

const writeTalk = (chatId, speakers, count, agoMs, firstRemark = 0) =>
  writeHistory(
    speakers[0].project,
    chatId,
    range(count).map((index) => ({
      senderId: nth(speakers, index).id,
      text: nth(REMARKS, firstRemark + index),
      at: Date.now() - agoMs - index * MINUTE_MS,
    })),
  );

async function startChat(from, to) {
  await does(from, 'chats.startDirect', { userId: to.id });
  return directChatId(from.id, to.id);
}

async function chatInWords({ member, ali }, scale) {
  const chatId = await startChat(ali, member);
  const voice = await upload(ali, 'voice', rendered('sample-hijaz.m4a'));
  await send(ali, member, { ...voice, kind: 'voice', waveform: WAVEFORM });
  await ageChat(member.project, chatId, 9 * MINUTE_MS);
  await writeTalk(chatId, [member, ali], 30 * scale, DAY_MS);
  const replyToId = await say(chatId, ali, WORDS.question, minutesAgo(8));
  await say(chatId, member, `أكيد! الساعة عشرة. رقم السايق ${WORDS.number}`, {
    ...minutesAgo(3),
    replyToId,
  });
  const messageId = await say(chatId, ali, WORDS.newest, minutesAgo(2));
  await writeReaction(chatId, messageId, member, '❤️', member.project);
  await each([member, ali], (reader) => readChat(reader, chatId));
}

async function chatInPictures({ member, rojan }, scale) {
  const chatId = await startChat(rojan, member);
  const share = async (kind, bytes, text = '') =>
    send(rojan, member, { ...(await upload(rojan, kind, bytes)), kind, text });
  await each(3 * scale, (index) => share('image', nthPicture(index + 3)));
  await share('video', rendered('snow-360p.mp4'));
  await share('image', picture('snow'), WORDS.photo);
  await readChat(member, chatId);
  await ageChat(member.project, chatId, 20 * MINUTE_MS);
}

async function chatInOtherKinds({ member, uncle, newestReel }) {
  const chatId = await startChat(uncle, member);
  const paper = await upload(member, 'document', Buffer.from('Sample'));
  await say(chatId, member, REMARKS[3], { ...minutesAgo(1), isForwarded: true });
  await send(uncle, member, { kind: 'card', subject: newestReel, text: '' });
  await send(uncle, member, { kind: 'deleted' });
  await send(uncle, member, { kind: 'call', media: 'audio', state: 'missed', durationMs: null });
  await does(uncle, 'chats.setTimer', { chatId, timerSeconds: WEEK_SECONDS });
  await send(member, uncle, { ...paper, kind: 'document', name: 'عقد الإيجار 2027.txt' });
  await send(uncle, member, { kind: 'location', lat: 33.3406, lng: 44.3892 });
  await readChat(member, chatId);
  await ageChat(member.project, chatId, HOUR_MS);
}

async function chatWithOthers({ member, stranger, crowd, outcasts }, scale) {
  const blocked = await send(outcasts[0], member, { kind: 'text', text: REMARKS[0] });
  await ageChat(member.project, blocked.conversationId, 9 * DAY_MS);
  await each(crowd.slice(0, 6 * scale), async (other, index) =>
    writeTalk(await startChat(other, member), [other], 2, (index + 1) * 9 * HOUR_MS, index),
  );
  const photo = await upload(stranger, 'image', picture('dusk'));
  const { conversationId } = await send(stranger, member, { ...photo, kind: 'image', text: '' });
  await ageChat(member.project, conversationId, 75 * MINUTE_MS);
  const id = await say(conversationId, stranger, WORDS.fraud, minutesAgo(70));
  await member.project.db.doc(paths.settings(stranger.id)).update({ whoCanMessage: 'nobody' });
  return { fraud: { type: 'message', conversationId, id } };
}

async function gather({ member, ali, rojan, sara, uncle, crowd }, scale) {
  async function found(type, title, [owner, ...others], agoMs) {
    const groupId = await newGroup(owner, others, { type, title });
    await ageChat(member.project, groupId, agoMs + DAY_MS);
    await writeTalk(groupId, type === 'group' ? [uncle, rojan] : [owner], 2, agoMs, 3);
    return groupId;
  }
  const kin = [uncle, member, ali, rojan, sara];
  const [picnicId, familyId, unjoinedId] = await Promise.all([
    found('group', TITLES.picnic, [member, ali, rojan, sara, uncle, ...crowd], HOUR_MS),
    found('group', TITLES.family, kin, 2 * HOUR_MS),
    found('channel', TITLES.unjoined, [rojan, ali, sara], DAY_MS),
    found('channel', TITLES.news, kin, 3 * HOUR_MS),
    each(3 * (scale - 1), (index) =>
      found(index % 3 ? 'group' : 'channel', `صف ${index + 1}`, [crowd[index], ...kin], DAY_MS),
    ),
  ]);
  // On the roster's first page, however large the crowd.
  await member.project.db.doc(paths.member(picnicId, uncle.id)).update({ rankedAt: new Date(0) });
  const unjoined = await member.project.db.doc(paths.conversation(unjoinedId)).get();
  const poll = { question: WORDS.poll, options: ['الجمعة', 'السبت'], allowsSeveral: false };
  const pollId = await postPoll(picnicId, member, poll, member.project);
  await each([ali, rojan, sara], (voter) =>
    writeVote(picnicId, pollId, voter, [voter === sara ? 1 : 0], member.project),
  );
  await member.project.db
    .doc(paths.message(picnicId, pollId))
    .update({ createdAt: new Date(Date.now() - HOUR_MS) });
  return { picnicId, familyId, unjoinedId, inviteCode: unjoined.get('inviteCode') };
}

function logCalls({ member, ali, uncle, crowd }, scale) {
  return each(6 * scale, (index) => {
    const pair = [nth([ali, uncle, ...crowd], index).id, member.id];
    const createdAt = new Date(Date.now() - (1 + 7 * index) * HOUR_MS);
    const call = callData(...(index % 3 === 2 ? pair.reverse() : pair), {
      media: index % 4 === 1 ? 'video' : 'audio',
      createdAt,
      endedAt: new Date(createdAt.getTime() + 135_000),
      ...(index % 3 === 1
        ? { state: 'missed', ending: 'unanswered' }
        : { state: 'ended', ending: 'hung-up', startedAt: createdAt }),
    });
    return member.project.db.doc(paths.call(call.id)).set(call);
  });
}

export async function seedChats(people, scale) {
  const parts = [gather, chatWithOthers, chatInWords, chatInPictures, chatInOtherKinds, logCalls];
  const [groups, others] = await each(parts, (part) => part(people, scale));
  return { ...groups, ...others };
}
