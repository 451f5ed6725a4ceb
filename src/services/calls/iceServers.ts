// Fetches the STUN and TURN servers, and keeps them for the next few calls.
import type { IceServer } from '@domain/calls/contracts';
import type { Result } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import type { MemberContext } from '../core/memberContext';

const KEEP_MS = 10 * MINUTE_MS;

export type GetIceServers = () => Promise<Result<IceServer[]>>;

export function createIceServers({ request }: MemberContext): GetIceServers {
  let kept: { askedAt: number; answer: ReturnType<GetIceServers> } | null = null;

  async function ask(): ReturnType<GetIceServers> {
    const answer = await request('calls.getIceServers', {});
    if (!answer.ok) kept = null;
    return answer;
  }

  return () => {
    // A phone's clock can also be set back.
    if (!kept || Math.abs(Date.now() - kept.askedAt) > KEEP_MS) {
      kept = { askedAt: Date.now(), answer: ask() };
    }
    return kept.answer;
  };
}
