// The documents of a call, as a phone writes them.
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { BLANK_REPORT } from '@domain/calls/side';

export const callData = (callerId, calleeId, overrides = {}) => ({
  id: randomUUID(),
  callerId,
  calleeId,
  participantIds: [callerId, calleeId],
  media: 'audio',
  state: 'ringing',
  ending: null,
  createdAt: serverTimestamp(),
  startedAt: null,
  endedAt: null,
  ...overrides,
});

export const sideData = (call, userId, overrides = {}) => ({
  ...BLANK_REPORT,
  callId: call.id,
  userId,
  deviceId: 'phone',
  participantIds: call.participantIds,
  media: call.media,
  signal: { round: 1, sdp: 'v=0', candidates: [] },
  ...(userId === call.callerId && { calledAt: call.createdAt }),
  updatedAt: serverTimestamp(),
  ...overrides,
});
