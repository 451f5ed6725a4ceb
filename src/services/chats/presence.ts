// Online and last seen: the member's own, told to their contacts, and other people's.
import { serverTimestamp, setDoc } from 'firebase/firestore';
import { HEARTBEAT_MS, presenceSchema, type Presence } from '@domain/chats/presence';
import { paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import type { ChatsStore } from '@/stores/chatsStore';
import { confirmWrite } from '../core/confirmWrite';
import { refusalOf } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';

export interface PresenceService {
  connect(): void;
  setShared(isShared: boolean): Promise<Result>;
  /** Null when they do not share it with this member, or while it cannot be known. */
  watch(userId: string, onChange: (presence: Presence | null) => void): () => void;
}

export function createPresence(context: MemberContext, store: ChatsStore): PresenceService {
  const { userId, attention, connection, database, scope } = context;
  let isWaiting = false;

  // The rules refuse this once any device has turned sharing off, which is how the others learn.
  async function tell(): Promise<void> {
    if (isWaiting) return;
    isWaiting = true;
    await connection.whenOnline();
    isWaiting = false;
    const told = await setDoc(
      database.doc(paths.presence(userId)),
      { isOnline: attention.getState().isInForeground, seenAt: serverTimestamp() },
      { merge: true },
    ).then(() => DONE, refusalOf);
    if (told.ok || told.reason === 'not-allowed') store.setState({ sharesPresence: told.ok });
  }

  async function beat(): Promise<void> {
    for (;;) {
      if (attention.getState().isInForeground) await tell();
      await scope.sleep(HEARTBEAT_MS);
    }
  }

  return {
    connect() {
      scope.run(beat());
      scope.onClose(
        attention.subscribe(({ isInForeground }, previous) => {
          if (isInForeground !== previous.isInForeground) scope.run(tell());
        }),
      );
    },
    async setShared(isShared) {
      const presence = {
        isShared,
        isOnline: isShared,
        seenAt: isShared ? serverTimestamp() : null,
      };
      const saved = await confirmWrite(context, (batch) =>
        batch.set(database.doc(paths.presence(userId)), presence),
      );
      if (saved.ok) store.setState({ sharesPresence: isShared });
      return saved;
    },
    watch: (otherId, onChange) =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.presence(otherId), presenceSchema, {
          mayBeDenied: true,
          onValue: onChange,
          onStale: () => onChange(null),
        }),
      ),
  };
}
