// What the app does off screen: it stays registered for messages, and fetches them when woken.
import { delay } from 'es-toolkit/promise';
import { hasProfile } from '@domain/account/account';
import { SECOND_MS } from '@domain/time';
import type { Locale } from '@/i18n/locale';
import type { AttentionStore } from '@/stores/attentionStore';
import type { Device } from '@/types/device';
import { whileState } from '@/utils/whileState';
import type { PreferencesService } from '../account/preferences';
import type { MemberServices } from '../memberServices';
import type { Session } from '../session';

const QUIET_MS = 2 * SECOND_MS;
// iOS may end a background task after 30 s.
const MAX_CATCH_UP_MS = 24 * SECOND_MS;

export interface Background {
  /** Call it once the device has been read. */
  register(): void;
  /** Starts the services if no screen has. */
  openMember(): Promise<MemberServices | null>;
  /** Resolves when what was waiting has been fetched, sent and saved, or time is up. */
  catchUp(member: MemberServices): Promise<void>;
}

interface Parts {
  attention: AttentionStore;
  device: Device;
  preferences: PreferencesService;
  session: Session;
  restore(): Promise<void>;
}

export function createBackground({
  attention,
  device,
  preferences,
  session,
  restore,
}: Parts): Background {
  const { push, reportError } = device;
  let registeredIn: Locale | null | undefined;
  let isRestored = false;
  let isConnected = false;

  function updateRegistration(): void {
    const account = session.store.getState().member?.account.store.getState().account;
    const isWanted = account && hasProfile(account) && preferences.store.getState().staysConnected;
    const locale = isWanted ? preferences.locale() : null;
    if (!isRestored || locale === registeredIn) return;
    registeredIn = locale;
    (locale ? push.register(locale) : push.unregister()).catch(reportError);
  }

  async function openMember(): Promise<MemberServices | null> {
    await restore();
    if (!isConnected) session.connect();
    isConnected = true;
    return session.store.getState().member;
  }

  async function catchUp({ chats, connection }: MemberServices): Promise<void> {
    const isOnline = (): boolean => connection.store.getState().status === 'online';
    const isKeptRunning = (): boolean =>
      attention.getState().isOnScreen || (push.delivery === 'live' && Boolean(registeredIn));
    // A connection that slept with the app only seems to be open.
    if (!isKeptRunning() && isOnline()) connection.reconnect();

    for (let waitedMs = 0; waitedMs < MAX_CATCH_UP_MS; waitedMs += QUIET_MS) {
      if (attention.getState().isOnScreen) return;
      const before = isOnline() && chats.store.getState();
      await delay(QUIET_MS);
      const after = chats.store.getState();
      if (before === after && after.outbox.every(({ stage }) => stage === 'failed')) return;
    }
  }

  preferences.store.subscribe(updateRegistration);
  session.store.subscribe(updateRegistration);
  whileState(
    session.store,
    ({ member }) => member,
    ({ account }) => account.store.subscribe(updateRegistration),
  );
  push.onMessage(async (message) => {
    const member = await openMember();
    if (message) member?.chats.announce(message);
    else if (member) await catchUp(member);
  });

  return {
    register() {
      isRestored = true;
      updateRegistration();
    },
    openMember,
    catchUp,
  };
}
