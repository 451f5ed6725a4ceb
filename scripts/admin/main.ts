// `npm run admin`: what the operator does to a deployed project, or to the development one.
import { program } from 'commander';
import { addTargetOptions } from './adminContext';
import { addApprovalCommands } from './approvalCommands';
import { addCashCommands } from './cashCommands';
import { addGiftCommands } from './giftCommands';
import { addReconcileCommand } from './reconcileCommand';
import { addReleaseCommands } from './releaseCommands';
import { addRemedyCommands } from './remedyCommands';
import { addReportCommand } from './reportCommand';
import { addRoleCommands } from './roleCommands';
import { addSettingsCommand } from './settingsCommand';
import { addSoundCommands } from './soundCommands';
import { addStatementCommand } from './statementCommand';

program
  .name('npm run admin --')
  .description('Operator commands. Each change is audited, and safe to repeat.')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText(
    'afterAll',
    '\nA <member> is a username, a mobile number, a member code or a user id.',
  );

for (const add of [
  addTargetOptions,
  addSettingsCommand,
  addReleaseCommands,
  addRoleCommands,
  addCashCommands,
  addApprovalCommands,
  addRemedyCommands,
  addGiftCommands,
  addSoundCommands,
  addStatementCommand,
  addReportCommand,
  addReconcileCommand,
]) {
  add(program);
}

program.parseAsync().catch((error: unknown) => {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
});
