// The kinds of notification that Android lets the member tune one by one, and their shared look.
import { escape } from 'es-toolkit/string';
import notifee, { AndroidImportance, type AndroidChannel } from 'react-native-notify-kit';
import type { Language } from '@domain/language';
import type { Locale } from '@/i18n/locale';

// The icon is the one that expo-notifications' config plugin draws.
export const LOOK = { smallIcon: 'notification_icon', color: '#0D7BC5' };

const { DEFAULT, HIGH, LOW } = AndroidImportance;
const CHANNELS = [
  { id: 'messages', importance: HIGH, sound: 'default' },
  // The app plays the ringtone itself, at the ring volume.
  { id: 'calls', importance: HIGH, vibration: false, badge: false },
  { id: 'money', importance: HIGH, sound: 'money' },
  { id: 'other', importance: DEFAULT, sound: 'default' },
  // Anything lower is left off the lock screen.
  { id: 'lockScreen', importance: DEFAULT, vibration: false, badge: false },
  { id: 'connection', importance: LOW, vibration: false, badge: false },
] as const satisfies Omit<AndroidChannel, 'name'>[];

let namedIn: Language | undefined;

export async function createChannels({ language, t }: Locale): Promise<void> {
  if (language === namedIn) return;
  await notifee.createChannels(
    CHANNELS.map((channel) => ({ ...channel, name: t(`notifications.channels.${channel.id}`) })),
  );
  namedIn = language;
}

/** The library reads every text as HTML. */
export const asHtml = (text: string): string => escape(text).replaceAll('\n', '<br>');
