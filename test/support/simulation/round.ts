// One round of the simulation: a few people, in a project of their own, meet one fault after another while
// they write to and pay each other. Then all is audited and cleared.
import { range, sumBy } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { moveMoney } from '@functions/ledger/moveMoney';
import { must } from '../../../dev/samples/builders';
import { until } from '../eventually';
import { newGroup } from '../groups';
import { makeAgent, newMemberOf, newProject } from '../money';
import { newChat, ports } from '../fixtures';
import { audit } from './audit';
import { FAULTS } from './faults';
import { startPerson } from './person';
import { PEOPLE, planRound } from './plan';

const OPENING_IQD = 1_000_000;
// Enough that a listener's window overflows.
const MISSED_IN_AN_ABSENCE = 60;

async function setScene() {
  const project = newProject();
  const agent = await newMemberOf(project, { pin: undefined });
  await makeAgent(agent, PEOPLE * OPENING_IQD, {}, project);
  const members = await Promise.all(range(PEOPLE).map(() => newMemberOf(project)));
  for (const { id } of members) {
    const movement = { kind: 'topUp', actorId: agent.id, memberId: id, amountIqd: OPENING_IQD };
    must(await moveMoney(project, { movement, idempotencyKey: id, pin: null }));
  }
  const pairs = members.flatMap((one, at) => members.slice(at + 1).map((other) => [one, other]));
  const directIds = await Promise.all(pairs.map((pair) => newChat(...pair)));
  const groupId = await newGroup(members[0], members.slice(1));

  const people = await Promise.all(members.map((member) => startPerson(project, member)));
  const chats = { [groupId]: people };
  for (const chatId of directIds) chats[chatId] = people.filter(({ id }) => chatId.includes(id));
  return { project, people, chats, groupId, openingIqd: OPENING_IQD };
}

function tasksOf({ people, groupId }, { who, fault, messages, payments }) {
  const idOf = (offset) => people[(who + offset) % PEOPLE].id;
  return {
    messages: messages.map(({ to, pauseMs }, number) => ({
      chatId: to === 'group' ? groupId : directChatId(idOf(0), idOf(to)),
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
    return until(() => busy === 1 || countSent() >= enough);
  }

  async function live(person, who) {
    for (const episode of episodes.filter((one) => one.who === who)) {
      person.takeOn(tasksOf(scene, episode));
      Object.assign(person.phone.proxy.grpc, episode.lags);
      try {
        await FAULTS[episode.fault](person, { ...scene, ...episode, othersGoOn });
        await person.finishTasks();
      } catch (cause) {
        throw new Error(`Stuck, and ${person.phone.status}, after "${episode.fault}"`, { cause });
      }
    }
    busy -= 1;
  }
  await Promise.all(people.map(live));
}

async function clear({ project, people }) {
  for (const { phone, host } of people) {
    phone.kill();
    phone.proxy.close();
    host.close();
  }
  const database = `projects/${project.projectId}/databases/(default)`;
  await fetch(`http://127.0.0.1:${ports.firestore}/emulator/v1/${database}/documents`, {
    method: 'DELETE',
  });
}

export async function runRound(seed, contents) {
  const episodes = planRound(seed, contents);
  const scene = await setScene();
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
