// The command that checks the books.
import type { Command } from 'commander';
import type { Difference } from '@functions/ledger/differences';
import { reconcile } from '@functions/ledger/reconcile';
import { openAdminContext } from './adminContext';
import { balanceArgument, dinars } from './wording';

function describe({ check, path, foundIqd, expectedIqd }: Difference): string {
  const [found, expected] = [dinars(foundIqd), dinars(expectedIqd)];
  switch (check) {
    case 'balance':
      return `${path} has ${found}, but its entries add up to ${expected}.`;
    case 'running':
      return `${path} shows a balance of ${found}, but the entries add up to ${expected}.`;
    case 'bank':
      return `The bank holds ${found}, but ${expected} was issued: ${dinars(Math.abs(foundIqd - expectedIqd))} ${foundIqd < expectedIqd ? 'short' : 'over'}.`;
    case 'held':
      return `${path} has ${found} held, but its open holds add up to ${expected}.`;
    case 'shares':
      return `${path} holds ${found}, but its unopened shares come to ${expected}.`;
    case 'debt':
      return `${path} owes ${found}, but its lines add up to ${expected}.`;
    case 'paid':
      return `${path} shows ${found} paid from wallets, but the ledger has ${expected}.`;
    case 'issued':
      return `Wallets and floats add up to ${found}, but ${expected} was issued.`;
  }
}

export function addReconcileCommand(program: Command): void {
  program
    .command('reconcile')
    .description('check that the books balance, and exit with 1 if they do not')
    .option('--bank-balance <dinars>', 'what the bank holds for the members', balanceArgument)
    .option('--full', 'check every wallet and float, not only those that have moved')
    .action(async ({ bankBalance, full }: { bankBalance?: number; full?: true }) => {
      const { walletsIqd, floatsIqd, issuedIqd, checkedCount, differences } = await reconcile(
        await openAdminContext(),
        { bankBalanceIqd: bankBalance, isFull: full },
      );
      console.log(
        `Wallets ${dinars(walletsIqd)}, floats ${dinars(floatsIqd)}, issued ${dinars(issuedIqd)}.`,
      );
      console.log(`Wallets and floats checked: ${checkedCount}.`);
      console.log(differences.map(describe).join('\n') || 'The books balance.');
      if (differences.length > 0) process.exitCode = 1;
    });
}
