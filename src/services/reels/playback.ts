// Runs one pager's players: which reels have one, at what size, and what a stall changes.
import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';
import { isWhole, planPlayers, type Around, type Buffering } from '@domain/reels/players';
import type { Reel } from '@domain/reels/reel';
import { pickRendition, renditionKeyOf, type Rendition } from '@domain/reels/renditions';
import { refuse, type Refusal } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { createPlaybackStore, type PagerState, type PlayerSource } from '@/stores/playbackStore';
import type { Scope } from '../core/scope';
import type { LinkMeter } from './linkMeter';
import type { StreamUrls } from './streamUrls';
import type { Viewing, WatchLog } from './watchLog';

// A player also waits for a moment when it loops, and for longer when it starts.
const STALL_AFTER_MS = SECOND_MS / 2;
const SLOW_START_AFTER_MS = 2 * SECOND_MS;
const RESTING_AFTER_MS = 1.5 * SECOND_MS;
const RESTING_AHEAD_S = 5;

interface Slot extends Buffering, Rendition {
  reel: Reel;
  source: PlayerSource | null;
  refusal: Refusal | null;
  isRetry: boolean;
  /** When its lead over playback last grew. */
  gainedAt: number;
}

export interface PlaybackParts {
  meter: LinkMeter;
  urls: StreamUrls;
  watchLog: WatchLog;
  scope: Pick<Scope, 'after' | 'run'>;
}

export interface Playback {
  store: StoreApi<PagerState>;
  show(reels: Around<Reel>, savesData: boolean): void;
  /** Lets every player go. */
  rest(): void;
  retry(): void;
  onProgress(reelId: string, progress: Pick<Buffering, 'bufferedS' | 'positionS'>): void;
  /** The reel on show should be playing and is not. Returns a function to call once that ends. */
  onWaiting(): () => void;
  onError(reelId: string): void;
}

