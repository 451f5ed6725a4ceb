// Why a call cannot be made, or stands in the way of something else.
export const CALL_REFUSALS = [
  'call-camera-denied',
  'call-microphone-denied',
  'call-suspended',
  'calls-unavailable',
  'camera-busy',
  'in-call',
] as const;
