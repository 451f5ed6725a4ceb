// Whether someone may be asked for money, and could then pay it.
import type { Firestore } from 'firebase-admin/firestore';
import { DONE, refuse, type Result } from '@domain/result';
import { checkReach } from '../people/checkReach';

export async function checkPayer(db: Firestore, askerId: string, userId: string): Promise<Result> {
  const [asking, paying] = await Promise.all([
    checkReach(db, askerId, userId, 'whoCanPay'),
    checkReach(db, userId, askerId, 'whoCanPay'),
  ]);
  if (!asking.ok) return { ...asking, userId };
  return paying.ok ? DONE : refuse('bill-unpayable', { userId });
}

/** For those who are asked in a chat. The refusal names the first who cannot be. */
export async function checkPayers(
  db: Firestore,
  askerId: string,
  payerIds: string[],
  idsInChat: string[],
): Promise<Result> {
  const outsiderId = payerIds.find((userId) => !idsInChat.includes(userId));
  if (outsiderId) return refuse('bill-outsider', { userId: outsiderId });
  const verdicts = await Promise.all(payerIds.map((id) => checkPayer(db, askerId, id)));
  return verdicts.find(({ ok }) => !ok) ?? DONE;
}
