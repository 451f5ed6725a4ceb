// Whether the operator has retired this build. It is saved, so that a restart sends nothing either.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { BUILD, minimumBuildSchema } from '@domain/builds';
import { paths } from '@domain/paths';
import { DONE, isTransient, type Result } from '@domain/result';
import type { SendRequest } from './core/api';
import type { Database } from './core/database';
import type { Rows } from './storage/rows';

const KEY = 'retiredBuild';
const savedSchema = z.object({ build: z.int(), updateUrl: z.string().nullable() });

export interface UpdatesState {
  isRequired: boolean;
  updateUrl: string | null;
}

export interface Updates {
  store: StoreApi<UpdatesState>;
  restore(): Promise<void>;
  require(updateUrl: string | null): void;
  /** Chats make no requests, so no refusal would tell a member who only chats. */
  watch(database: Database): void;
  /** For when the operator has lowered the minimum again. */
  checkAgain(): Promise<Result>;
}

export function createUpdates(rows: Rows, request: SendRequest): Updates {
  const store = createStore<UpdatesState>(() => ({ isRequired: false, updateUrl: null }));

  function requireUpdate(updateUrl: string | null): void {
    store.setState({ isRequired: true, updateUrl });
    void rows.write(KEY, { build: BUILD, updateUrl });
  }

  return {
    store,
    async restore() {
      const saved = await rows.read(KEY, savedSchema);
      if (saved?.build === BUILD) store.setState({ isRequired: true, updateUrl: saved.updateUrl });
    },
    require: requireUpdate,
    watch: (database) =>
      database.watchDocument(paths.minimumBuild(), minimumBuildSchema, {
        onValue: (minimum) => minimum && minimum.build > BUILD && requireUpdate(minimum.updateUrl),
      }),
    async checkAgain() {
      const answer = await request('chats.tellTime', {});
      if (!answer.ok && (answer.reason === 'update-required' || isTransient(answer.reason)))
        return answer;
      await rows.remove([KEY]);
      store.setState({ isRequired: false });
      return DONE;
    },
  };
}
