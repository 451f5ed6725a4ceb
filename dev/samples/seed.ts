// Adds each set of samples that the database does not have yet.
import type { Server } from '@functions/platform/server';
import { seedAgents } from './agents';
import { enrol } from './builders';
import { seedCalls } from './calls';
import { seedChats } from './chats';
import { seedEveryday } from './everyday';
import { seedGroups } from './groups';
import { seedMedia } from './media';
import { seedAppeal, seedModeration } from './moderation';
import { seedChatMoney, seedMoney } from './money';
import { seedNeighbourhood } from './neighbourhood';
import { SAMPLE_PEOPLE, type SampleIds } from './people';
import { seedDiscussion, seedPosts } from './posts';
import { seedReels } from './reels/seedReels';
import { seedStatuses } from './statuses';

const SAMPLE_SETS: Record<string, (server: Server, ids: SampleIds) => Promise<void>> = {
  agents: seedAgents,
  chats: seedChats,
  groups: seedGroups,
  media: seedMedia,
  money: seedMoney,
  neighbourhood: seedNeighbourhood,
  chatMoney: seedChatMoney,
  calls: seedCalls,
  posts: seedPosts,
  statuses: seedStatuses,
  reels: seedReels,
  moderation: seedModeration,
  everyday: seedEveryday,
  discussion: seedDiscussion,
  appeal: seedAppeal,
};

/** Resolves to an id that lasts as long as this database does. */
export async function seedSamples(server: Server, newDataId: string): Promise<string> {
  const enrolled = Object.entries(SAMPLE_PEOPLE).map(async ([name, person]) => [
    name,
    await enrol(server, person),
  ]);
  const ids = Object.fromEntries(await Promise.all(enrolled)) as SampleIds;

  const record = await server.db.doc('dev/samples').get();
  const dataId = String(record.get('dataId') ?? newDataId);
  for (const [name, seed] of Object.entries(SAMPLE_SETS)) {
    if (record.get(name)) continue;
    await seed(server, ids);
    await record.ref.set({ dataId, [name]: true }, { merge: true });
  }
  return dataId;
}
