// A status, as it is reported and removed.
import { paths } from '@domain/paths';
import { succeed } from '@domain/result';
import type { Reportable } from '../reportable';
import { removeStatus } from '../../statuses/removeStatus';
import { viewStatus } from '../../statuses/viewStatus';

export const reportableStatus: Reportable<'status'> = {
  async examine(server, { userId }, { id }) {
    const status = await viewStatus(server, userId, await server.db.doc(paths.status(id)).get());
    if (!status.ok) return status;
    const { authorId, scene } = status.value;
    const mediaKeys = scene.media ? [scene.media.mediaKey] : [];
    return succeed({ authorId, exhibit: { text: scene.lettering.text, mediaKeys, detail: scene } });
  },
  remove: async (server, { id }) =>
    removeStatus(server, await server.db.doc(paths.status(id)).get()),
};
