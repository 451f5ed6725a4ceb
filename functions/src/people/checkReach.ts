// Gathers what "may A reach B" needs from the database.
import type { Firestore } from 'firebase-admin/firestore';
import { accountSchema } from '@domain/account/account';
import { paths } from '@domain/paths';
import { edgeSchema, mayReach, NO_EDGE, privacySchema, type Privacy } from '@domain/people/reach';
import { refuse, type Result } from '@domain/result';
import { decode, readAll } from '../platform/documents';

export async function checkReach(
  db: Firestore,
  senderId: string,
  recipientId: string,
  setting: keyof Privacy,
): Promise<Result> {
  if (senderId === recipientId) return refuse('yourself');
  const [sendersEdge, recipientsEdge, settings, account] = await readAll(
    db,
    paths.edge(senderId, recipientId),
    paths.edge(recipientId, senderId),
    paths.settings(recipientId),
    paths.account(recipientId),
  );
  const privacy = decode(settings, privacySchema);
  if (!privacy) return refuse('person-not-found');

  // Money sent to an account that is being deleted, or is suspended for good, would be stranded.
  const { deletionRequestedAt, suspension } = accountSchema.parse(account.data());
  if (setting === 'whoCanPay' && suspension?.until === null) return refuse('member-unavailable');
  const isLeaving = deletionRequestedAt !== null;
  return mayReach({
    sendersEdge: decode(sendersEdge, edgeSchema) ?? NO_EDGE,
    recipientsEdge: decode(recipientsEdge, edgeSchema) ?? NO_EDGE,
    audience: isLeaving && setting === 'whoCanPay' ? 'nobody' : privacy[setting],
  });
}
