// Everything that a handler may use. Each entry builds one.
import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Instant } from '@domain/time';
import type { Tiers } from '@domain/wallet/tiers';
import type { IssueIceServers } from './iceServers';
import type { Bucket } from './s3Bucket';

export interface SmsSender {
  /** One that cannot be delivered within `validMinutes`, a code's life by default, is dropped. */
  send(sms: { to: string; text: string; validMinutes?: number }): Promise<void>;
}

export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** What the operator's settings decide. A null service is reported as unavailable. */
export interface Adapters {
  pepper: string;
  tiers: Tiers;
  bucket: Bucket | null;
  issueIceServers: IssueIceServers | null;
  mail: { sender: MailSender; dailyCap: number } | null;
  sms: { sender: SmsSender; dailyCap: number } | null;
}

export interface Server extends Adapters {
  auth: Auth;
  db: Firestore;
  now(): Instant;
}

export function createServer(adapters: Adapters, app: App = initializeApp()): Server {
  return { ...adapters, auth: getAuth(app), db: getFirestore(app), now: Date.now };
}
