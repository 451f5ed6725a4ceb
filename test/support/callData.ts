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

export const sideData = ({ participantIds }, overrides = {}) => ({
  ...BLANK_REPORT,
  deviceId: 'phone',
  participantIds,
  signal: { round: 1, sdp: 'v=0', candidates: [] },
  updatedAt: serverTimestamp(),
  ...overrides,
});
