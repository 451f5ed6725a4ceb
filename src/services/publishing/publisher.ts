// Takes a reel, a status or a post from its composer to the server. It waits in the durable store, so it
// outlasts a refusal, a lost connection and the app.
import { difference, keyBy, sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { cardSubjectSchema, type CardSubject } from '@domain/chats/card';
import { isLocalKey, kindOfKey } from '@domain/media/file';
import { reelIdOf } from '@domain/reels/reel';
import { refuse, succeed, type Refusal, type Result } from '@domain/result';
import {
  createPublicationsStore,
  savedPublicationSchema,
  type Publication,
  type PublicationsStore,
  type SavedPublication,
  type Work,
} from '@/stores/publicationsStore';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';
import { takeTurns } from '@/utils/takeTurns';
import { whenState } from '@/utils/whenState';
import type { AreaService, MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';
import type { Downloads } from '../media/downloads';
import type { Uploads } from '../media/uploads';
import { failureNotification, readyReelNotification } from './notifications';
import { filesOf, isEmptyWork, publishedAs, retractWork, submitWork } from './works';

const CANCELLED = refuse('upload-cancelled');

export interface Publisher extends AreaService {
  store: PublicationsStore;
  /** An empty one is forgotten. */
  saveDraft(work: Work): void;
  /** Resolves once it is safe on the device. It also retries one that has stopped. */
  publish(work: Work): Promise<Result>;
  discard(id: string): void;
  /** Takes over the reels that another device, or an earlier sign-in, left unfinished. */
  adoptUnfinishedReels(): void;
  keysInUse(): string[];
}

export function createPublisher(
  context: MemberContext,
  { downloads, uploads }: { downloads: Downloads; uploads: Uploads },
): Publisher {
  const { request, device, notifier, scope, durableStore } = context;
  const store = createPublicationsStore();
  const table = durableStore.table('publications', savedPublicationSchema);
  const retractions = context.mutations.define({
    name: 'recalls',
    schema: cardSubjectSchema,
    keyOf: ({ id }) => id,
    send: (subject) => retractWork(request, subject),
  });
  const takeTurn = takeTurns();
  const runningIds = new Set<string>();
  const retractedIds = new Set<string>();
  const all = (): Publication[] => Object.values(store.getState().publications);
  const find = (id: string): Publication | undefined => store.getState().publications[id];

  function show(saved: SavedPublication, refusal: Refusal | null = null): void {
    store.setState(({ publications }) => ({
      publications: { ...publications, [saved.work.id]: { ...saved, refusal } },
    }));
  }

  async function forget(work: Work, ending: 'cancel' | 'release'): Promise<void> {
    store.setState(({ publications }) => ({ publications: omit(publications, [work.id]) }));
    await table.remove(work.id);
    await Promise.all(filesOf(work).map((key) => uploads[ending](key)));
  }

  function retract(subject: CardSubject): void {
    retractedIds.add(subject.id);
    retractions.add(subject);
  }

  function retractIfSubmitted(id: string): void {
    const found = find(id);
    const subject = found && !found.isDraft && publishedAs(found);
    if (subject) retract(subject);
  }

  async function deliver(start: SavedPublication): Promise<Result<SavedPublication>> {
    const { work } = start;
    const whileWanted = <Value>(send: () => Promise<Result<Value>>): Promise<Result<Value>> =>
      withRetry(context, async () => (find(work.id) ? send() : CANCELLED));
    await whenState(retractions.pending, (pending) => !pending[work.id]);
    let saved = start;

    for (const key of filesOf(work).filter((one) => !(one in start.uploadedKeys))) {
      const file = await whileWanted(() => uploads.send(key));
      if (!file.ok) return file;
      if (!find(work.id)) return CANCELLED;
      saved = { ...saved, uploadedKeys: { ...saved.uploadedKeys, [key]: file.value.mediaKey } };
      show(saved);
      await table.put(work.id, saved);
    }
    const submitted = await whileWanted(() => submitWork(context, saved));
    return submitted.ok ? succeed(saved) : submitted;
  }

  async function finish({ work, uploadedKeys }: SavedPublication, id: string): Promise<void> {
    const messageRef = work.kind === 'status' ? messageRefOfStatus(id) : undefined;
    for (const [localKey, key] of Object.entries(uploadedKeys)) {
      // A video is fetched again, since the server may have had to convert it.
      if (kindOfKey(key) === 'image') await downloads.adopt(localKey, { key, messageRef });
    }

    if (work.kind === 'reel') notifier.notify(readyReelNotification(id));
    await forget(work, 'release');
  }

  async function run({ work, turn, uploadedKeys }: SavedPublication): Promise<void> {
    if (runningIds.has(work.id)) return;
    const saved = { work, isDraft: false, turn, uploadedKeys };
    runningIds.add(work.id);
    show(saved);
    // Statuses tell a story, so a text must not overtake the photo that was shared before it.
    const delivery = takeTurn(work.kind === 'status' ? work.kind : work.id, () => deliver(saved));
    scope.run(delivery);
    const delivered = await delivery.catch(() => refuse('unexpected'));
    runningIds.delete(work.id);

    const latest = find(work.id);
    const subject = delivered.ok && publishedAs(delivered.value);
    if (scope.isClosed()) return;
    // It was given up while its request was on the way, and the first retraction may have come too soon.
    if (subject) return latest ? finish(latest, subject.id) : retract(subject);
    if (!latest || delivered.ok) return;
    show(latest, delivered);
    notifier.notify(failureNotification(device.newId(), work, delivered));
  }

  return {
    store,
    async restore() {
      for (const saved of (await table.readAll()).values()) show(saved);
    },
    connect() {
      for (const saved of sortBy(all(), ['turn'])) if (!saved.isDraft) scope.run(run(saved));
    },
    saveDraft(work) {
      // An earlier try may have landed unanswered, and the server never rewrites a post.
      if (work.kind === 'post') retractIfSubmitted(work.id);
      const before = find(work.id)?.work;
      if (isEmptyWork(work)) return before && scope.run(forget(before, 'cancel'));

      const saved = { work, isDraft: true, uploadedKeys: {} };
      const droppedKeys = before ? difference(filesOf(before), filesOf(work)) : [];
      show(saved);
      scope.run(
        Promise.all([table.put(work.id, saved), ...droppedKeys.map((key) => uploads.cancel(key))]),
      );
    },
    async publish(work) {
      const { uploadedKeys = {}, refusal } = find(work.id) ?? {};
      const wasSwept = refusal?.reason === 'upload-expired' && filesOf(work).every(isLocalKey);
      const turn = 1 + Math.max(0, ...all().map((one) => one.turn ?? 0));
      const saved = { work, isDraft: false, turn, uploadedKeys: wasSwept ? {} : uploadedKeys };
      const kept = await table.put(work.id, saved);
      if (kept.ok) scope.run(run(saved));
      return kept;
    },
    discard(id) {
      const found = find(id);
      if (!found) return;
      retractIfSubmitted(id);
      scope.run(forget(found.work, 'cancel'));
    },
    adoptUnfinishedReels: () =>
      scope.run(
        withRetry(context, () => request('reels.listUnfinished', {})).then((unfinished) => {
          const knownIds = [...retractedIds, ...all().map((one) => publishedAs(one)?.id)];
          for (const {
            order: { videoKey, ...form },
            hasFailed,
          } of unfinished.ok ? unfinished.value : []) {
            const work = { kind: 'reel', id: reelIdOf(videoKey), videoKey, form } as const;
            const saved = {
              work,
              isDraft: false,
              uploadedKeys: keyBy(filesOf(work), (key) => key),
            };
            if (knownIds.includes(work.id)) continue;
            if (hasFailed) show(saved, refuse('reel-not-processed'));
            else scope.run(run(saved));
          }
        }),
      ),
    keysInUse: () => all().flatMap(({ work }) => filesOf(work)),
  };
}
