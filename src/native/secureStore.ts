// The Keychain and the Keystore, for the session and the PIN lock.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math';
import { randomUUID } from 'expo-crypto';
import * as Keychain from 'expo-secure-store';
import type { SecureStore } from '@/types/device';
import { takeTurns } from '@/utils/takeTurns';

// A value may hold 2 KB, and Firebase's session is larger. A character takes up to four bytes.
const PIECE = /[\s\S]{1,500}/gu;
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const INSTALL_KEY = 'device/installId';

/** Where a value's pieces are. Two sides take turns, so a crash never leaves half a value. */
interface Head {
  side: 0 | 1;
  count: number;
  installId?: string;
}

// The Keychain outlives an uninstall, so each value names the install that wrote it. An install
// that already has rows and no id began before there were ids, and goes on without one.
async function readInstallId(): Promise<string | undefined> {
  if ((await AsyncStorage.getAllKeys()).length === 0)
    await AsyncStorage.setItem(INSTALL_KEY, JSON.stringify(randomUUID()));
  return (await AsyncStorage.getItem(INSTALL_KEY)) ?? undefined;
}

// Keys may hold only letters, digits, ".", "-" and "_". Firebase's have colons and brackets.
function safeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function pieceKey(key: string, { side }: Head, position: number): string {
  return `${safeKey(key)}.${side}.${position}`;
}

function pieceKeys(key: string, head: Head | null): string[] {
  return head ? range(head.count).map((position) => pieceKey(key, head, position)) : [];
}

async function readHead(key: string): Promise<Head | null> {
  return JSON.parse((await Keychain.getItemAsync(safeKey(key), OPTIONS)) ?? 'null') as Head | null;
}

async function deletePieces(key: string, head: Head | null): Promise<void> {
  await Promise.all(pieceKeys(key, head).map((name) => Keychain.deleteItemAsync(name, OPTIONS)));
}

async function read(key: string, installId?: string): Promise<string | null> {
  const head = await readHead(key);
  if (head && head.installId !== installId) {
    await remove(key);
    return null;
  }
  const pieces = await Promise.all(
    pieceKeys(key, head).map((name) => Keychain.getItemAsync(name, OPTIONS)),
  );
  return head && !pieces.includes(null) ? pieces.join('') : null;
}

async function write(key: string, value: string, installId?: string): Promise<void> {
  const former = await readHead(key);
  const pieces = value.match(PIECE) ?? [];
  const head: Head = { side: former?.side === 0 ? 1 : 0, count: pieces.length, installId };
  await Promise.all(
    pieces.map((piece, position) =>
      Keychain.setItemAsync(pieceKey(key, head, position), piece, OPTIONS),
    ),
  );
  await Keychain.setItemAsync(safeKey(key), JSON.stringify(head), OPTIONS);
  await deletePieces(key, former);
}

async function remove(key: string): Promise<void> {
  await deletePieces(key, await readHead(key));
  await Keychain.deleteItemAsync(safeKey(key), OPTIONS);
}

/** Call it before anything writes to device storage. */
export function createSecureStore(): SecureStore {
  const installId = readInstallId();
  const inTurn = takeTurns();
  return {
    getItem: (key) => inTurn(key, async () => read(key, await installId)),
    setItem: (key, value) => inTurn(key, async () => write(key, value, await installId)),
    removeItem: (key) => inTurn(key, () => remove(key)),
  };
}
