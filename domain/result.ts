// Refusals are values. Only bugs throw.
import type { RefusalCode } from './refusals';
import type { Instant } from './time';

export interface Success<Value> {
  ok: true;
  value: Value;
}

export interface RefusalDetails {
  retryAt?: Instant;
  triesLeft?: number;
  amountIqd?: number;
  fileFormat?: string;
  /** An upload got further before it was cut. */
  hasAdvanced?: boolean;
  /** Whom it concerns, when the request named several people. */
  userId?: string;
  updateUrl?: string | null;
}

export interface Refusal<Reason extends RefusalCode = RefusalCode> extends RefusalDetails {
  ok: false;
  reason: Reason;
}

export type Result<Value = null> = Success<Value> | Refusal;

export const DONE: Success<null> = { ok: true, value: null };

/** The request has no final answer, and asking again may help. */
export function isTransient(reason: RefusalCode | undefined): boolean {
  return reason === 'unreachable' || reason === 'server-fault' || reason === 'too-fast';
}

export function succeed<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function refuse<Reason extends RefusalCode>(
  reason: Reason,
  details: RefusalDetails = {},
): Refusal<Reason> {
  return { ok: false, reason, ...details };
}
