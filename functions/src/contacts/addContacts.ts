// Adds several people to the caller's contacts. Anyone whom the caller has blocked is left out.
import { uniq } from 'es-toolkit';
import { paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { setContact } from './setContact';

export const addContacts: Handler<'people.addContacts'> = {
  rateLimit: perHour(40),
  allowsSuspended: true,
  async run(server, caller, { userIds }) {
    const edgePaths = uniq(userIds).map((otherId) => paths.edge(caller.userId, otherId));
    const edges = await readAll(server.db, ...edgePaths);
    const adding = edges
      .filter((edge) => !edge.get('isBlocked'))
      .map(async ({ id: userId }) => {
        const added = await setContact.run(server, caller, { userId, isContact: true });
        return added.ok ? [userId] : [];
      });
    return succeed({ addedIds: (await Promise.all(adding)).flat() });
  },
};
