// Takes a reel from the composer to ready. Its draft outlives a failure, the screen and the app.
import { omit } from 'es-toolkit/object';
import { reelIdOf, type ReelForm } from '@domain/reels/reel';
import { DONE, refuse, succeed, type Refusal, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { reelDraftSchema, type ReelDraft, type ReelsStore } from '@/stores/reelsStore';
import { placeOfPiece } from '@/utils/placeOfPiece';
import { insist } from '../core/insist';
import type { AreaService, MemberContext } from '../core/memberContext';
import { isLocalKey } from '../media/filePaths';
import type { Uploads } from '../media/uploads';

const POLL_MS = 4 * SECOND_MS;
const CANCELLED = refuse('upload-cancelled');

export interface Publisher extends AreaService {
  /** Resolves once the draft is safe on the device. */
  publish(localKey: string, form: ReelForm): Promise<Result>;
  retry(key: string, change?: Partial<ReelForm>): void;
  discard(key: string): Promise<void>;
  /** Takes over what another device, or an earlier sign-in, left unfinished. */
  adoptUnfinished(): Promise<void>;
}

export function createPublisher(
  context: MemberContext,
  store: ReelsStore,
  uploads: Uploads,
): Publisher {
  const { call, notifier, scope, vault } = context;
  const shelf = vault.shelf('reels', reelDraftSchema);
  const isWanted = (key: string): boolean => key in store.getState().publications;

  function show(draft: ReelDraft, refusal: Refusal | null = null): void {
    store.setState(({ publications }) => ({
      publications: { ...publications, [draft.key]: { ...draft, refusal } },
    }));
  }

  function forget(key: string): Promise<void> {
    store.setState(({ publications }) => ({ publications: omit(publications, [key]) }));
    return shelf.remove(key);
  }

  function whileWanted<Value>(
    key: string,
    request: () => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    return insist(context, async () => (isWanted(key) ? request() : CANCELLED));
  }

  async function upload(draft: ReelDraft): Promise<Result<string>> {
    const { key } = draft;
    if (draft.videoKey) return succeed(draft.videoKey);
    const file = await whileWanted(key, () => uploads.send(key));
    if (!file.ok) return file;
    if (!isWanted(key)) return CANCELLED;

    const uploaded = { ...draft, videoKey: file.value.mediaKey };
    show(uploaded);
    await shelf.put(key, uploaded);
    return succeed(uploaded.videoKey);
  }

  /** Resolves to the reel's id. */
  async function deliver(draft: ReelDraft): Promise<Result<string>> {
    const { key, form } = draft;
    const videoKey = await upload(draft);
    if (!videoKey.ok) return videoKey;

    for (; ; await scope.sleep(POLL_MS)) {
      const state = await whileWanted(key, () =>
        call('publishReel', { ...form, videoKey: videoKey.value }),
      );
      if (state.ok && state.value === 'ready') return succeed(reelIdOf(videoKey.value));
      if (!state.ok) return state;
    }
  }

  async function run(draft: ReelDraft): Promise<void> {
    const { key } = draft;
    show(draft);
    const reelId = await deliver(draft);
    const latest = store.getState().publications[key];
    if (!latest) return;
    if (!reelId.ok) return show(latest, reelId);

    store.setState(({ publishedCount }) => ({ publishedCount: publishedCount + 1 }));
    notifier.raise({
      id: reelId.value,
      icon: 'play-circle',
      place: placeOfPiece({ kind: 'reel', id: reelId.value }),
      word: ({ t }) => ({ title: t('reels.ready'), body: t('reels.readyHelp') }),
    });
    await forget(key);
    await uploads.release(key);
  }

  const retry: Publisher['retry'] = (key, change) => {
    const stopped = store.getState().publications[key];
    if (!stopped) return;
    const wasSwept = stopped.refusal?.reason === 'upload-expired' && isLocalKey(key);
    scope.run(
      run({
        key,
        form: { ...stopped.form, ...change },
        videoKey: wasSwept ? null : stopped.videoKey,
      }),
    );
  };

  return {
    retry,

    async restore() {
      const drafts = await shelf.readAll();
      uploads.spare([...drafts.keys()]);
      for (const draft of drafts.values()) show(draft);
    },

    connect() {
      for (const key of Object.keys(store.getState().publications)) retry(key);
    },

    async publish(key, form) {
      const draft = { key, form, videoKey: null };
      const saved = await shelf.put(key, draft);
      if (!saved.ok) return saved;
      scope.run(run(draft));
      return DONE;
    },

    async discard(key) {
      const videoKey = store.getState().publications[key]?.videoKey;
      await forget(key);
      await uploads.cancel(key);
      if (videoKey)
        scope.run(insist(context, () => call('reels.delete', { reelId: reelIdOf(videoKey) })));
    },

    async adoptUnfinished() {
      const unfinished = await insist(context, () => call('reels.listUnfinished', {}));
      const knownKeys = Object.values(store.getState().publications).map(
        ({ videoKey }) => videoKey,
      );
      for (const { order, hasFailed } of unfinished.ok ? unfinished.value : []) {
        const { videoKey, ...form } = order;
        if (knownKeys.includes(videoKey)) continue;
        show({ key: videoKey, form, videoKey }, refuse('reel-not-processed'));
        if (!hasFailed) retry(videoKey);
      }
    },
  };
}
