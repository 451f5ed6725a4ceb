// One round of the simulation: a few people, in a project of their own, meet one fault after another while
// they write to and pay each other. Then all is audited and cleared.
import { range, sumBy } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { moveMoney } from '@functions/ledger/moveMoney';
import { CHATS_PER_QUERY } from '@/services/chats/messageQueries';
import { must } from '../../../dev/samples/builders';
import { until } from '../eventually';
import { newGroups } from '../groups';
import { emptyProject, makeAgent, newMemberOf, newProject } from '../money';
import { newChat } from '../fixtures';
import { audit } from './audit';
import { FAULTS } from './faults';
import { createNeighbour } from './neighbour';
import { startPerson } from './person';
import { PEOPLE, planRound } from './plan';

const OPENING_IQD = 1_000_000;
// Enough that a listener's window overflows.
const MISSED_IN_AN_ABSENCE = 60;

async function setScene({ hasManyGroups }) {
  const project = newProject();
  const agent = await newMemberOf(project, { pin: undefined });
  await makeAgent(agent, PEOPLE * OPENING_IQD, {}, project);
  const members = await Promise.all(range(PEOPLE).map(() => newMemberOf(project)));
  for (const { id } of members) {
    const movement = { kind: 'topUp', actorId: agent.id, memberId: id, amountIqd: OPENING_IQD };
    must(await moveMoney(project, { movement, idempotencyKey: id, pin: null }));
  }
  const everyone = [...members, await newMemberOf(project, { pin: undefined })];
  const pairs = everyone.flatMap((one, at) => everyone.slice(at + 1).map((other) => [one, other]));
  const directIds = await Promise.all(pairs.map((pair) => newChat(...pair)));
  const busyGroupIds = await newGroups(project, everyone, 1);
  if (hasManyGroups) await newGroups(project, [members[1]], CHATS_PER_QUERY);

  const people = await Promise.all(
    members.map((member, who) => startPerson(project, member, { hasTablet: who === 0 })),
  );
  // Joined later, so that it falls to a second listener where the first is full.
  busyGroupIds.push(...(await newGroups(project, everyone, 1)));
  await until(() => people.every(({ phone }) => phone.chats.summaries[busyGroupIds[1]]));
  return {
    project,
    people,
    neighbour: createNeighbour(project, everyone.at(-1)),
    chatIds: [...directIds, ...busyGroupIds],
    busyGroupIds,
    busyChatsOf: ({ id }) => [
      ...directIds.filter((chatId) => chatId.includes(id)),
      ...busyGroupIds,
    ],
    openingIqd: OPENING_IQD,
  };
}

function tasksOf({ people, busyGroupIds }, { who, fault, messages, payments }) {
  const idOf = (offset) => people[(who + offset) % PEOPLE].id;
  return {
    messages: messages.map(({ to, group, pauseMs }, number) => ({
      chatId: to === 'group' ? busyGroupIds[group] : directChatId(idOf(0), idOf(to)),
      text: `${fault}, message ${number}`,
      pauseMs,
    })),
    payments: payments.map(({ to, amountIqd }, number) => ({
      payeeId: idOf(to),
      amountIqd,
      note: `${fault}, payment ${number}`,
    })),
  };
}

async function play(scene, episodes) {
  const { people } = scene;
  const countSent = () => sumBy(people, ({ sent }) => sent.length);
  let busy = PEOPLE;

  function othersGoOn() {
    const enough = countSent() + MISSED_IN_AN_ABSENCE;
    // The others may be away themselves.
    return until(() => busy === 1 || countSent() >= enough, 30_000).catch(() => {});
  }

  async function live(person, who) {
    for (const episode of episodes.filter((one) => one.who === who)) {
      person.takeOn(tasksOf(scene, episode));
      Object.assign(person.phone.proxy.grpc, episode.lags);
      try {
        await FAULTS[episode.fault](person, { ...scene, ...episode, othersGoOn });
        await person.finishTasks();
        const { chat, rowCount } = episode.glance;
        await person.glanceAt(scene.busyChatsOf(person)[chat], rowCount);
      } catch (cause) {
        throw new Error(`Stuck, and ${person.phone.status}, after "${episode.fault}"`, { cause });
      }
    }
    busy -= 1;
  }
  await Promise.all(people.map(live));
}

async function clear({ project, people }) {
  for (const phone of people.flatMap(({ phones }) => phones)) {
    phone.kill();
    phone.proxy.close();
  }
  for (const { host } of people) host.close();
  await emptyProject(project);
}

export async function runRound(seed, contents) {
  const episodes = planRound(seed, contents);
  const scene = await setScene(contents);
  await play(scene, episodes);
  const findings = await audit(scene);
  await clear(scene);
  const total = (countOf) => sumBy(scene.people, countOf);
  return {
    messages: total(({ sent }) => sent.length),
    payments: total(({ paid }) => paid.length),
    retries: total(({ failures }) => failures.size),
    faults: episodes.length,
    findings,
  };
}
