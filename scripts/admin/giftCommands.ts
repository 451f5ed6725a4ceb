// Commands that keep the gift catalog.
import { Option, type Command } from 'commander';
import { idSchema } from '@domain/ids';
import { tidyLine } from '@domain/text';
import { GIFT_ICON_KEYS, giftSchema } from '@domain/wallet/gift';
import { listGifts, removeGift, setGift, stockGifts } from '@functions/admin/gifts';
import { openAdminContext } from './adminContext';
import { checked, dinars, dinarsArgument } from './wording';

async function printCatalog(): Promise<void> {
  const gifts = await listGifts(await openAdminContext());
  if (gifts.length === 0) console.log('The catalog is empty. stock-gifts adds the standard gifts.');
  for (const { id, priceIqd, iconKey, names } of gifts) {
    const columns = [
      id.padEnd(12),
      dinars(priceIqd).padStart(14),
      iconKey.padEnd(8),
      names.en,
      names.ar,
      names.ckb,
    ];
    console.log(columns.join('  '));
  }
}

export function addGiftCommands(program: Command): void {
  program.command('list-gifts').description('show the catalog').action(printCatalog);
  program
    .command('stock-gifts')
    .description('add the standard gifts that the catalog lacks')
    .action(async () => {
      await stockGifts(await openAdminContext());
      await printCatalog();
    });
  program
    .command('set-gift <id>')
    .description('add a gift, or replace one')
    .requiredOption('--price <amount>', 'in dinars', dinarsArgument)
    .addOption(new Option('--icon <key>').choices(GIFT_ICON_KEYS).makeOptionMandatory())
    .requiredOption('--ar <name>', 'its name in Arabic', tidyLine)
    .requiredOption('--ckb <name>', 'its name in Sorani', tidyLine)
    .requiredOption('--en <name>', 'its name in English', tidyLine)
    .action(async (id: string, { price, icon, ...names }: Record<string, unknown>) => {
      const gift = checked(giftSchema, { id, priceIqd: price, iconKey: icon, names });
      await setGift(await openAdminContext(), gift);
      await printCatalog();
    });
  program
    .command('remove-gift <id>')
    .description('stop offering a gift')
    .action(async (id: string) => {
      const wasListed = await removeGift(await openAdminContext(), checked(idSchema, id));
      console.log(wasListed ? `Removed ${id}.` : `The catalog has no ${id}.`);
    });
}
