// A voice message in the composer, from the first touch of the microphone to the outbox.
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { ContentOf } from '@domain/chats/content';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { Recording } from '@/services/media/runRecording';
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
  onRecorded(recorded: Recording | null): Promise<void>;
}

export function useVoiceNote(chatId: string): VoiceNote {
  const { store, recordings, audioFocus, voicePlayer } = useMember().media;
  const { files } = useAppServices().device;
  const sendContent = useSendContent(chatId);
  const { ask } = usePermissions();
  const [recording, setRecording] = useState<VoiceNote['recording']>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const press = useRef<Press | null>(null);
  const show = (outcome: Result): void => setRefusal(outcome.ok ? null : outcome);

  function finishWith(outcome: Result): void {
    press.current = null;
    setRecording(null);
    show(outcome);
  }

  async function start(isLocked: boolean): Promise<void> {
    if (press.current) return;
    if (audioFocus.isReserved()) return show(refuse('in-call'));
    const { stopper } = (press.current = { stopper: new AbortController(), startedAt: Date.now() });
    setRefusal(null);
    const allowed = await ask('microphone');
    // The finger lifts to answer the phone's question.
    if (allowed.ok && !stopper.signal.aborted) setRecording({ stopper, isLocked });
    else finishWith(allowed.ok ? refuse('voice-too-short') : allowed);
  }

  function end(ending: Press['ending']): void {
    if (!press.current || press.current.stopper.signal.aborted) return;
    const wasTap = ending === 'send' && Date.now() - press.current.startedAt < MIN_VOICE_MS;
    press.current.ending = wasTap ? 'tap' : ending;
    press.current.stopper.abort();
  }

  async function conclude(recorded: Recording | null, ending: Press['ending']): Promise<Result> {
    if (ending === 'cancel') return DONE;
    if (ending === 'tap' || recorded?.durationMs === 0) return refuse('voice-too-short');
    const kept = recorded ? await recordings.keep(chatId, recorded) : refuse('microphone-busy');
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
    async onRecorded(recorded) {
      finishWith(await conclude(recorded, press.current?.ending));
      if (recorded?.uri) files.removeTemporary(recorded.uri);
    },
  };
}
