// A chat's voice message between recording and sending. It outlives the screen and the app.
import { omit } from 'es-toolkit/object';
import type { FileContent } from '@domain/chats/content';
import { voiceContentSchema } from '@domain/media/content';
import { encodeWaveform } from '@domain/media/waveform';
import { DONE, refuse, type Result } from '@domain/result';
import type { MediaStateStore } from '@/stores/mediaStore';
import { takeTurns } from '@/utils/takeTurns';
import type { MemberContext } from '../core/memberContext';
import type { Recording } from './runRecording';
import type { Uploads } from './uploads';

export interface Recordings {
  restore(): Promise<void>;
  keep(chatId: string, recorded: Recording): Promise<Result>;
  /** It stays unless `send` succeeds. */
  handOver(chatId: string, send: (content: FileContent) => Promise<Result>): Promise<Result>;
  discard(chatId: string): Promise<Result>;
}

export function createRecordings(
  { durableStore }: MemberContext,
  store: MediaStateStore,
  uploads: Uploads,
): Recordings {
  const table = durableStore.table('recordings', voiceContentSchema);
  const inTurn = takeTurns();

  const handOver: Recordings['handOver'] = (chatId, send) =>
    inTurn(chatId, async () => {
      const content = store.getState().recordings[chatId];
      const sent = content ? await send(content) : DONE;
      if (!sent.ok) return sent;
      store.setState({ recordings: omit(store.getState().recordings, [chatId]) });
      await table.remove(chatId);
      return DONE;
    });

  return {
    async restore() {
      store.setState({ recordings: Object.fromEntries(await table.readAll()) });
    },
    async keep(chatId, { uri, durationMs, loudness }) {
      const kept = uri ? await uploads.keep('voice', uri) : refuse('file-missing');
      if (!kept.ok) return kept;
      const waveform = encodeWaveform(loudness);
      const content = { kind: 'voice', mediaKey: kept.value, durationMs, waveform } as const;
      store.setState({ recordings: { ...store.getState().recordings, [chatId]: content } });
      return table.put(chatId, content);
    },
    handOver,
    discard: (chatId) =>
      handOver(chatId, ({ mediaKey }) => uploads.release(mediaKey).then(() => DONE)),
  };
}
