// Offers, answers and addresses for one connection. The caller offers, in numbered rounds.
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import type { LiveCall } from '@domain/calls/machine';
import { MAX_CANDIDATES, type Signal } from '@domain/calls/side';
import type { PeerConnection } from './webRtc';

const FIRST_ADDRESS_MS = 100;

/** Its steps must run one at a time. */
export interface Negotiation {
  offer(): Promise<void>;
  receive(signal: Signal): Promise<void>;
}

export function negotiate(
  connection: PeerConnection,
  role: LiveCall['role'],
  on: { signal(signal: Signal): void; firstOffer(): void },
): Negotiation {
  let mine: Signal = { round: 0, sdp: '', candidates: [] };
  let theirs = { round: 0, candidateCount: 0 };

  connection.onicecandidate = ({ candidate }) => {
    if (!candidate?.candidate || mine.candidates.length === MAX_CANDIDATES) return;
    mine = { ...mine, candidates: [...mine.candidates, candidate.candidate] };
    on.signal(mine);
  };

  // The text is taken before gathering starts, so it never holds an address.
  async function describe(type: 'offer' | 'answer', round: number): Promise<void> {
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer({ iceRestart: round > 1 })
      : connection.createAnswer());
    mine = { round, sdp, candidates: [] };
    await connection.setLocalDescription({ type, sdp });
  }

  async function startRound({ round, sdp }: Signal): Promise<void> {
    const isFirst = theirs.round === 0;
    theirs = { round, candidateCount: 0 };
    await connection.setRemoteDescription({ type: role === 'caller' ? 'answer' : 'offer', sdp });
    if (role === 'caller') return;
    if (isFirst) on.firstOffer();
    await describe('answer', round);
    // An answer leaves with its first address, which saves a trip, unless that is slow to come.
    void delay(FIRST_ADDRESS_MS).then(() => on.signal(mine));
  }

  return {
    async offer() {
      await describe('offer', mine.round + 1);
      on.signal(mine);
    },
    async receive(signal) {
      if (signal.round < mine.round) return;
      // Not awaited yet: the connection itself queues the addresses behind the description.
      const started = signal.round > theirs.round && startRound(signal);
      const fresh = signal.candidates.slice(theirs.candidateCount);
      theirs.candidateCount += fresh.length;
      // Everything is bundled on the first line. One unusable address leaves the others.
      await Promise.all([
        started,
        ...fresh.map((candidate) =>
          connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }).catch(noop),
        ),
      ]);
    },
  };
}
