// The command that checks the books.
import type { Command } from 'commander';
import { reconcile, type Difference } from '@functions/ledger/reconcile';
import { openAdminContext } from './adminContext';
import { dinars } from './wording';

function describe({ check, path, foundIqd, expectedIqd }: Difference): string {
  const [found, expected] = [dinars(foundIqd), dinars(expectedIqd)];
  switch (check) {
    case 'balance':
      return `${path} has ${found}, but its entries add up to ${expected}.`;
    case 'held':
      return `${path} has ${found} held, but its open holds add up to ${expected}.`;
    case 'shares':
      return `${path} holds ${found}, but its unopened shares come to ${expected}.`;
    case 'issued':
      return `Wallets and floats add up to ${found}, but ${expected} was issued.`;
  }
}

export function addReconcileCommand(program: Command): void {
  program
    .command('reconcile')
    .description('check that the books balance, and exit with 1 if they do not')
    .action(async () => {
      const { walletsIqd, floatsIqd, issuedIqd, differences } = await reconcile(
        await openAdminContext(),
      );
      console.log(
        `Wallets ${dinars(walletsIqd)}, floats ${dinars(floatsIqd)}, issued ${dinars(issuedIqd)}.`,
      );
      console.log(differences.map(describe).join('\n') || 'The books balance.');
      if (differences.length > 0) process.exitCode = 1;
    });
}
