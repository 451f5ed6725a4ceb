// Where the stack finds the project and keeps its own files.
import path from 'node:path';
import type { Ports } from '../ports';

export const ROOT_DIR = path.resolve(__dirname, '../..');
// Not a dot folder: the Functions emulator would not watch it for changes.
export const LOCAL_DIR = path.join(ROOT_DIR, 'local');

/** Each block of ports has its own data, logs and builds. */
export function stackDir(ports: Ports): string {
  return path.join(LOCAL_DIR, String(ports.app));
}
