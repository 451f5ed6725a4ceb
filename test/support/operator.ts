// Books of a test's own, and the operator's command line.
import { execFile } from 'node:child_process';
import { must } from '../../dev/samples/builders';
import { makeAgent, newMemberOf, newProject, signed } from './money';

export async function smallEconomy() {
  const project = newProject();
  const [agent, member] = await Promise.all([newMemberOf(project), newMemberOf(project)]);
  await makeAgent(agent, 100_000, {}, project);
  const topUp = (amountIqd, { id: memberId } = member) =>
    agent.act('agents.topUp', signed({ memberId, amountIqd }));
  const { refId } = must(await topUp(30_000));
  const read = async (path) => (await project.db.doc(path).get()).data();
  const audit = async () =>
    (await project.db.collection('audit').orderBy('createdAt').get()).docs.map((doc) => doc.data());
  return { project, agent, member, refId, topUp, read, audit };
}

/** The command inherits the tests' environment, which points every project at the emulator. */
export const runAdmin = (...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/admin/main.ts', ...args],
      { env: process.env },
      (error, stdout, stderr) =>
        resolve(`${error?.code ?? 0}: ${stdout}${stderr}`.replaceAll('\u00a0', ' ')),
    );
  });
