// What an entry hands to the app: the things that differ between a phone and a browser.
import type { ComponentType, PropsWithChildren } from 'react';
import type { AppStateStatic } from 'react-native';
import type { Point } from '@domain/point';
import type { Result } from '@domain/result';
import type { Direction } from '@domain/text';
import type { CallTools } from './calls';
import type { MapProps } from './map';
import type { Files, IncomingShare, MediaStore, MediaTools } from './media';
import type { PushChannel, Tray } from './notifications';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Reports a lost network, and each moment at which open connections may have gone stale. */
  onChange(listener: (isConnected: boolean) => void): () => void;
  /** Reports as soon as it is known, and at each change. */
  watchMobileData(listener: (isOnMobileData: boolean) => void): () => void;
}

export interface AddressBookEntry {
  name: string;
  numbers: string[];
}

export type PermissionName = 'camera' | 'location' | 'microphone';
export type Permission = Record<'ask' | 'check', () => Promise<{ granted: boolean }>>;
export type Permissions = Record<PermissionName, Permission>;

export interface OwnerPrompt {
  title: string;
  cancelLabel: string;
}

/** To the next item, or the one before. */
export type Step = 1 | -1;

/** The operator's addresses, from the release's settings. */
export type SupportLinks = Partial<Record<'contact' | 'terms' | 'privacy', string>>;

/** Hands what the app has composed to another app, or to a printer. */
export interface Documents {
  shareAsFile(text: string, name: string): Promise<void>;
  shareAsPdf(html: string, name: string): Promise<void>;
  /** A PNG, as large as one sheet holds. */
  printPicture(uri: string): Promise<void>;
}

export interface Device {
  /** Its make and model, as the list of devices shows it. */
  name: string;
  support?: SupportLinks;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  calls: CallTools;
  documents: Documents;
  files: Files;
  mediaTools: MediaTools;
  /** Takes the place of the operator's storage. */
  openMediaStore?(userId: string): MediaStore;
  network: Network;
  appState: Pick<AppStateStatic, 'addEventListener' | 'currentState'>;
  push: PushChannel;
  tray: Tray;
  /** The operator's site for invite links, with no final slash. */
  linksUrl: string | null;
  /** Includes what was shared before this call. Returns a function that stops listening. */
  onShare(listener: (share: Result<IncomingShare>) => void): () => void;
  /** Where the list of recent apps would show what the app lock covers. */
  hideFromRecents?(isHidden: boolean): Promise<void>;
  /** Where there is a wheel or arrow keys. Returns a function that stops listening. */
  onStep?(listener: (step: Step) => void): () => void;
  /** Where a video may not start before a first tap. Returns a function that stops listening. */
  onAutoplayRefused?(listener: () => void): () => void;
  languageTags: readonly string[];
  newId(): string;
  /** Asks for permission at first use. */
  readAddressBook(): Promise<Result<AddressBookEntry[]>>;
  permissions: Permissions;
  /** By fingerprint, face or the phone's screen lock. */
  confirmOwner(prompt: OwnerPrompt): Promise<Result>;
  readPosition(): Promise<Result<Point>>;
  /** Null where there is no maps app. */
  openInMaps: ((point: Point) => Promise<unknown>) | null;
  openSettings(): Promise<void>;
  /** Opens the phone's share sheet. */
  shareText(text: string): Promise<unknown>;
  vibrate(feeling: 'success' | 'error'): void;
  /** The sound that only money makes. */
  playMoneyTone(): void;
  reportError(error: unknown): void;
  /** Called after the member picks a language. A phone restarts the app to change direction. */
  switchDirection(direction: Direction): Promise<void>;
  /** Wraps the whole app and lays it out in one direction. */
  Frame: ComponentType<PropsWithChildren<{ direction: Direction }>>;
  /** Fills its parent and shrinks by the height of the keyboard. */
  KeyboardAvoider: ComponentType<PropsWithChildren>;
  /** Fills its parent. Null where there is no map. */
  MapView: ComponentType<MapProps> | null;
}
