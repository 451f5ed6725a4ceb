// How notifications reach the app, and how it shows them while it is not on screen.
import type { Message } from '@domain/chats/message';
import type { Routes } from './routes';

/** A screen, with what it is opened with. */
export type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** The phone's own notification tray. */
export interface Tray {
  /** Asks unless the phone has settled it. Android lists `name` in its settings. */
  askPermission(name: string): Promise<unknown>;
  isAllowed(): Promise<boolean>;
  show(notification: { id: string; title: string; body?: string; route: Route }): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Includes the tap that started the app. */
  onTap(listener: (route: Route) => void): () => void;
}

/** A second source of messages, beside the app's own listeners. It serves one signed-in member. */
export interface PushChannel {
  register(): Promise<void>;
  onMessage(handler: (message: Message) => void): () => void;
}
