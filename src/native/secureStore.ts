// The Keychain and the Keystore, for the session and the PIN lock.
import { range } from 'es-toolkit/math';
import * as Keychain from 'expo-secure-store';
import type { SecureStore } from '@/types/device';
import { takeTurns } from '@/utils/takeTurns';

// A value may hold 2 KB, and Firebase's session is larger. A character takes up to four bytes.
const PIECE = /[\s\S]{1,500}/gu;
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where a value's pieces are. Two sides take turns, so a crash never leaves half a value. */
interface Head {
  side: 0 | 1;
  count: number;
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

async function read(key: string): Promise<string | null> {
  const head = await readHead(key);
  const pieces = await Promise.all(
    pieceKeys(key, head).map((name) => Keychain.getItemAsync(name, OPTIONS)),
  );
  return head && !pieces.includes(null) ? pieces.join('') : null;
}

async function write(key: string, value: string): Promise<void> {
  const former = await readHead(key);
  const pieces = value.match(PIECE) ?? [];
  const head: Head = { side: former?.side === 0 ? 1 : 0, count: pieces.length };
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

export function createSecureStore(): SecureStore {
  const inTurn = takeTurns();
  return {
    getItem: (key) => inTurn(key, () => read(key)),
    setItem: (key, value) => inTurn(key, () => write(key, value)),
    removeItem: (key) => inTurn(key, () => remove(key)),
  };
}
