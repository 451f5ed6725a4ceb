// Plays voice messages, one at a time.
import { DONE, refuse, type Result } from '@domain/result';
import type { Listening, MediaStateStore } from '@/stores/mediaStore';
import type { Sound, SoundStatus } from '@/types/media';
import type { MemberContext } from '../core/memberContext';
import type { Downloads } from './downloads';
import { pathOf, type FileRef } from './filePaths';
import type { AudioFocus } from './audioFocus';

const SPEEDS = [1, 1.5, 2] as const;

type NextAfter = (ended: FileRef) => FileRef | undefined;

export interface VoicePlayer {
  /** From where it was paused, unless a position is given. Then each that `nextAfter` gives. */
  play(file: FileRef, fromMs?: number, nextAfter?: NextAfter): Promise<Result>;
  pause(): void;
  stop(): void;
  nextSpeed(): void;
}

export function createVoicePlayer(
  { userId, device, scope }: Pick<MemberContext, 'userId' | 'device' | 'scope'>,
  store: MediaStateStore,
  { downloads, audioFocus }: { downloads: Downloads; audioFocus: AudioFocus },
): VoicePlayer {
  let current: { path: string; sound?: Sound } | null = null;

  function show(change: Partial<Listening>): void {
    const { listening } = store.getState();
    if (listening) store.setState({ listening: { ...listening, ...change } });
  }

  function pause(): void {
    current?.sound?.pause();
    show({ isPlaying: false });
  }

  function stop(): void {
    current?.sound?.close();
    current = null;
    store.setState({ listening: null });
  }

  async function load(file: FileRef, path: string, nextAfter?: NextAfter): Promise<Result> {
    stop();
    const turn: NonNullable<typeof current> = (current = { path });
    store.setState({ listening: { path, isPlaying: true, positionMs: 0 } });
    const onStatus = ({ hasEnded, ...status }: SoundStatus): void => {
      if (current !== turn) return;
      if (!hasEnded) return show(status);
      stop();
      const next = nextAfter?.(file);
      if (next) scope.run(player.play(next, undefined, nextAfter));
    };

    const uri = await downloads.fetch(file);
    if (uri.ok) turn.sound = await device.mediaTools.openSound(uri.value, onStatus);
    // Another message may have been chosen while this one was on its way.
    if (current !== turn) turn.sound?.close();
    else if (!uri.ok) stop();
    return uri.ok ? DONE : uri;
  }

  scope.onClose(stop);
  store.subscribe(({ files }, before) => {
    const path = current?.sound && current.path;
    if (path && files[path]?.refusal && files !== before.files) stop();
  });

  const player: VoicePlayer = {
    async play(file, fromMs, nextAfter) {
      if (audioFocus.isReserved()) return refuse('in-call');
      const path = pathOf(userId, file);
      audioFocus.acquire(pause);
      show({ isPlaying: true });
      const loaded = current?.path === path ? DONE : await load(file, path, nextAfter);
      const sound = current?.path === path ? current.sound : undefined;
      if (!sound || !store.getState().listening?.isPlaying) return loaded;
      if (fromMs !== undefined) await sound.seekTo(fromMs);
      if (current?.sound !== sound) return DONE;
      sound.setSpeed(store.getState().speed);
      sound.play();
      return DONE;
    },
    pause,
    stop,
    nextSpeed() {
      const speed = SPEEDS.find((faster) => faster > store.getState().speed) ?? SPEEDS[0];
      store.setState({ speed });
      if (store.getState().listening?.isPlaying) current?.sound?.setSpeed(speed);
    },
  };
  return player;
}
