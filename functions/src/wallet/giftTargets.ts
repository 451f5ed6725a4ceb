// What differs between the places where a gift can be given.
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import type { Gift, GiftTarget } from '@domain/wallet/gift';
import { openDirectChat, postMessage } from '../chats/serverMessages';
import { noteEngagement, readPiece } from '../engagement/pieces';
import { writeTally } from '../engagement/totals';
import { checkReach } from '../people/checkReach';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

interface GiftDestination {
  payeeId: string;
  check(): Promise<Result>;
  /** In the commit that moves the money. */
  show(writes: Writes, gift: Gift, refId: string): Promise<void> | void;
  afterwards?(): Promise<unknown>;
}

function inChat(server: Server, senderId: string, peerId: string): GiftDestination {
  return {
    payeeId: peerId,
    check: () => checkReach(server.db, senderId, peerId, 'whoCanMessage'),
    async show(writes, gift, refId) {
      const chat = await openDirectChat(server, writes, senderId, peerId);
      postMessage(server.db, writes, chat, {
        id: refId,
        senderId,
        content: { kind: 'gift', gift },
      });
    },
  };
}

function onPiece(
  server: Server,
  senderId: string,
  piece: Piece,
  authorId: string,
): GiftDestination {
  const { db } = server;
  const reading = readPiece(server, senderId, piece);
  return {
    payeeId: authorId,
    async check() {
      const seen = await reading;
      return seen.ok && seen.value.authorId === authorId ? DONE : refuse('piece-gone');
    },
    show(writes, { priceIqd }, refId) {
      writeTally(db, writes, piece, { giftCount: 1, giftTotalIqd: priceIqd });
      writes.set(db.doc(paths.activity(authorId, refId)), { piece }, { merge: true });
    },
    async afterwards() {
      const seen = await reading;
      if (seen.ok) await noteEngagement(server, senderId, seen.value, 'gifted');
    },
  };
}

export function destinationOf(
  server: Server,
  senderId: string,
  target: GiftTarget,
): GiftDestination {
  if (target.kind === 'chat') return inChat(server, senderId, target.peerId);
  const { authorId, ...piece } = target;
  return onPiece(server, senderId, piece, authorId);
}
