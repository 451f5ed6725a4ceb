// Every port that one copy of the development stack uses, as a block from a first port.
import { REGION } from '@domain/api';

const NAMES = [
  'app',
  'devServer',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'mail',
  'metadata',
  'media',
] as const;

export const PROJECT_ID = 'demo-istikan';
export const DEFAULT_FIRST_PORT = 8100;
export const BLOCK_SIZE = 20;

export type Ports = Record<(typeof NAMES)[number], number>;

export function portsFrom(firstPort: number): Ports {
  return Object.fromEntries(NAMES.map((name, offset) => [name, firstPort + offset])) as Ports;
}

export function callableUrl(ports: Ports, callable: string): string {
  return `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/${REGION}/${callable}`;
}
