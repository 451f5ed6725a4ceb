// Keeping the gift catalog.
import { collections, paths } from '@domain/paths';
import { giftSchema, type Gift, type GiftIconKey } from '@domain/wallet/gift';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

const STANDARD_GIFTS: [GiftIconKey, priceIqd: number, Gift['names']][] = [
  ['tea', 250, { en: 'Tea', ar: 'استكان چاي', ckb: 'پیاڵە چا' }],
  ['dates', 500, { en: 'Dates', ar: 'تمر', ckb: 'خورما' }],
  ['rose', 1000, { en: 'Rose', ar: 'وردة', ckb: 'گوڵ' }],
  ['kleicha', 2000, { en: 'Kleicha', ar: 'كليچة', ckb: 'کولیچە' }],
  ['dallah', 5000, { en: 'Coffee pot', ar: 'دلّة', ckb: 'دەڵەی قاوە' }],
  ['lantern', 10_000, { en: 'Lantern', ar: 'فانوس', ckb: 'فانۆس' }],
  ['palm', 25_000, { en: 'Palm', ar: 'نخلة', ckb: 'دارخورما' }],
  ['oud', 50_000, { en: 'Oud', ar: 'عود', ckb: 'عوود' }],
  ['box', 100_000, { en: 'Big gift', ar: 'هدية كبيرة', ckb: 'دیاریی گەورە' }],
];

export async function listGifts({ db }: AdminContext): Promise<Gift[]> {
  const { docs } = await db.collection(collections.gifts).orderBy('priceIqd').get();
  return docs.map((snapshot) => giftSchema.parse(snapshot.data()));
}

export function setGift(admin: AdminContext, gift: Gift): Promise<void> {
  return commitOptimistically(admin.db, async (writes) => {
    writes.set(admin.db.doc(paths.gift(gift.id)), gift);
    writeAudit(admin, writes, 'set-gift', gift);
  });
}

/** Resolves to whether it was in the catalog. */
export function removeGift(admin: AdminContext, giftId: string): Promise<boolean> {
  return commitOptimistically(admin.db, async (writes) => {
    const [gift] = await readAll(admin.db, paths.gift(giftId));
    if (!gift.exists) return false;
    writes.delete(gift.ref);
    writeAudit(admin, writes, 'remove-gift', { id: giftId });
    return true;
  });
}

/** Adds the standard gifts that are missing, and leaves the others as they are. */
export async function stockGifts(admin: AdminContext): Promise<void> {
  const stocked = new Set((await listGifts(admin)).map(({ id }) => id));
  const missing = STANDARD_GIFTS.filter(([id]) => !stocked.has(id));
  await Promise.all(
    missing.map(([id, priceIqd, names]) => setGift(admin, { id, iconKey: id, priceIqd, names })),
  );
}
