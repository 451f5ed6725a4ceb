// How news reaches the app, and how the app shows it, while it is not on screen.
import type { Message } from '@domain/chats/message';
import type { Locale } from '@/i18n/locale';
import type { Routes } from './routes';

/** A screen, with what it is opened with. */
export type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

export type NotificationChannel = 'messages' | 'calls' | 'money' | 'other';

export const TRAY_BUTTONS = ['reply', 'markRead', 'answer', 'decline', 'hangUp'] as const;
export type TrayButton = (typeof TRAY_BUTTONS)[number];

export interface TrayNotification {
  /** It replaces one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body?: string;
  route: Route;
  buttons: TrayButton[];
  /** How many messages it stands for. */
  count: number;
  /** Makes no sound, and shows only if the one that it replaces is still there. */
  isCorrection: boolean;
}

export interface TrayResponse {
  /** Null for a tap on the notification itself. */
  button: TrayButton | null;
  route: Route | null;
  /** What was typed into Reply. */
  text?: string;
}

/** The phone's own notification tray. */
export interface Tray {
  /** Asks unless the phone has settled it. */
  askPermission(locale: Locale): Promise<unknown>;
  isAllowed(): Promise<boolean>;
  /** A locked screen shows the body of a call alone. */
  show(notification: TrayNotification, locale: Locale): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Where the icon does not count the tray's notifications by itself. */
  setBadge?(count: number): Promise<unknown>;
  /**
   * Where a call needs a notification to keep its timers and microphone off screen.
   * Returns a function that removes it.
   */
  showOngoingCall?(usesMicrophone: boolean, locale: Locale): () => void;
  /** Set once, at launch. The app is kept running until the handler resolves, where the phone allows. */
  onResponse(handler: (response: TrayResponse) => Promise<void>): void;
}

/** What brings the signed-in member's news while the app is off screen. */
export interface PushChannel {
  /** `live` keeps the app's listeners running. `periodic` runs them when the phone chooses. */
  delivery: 'live' | 'periodic';
  register(locale: Locale): Promise<void>;
  unregister(): Promise<void>;
  /**
   * Set once, at launch, which may be with no screen. Null only wakes the app to fetch for itself,
   * and the handler resolves when it has.
   */
  onMessage(handler: (message: Message | null) => Promise<void>): void;
  /** Where the phone may stop the channel to save power. */
  openBatterySettings?(): Promise<void>;
}
