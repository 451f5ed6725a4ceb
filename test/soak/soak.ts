// `npm run soak`: rounds of the simulation, until every message and payment is made.
import { randomInt } from 'node:crypto';
import { InvalidArgumentError, program } from 'commander';
import { chunk, range, sumBy, union } from 'es-toolkit';
import { listenStream } from '../support/grpcRelay';
import { rememberScrypt } from '../support/rememberedScrypt';
import { FINDING_KINDS } from '../support/simulation/audit';
import { LONG_ABSENCE } from '../support/simulation/faults';
import { dealFaults, shareOf } from '../support/simulation/plan';
import { runRound } from '../support/simulation/round';

// At each commit the emulator runs every listener's query again over its whole collection, so a
// round is kept small and then cleared.
const MESSAGES_A_ROUND = 200;
const FAULTS_A_ROUND = 6;
// One waits out its faults while another works.
const ROUNDS_AT_ONCE = 3;
// The emulator checks the rules for each of a member's groups at every commit, so most rounds have few.
const MANY_GROUPS_EVERY = 4;
const ROUNDS_A_SEED = 1000;

function wholeNumber(typed) {
  if (!/^\d{1,6}$/.test(typed)) throw new InvalidArgumentError('It takes up to six digits.');
  return Number(typed);
}

const { seed, messages, payments, round, bare } = program
  .name('npm run soak --')
  .description('Sends messages and payments through faults, and fails if any goes wrong.')
  .option('--seed <number>', 'decides who meets which fault, and when', wholeNumber, randomInt(1e6))
  .option('--messages <count>', 'how many are sent', wholeNumber, 10_000)
  .option('--payments <count>', 'how many are paid', wholeNumber, 2000)
  .option('--round <number>', 'run only this round', wholeNumber)
  .option('--bare', 'make up for none of the faults in the emulator’s listen stream')
  .parse()
  .opts();

async function soak() {
  const count = Math.ceil(messages / MESSAGES_A_ROUND);
  const waiting = range(1, count + 1).filter((number) => number === (round ?? number));
  const hands = chunk(dealFaults(seed, count * FAULTS_A_ROUND), FAULTS_A_ROUND);
  const reports = [];
  console.log(`Seed ${seed}`);

  async function takeRounds() {
    for (let number; (number = waiting.shift());) {
      const report = await runRound(seed * ROUNDS_A_SEED + number, {
        faults: union(hands[number - 1], number % 2 === 1 ? [LONG_ABSENCE] : []),
        hasManyGroups: number % MANY_GROUPS_EVERY === 1,
        messages: shareOf(messages, count, number - 1),
        payments: shareOf(payments, count, number - 1),
      }).catch((cause) => Promise.reject(new Error(`Round ${number} did not end`, { cause })));
      reports.push(report);
      console.log(`Round ${number} of ${count}: ${report.findings.length} findings`);
      for (const finding of report.findings) console.log(JSON.stringify(finding));
    }
  }
  await Promise.all(range(ROUNDS_AT_ONCE).map(takeRounds));

  const findings = reports.flatMap((report) => report.findings);
  const done = ['messages', 'payments', 'faults', 'retries'].map(
    (name) => `${sumBy(reports, (report) => report[name])} ${name}`,
  );
  const found = FINDING_KINDS.map(
    (name) => `${findings.filter(({ kind }) => kind === name).length} ${name}`,
  );
  console.log(`Seed ${seed}: ${done.join(', ')}\n${found.join(', ')}`);
  return reports.length > 0 && findings.length === 0;
}

listenStream.isBare = Boolean(bare);
rememberScrypt();
// The Firebase SDKs keep idle gRPC channels open.
soak().then((isSound) => process.exit(isSound ? 0 : 1));
