// A voice message in the composer, from the first touch of the microphone to the outbox.
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { ContentOf } from '@domain/chats/content';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { Take } from '@/services/media/takeRecording';
import { usePermissions } from '../usePermissions';
import { useSendContent } from './useSendContent';

// Anything shorter was a tap.
const MIN_VOICE_MS = 500;

/** One press of the microphone. With no ending, it was interrupted, and the recording is kept. */
interface Press {
  stopper: AbortController;
  startedAt: number;
  ending?: 'cancel' | 'send' | 'tap';
}

export interface VoiceNote {
  /** While the microphone is on. */
  recording: { stopper: AbortController; isLocked: boolean } | null;
  kept: ContentOf<'voice'> | undefined;
  refusal: Refusal | null;
  start(isLocked: boolean): void;
  lock(): void;
  /** Ends the recording and keeps it. */
  stop(): void;
  send(): void;
  discard(): void;
  onTake(take: Take | null): Promise<void>;
}

export function useVoiceNote(chatId: string): VoiceNote {
  const { store, recordings, speaker, voicePlayer } = useMember().media;
  const { files } = useAppServices().device;
  const sendContent = useSendContent(chatId);
  const { ask } = usePermissions();
  const [recording, setRecording] = useState<VoiceNote['recording']>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const press = useRef<Press | null>(null);
  const show = (outcome: Result): void => setRefusal(outcome.ok ? null : outcome);

  function settle(outcome: Result): void {
    press.current = null;
    setRecording(null);
    show(outcome);
  }

  async function start(isLocked: boolean): Promise<void> {
    if (press.current) return;
    if (speaker.isReserved()) return show(refuse('in-call'));
    const { stopper } = (press.current = { stopper: new AbortController(), startedAt: Date.now() });
    setRefusal(null);
    const allowed = await ask('microphone');
    // The finger lifts to answer the phone's question.
    if (allowed.ok && !stopper.signal.aborted) setRecording({ stopper, isLocked });
    else settle(allowed.ok ? refuse('voice-too-short') : allowed);
  }

  function end(ending: Press['ending']): void {
    if (!press.current || press.current.stopper.signal.aborted) return;
    const wasTap = ending === 'send' && Date.now() - press.current.startedAt < MIN_VOICE_MS;
    press.current.ending = wasTap ? 'tap' : ending;
    press.current.stopper.abort();
  }

  async function conclude(take: Take | null, ending: Press['ending']): Promise<Result> {
    if (ending === 'cancel') return DONE;
    if (ending === 'tap' || take?.durationMs === 0) return refuse('voice-too-short');
    const kept = take ? await recordings.keep(chatId, take) : refuse('microphone-busy');
    return kept.ok && ending === 'send' ? recordings.handOver(chatId, sendContent) : kept;
  }

  function endOr(ending: Press['ending'], onKept: () => Promise<Result>): void {
    if (press.current) return end(ending);
    if (!store.getState().recordings[chatId]) return;
    voicePlayer.stop();
    void onKept().then(show);
  }

  return {
    recording,
    kept: useStore(store, (state) => state.recordings[chatId]),
    refusal,
    start: (isLocked) => void start(isLocked),
    lock: () => setRecording((now) => now && { ...now, isLocked: true }),
    stop: () => end(undefined),
    send: () => endOr('send', () => recordings.handOver(chatId, sendContent)),
    discard: () => endOr('cancel', () => recordings.discard(chatId)),
    async onTake(take) {
      settle(await conclude(take, press.current?.ending));
      if (take?.uri) files.removeTemporary(take.uri);
    },
  };
}