export function createPlayback({ meter, urls, watchLog, scope }: PlaybackParts): Playback {
  const store = createPlaybackStore();
  const slots = new Map<string, Slot>();
  let shown: (Around<Reel> & { savesData: boolean; viewing: Viewing }) | null = null;
  let sampling: AbortController | null = null;
  let sampledDuringId: string | null = null;

  const currentSlot = (): Slot | undefined => (shown ? slots.get(shown.current.id) : undefined);
  const renditionFor = (reel: Reel): Rendition =>
    pickRendition(reel.renditions, shown?.savesData ? 0 : meter.bitsPerS());

  function publish(): void {
    const sources = [...slots].flatMap(([id, { source }]) =>
      source ? [[id, source] as const] : [],
    );
    const current = currentSlot();
    store.setState({
      sources: Object.fromEntries(sources),
      refusal: current?.refusal ?? null,
      played: current ? Math.min(current.positionS / current.durationS, 1) : 0,
    });
  }

  async function open(reel: Reel, rendition: Rendition, isRetry = false): Promise<void> {
    const { positionS = 0, source = null } = slots.get(reel.id) ?? {};
    const progress = { positionS, bufferedS: 0, durationS: reel.durationS, gainedAt: Date.now() };
    const slot: Slot = { ...rendition, ...progress, reel, source, refusal: null, isRetry };
    slots.set(reel.id, slot);

    const url = await urls.get(renditionKeyOf(reel.videoKey, rendition.size));
    const isSmallest = rendition.size === reel.renditions[0]?.size;
    slot.source = url.ok ? { uri: url.value, startS: positionS, isSmallest } : null;
    slot.refusal = url.ok ? null : url;
    publish();
  }

  /** A player that has read as far ahead as it means to takes nothing from a sample. */
  function isResting(slot: Slot): boolean {
    const isAhead = slot !== currentSlot() || slot.bufferedS - slot.positionS >= RESTING_AHEAD_S;
    return isWhole(slot) || (isAhead && Date.now() - slot.gainedAt >= RESTING_AFTER_MS);
  }

  async function sampleLink({ id, videoKey }: Reel): Promise<void> {
    const { signal } = (sampling = new AbortController());
    sampledDuringId = id;
    // A new URL is in no cache.
    urls.forget(videoKey);
    const url = await urls.get(videoKey);
    if (url.ok) await meter.measure(url.value, signal);
    if (signal.aborted) return;

    sampling = null;
    const next = shown?.next && slots.get(shown.next.id);
    const fitting = next && renditionFor(next.reel);
    const isRight =
      !fitting || fitting.size === next.size || (isWhole(next) && fitting.size < next.size);
    if (!isRight) slots.delete(next.reel.id);
    replan();
  }

  function replan(): void {
    if (!shown) return publish();
    const { current, savesData } = shown;
    const wantsSample = !savesData && meter.isStale() && sampledDuringId !== current.id;
    if (wantsSample && slots.has(current.id) && [...slots.values()].every(isResting))
      scope.run(sampleLink(current));

    const link = { throughputBitsPerS: meter.bitsPerS(), isBusy: store.getState().isStalled };
    const wanted = planPlayers(shown, slots, link);
    for (const id of slots.keys()) if (!wanted.some((reel) => reel.id === id)) slots.delete(id);
    for (const reel of wanted)
      if (!slots.has(reel.id) && !sampling) scope.run(open(reel, renditionFor(reel)));
    publish();
  }

  function stopSampling(): void {
    sampling?.abort();
    sampling = null;
  }

  function shrink({ reel, size }: Slot): void {
    const fitting = renditionFor(reel);
    if (fitting.size < size) scope.run(open(reel, fitting));
  }

  function stepDown(): void {
    const slot = currentSlot();
    if (!slot) return;
    store.setState({ isStalled: true });
    stopSampling();
    meter.noteShortOf(slot.bitsPerS);
    shrink(slot);
    replan();
  }

  return {
    store,

    show(reels, savesData) {
      const staying = shown?.current.id === reels.current.id ? shown : null;
      if (!staying) {
        shown?.viewing.leave();
        stopSampling();
        for (const slot of slots.values()) slot.positionS = 0;
      }
      shown = { ...reels, savesData, viewing: staying?.viewing ?? watchLog.begin(reels.current) };
      if (savesData) {
        for (const slot of slots.values()) if (!isWhole(slot)) shrink(slot);
      }
      replan();
    },

    rest() {
      watchLog.send();
      shown = null;
      stopSampling();
      slots.clear();
      publish();
    },

    retry() {
      for (const [id, { refusal }] of slots) if (refusal) slots.delete(id);
      replan();
    },

    onProgress(reelId, { positionS, bufferedS }) {
      const slot = slots.get(reelId);
      if (!slot) return;
      if (bufferedS - positionS > slot.bufferedS - slot.positionS) slot.gainedAt = Date.now();
      Object.assign(slot, { positionS, bufferedS });
      if (slot === currentSlot()) shown?.viewing.reach(positionS);
      replan();
    },

    onWaiting() {
      const slot = currentSlot();
      if (!slot || isWhole(slot)) return noop;
      const hasStarted = slot.positionS > (slot.source?.startS ?? 0);
      const cancel = scope.after(hasStarted ? STALL_AFTER_MS : SLOW_START_AFTER_MS, stepDown);
      return () => {
        cancel();
        store.setState({ isStalled: false });
      };
    },

    onError(reelId) {
      const slot = slots.get(reelId);
      if (!slot) return;
      // Most often its URL has run out, so a new one is tried before the member hears of it.
      urls.forget(renditionKeyOf(slot.reel.videoKey, slot.size));
      slot.source = null;
      if (slot.isRetry) slot.refusal = refuse('reel-unplayable');
      else scope.run(open(slot.reel, pickRendition(slot.reel.renditions, 0), true));
      publish();
    },
  };
}
