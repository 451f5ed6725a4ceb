// What one party tells the other during a call. The server deletes it afterwards.
import { z } from 'zod';
import { MINUTE_MS, storedInstant } from '../time';
import { endingSchema } from './call';

/** firestore.rules holds the same limit. */
export const MAX_CANDIDATES = 60;
export const HEARTBEAT_MS = MINUTE_MS;

/** An offer or its answer, with the addresses found so far. Each ICE restart is a new round. */
const signalSchema = z.object({ round: z.int(), sdp: z.string(), candidates: z.array(z.string()) });
export type Signal = z.infer<typeof signalSchema>;

const reportSchema = z.object({
  // The rules cannot check each address, and a bad one must not keep a call from being swept.
  signal: signalSchema.nullable().catch(null),
  isMuted: z.boolean(),
  isCameraOn: z.boolean(),
  /** A length rather than a time, so that a wrong clock cannot bend it. Null until connected. */
  talkedMs: z.number().nullable(),
  ending: endingSchema.nullable(),
  mergedInto: z.string().nullable(),
});
export type SideReport = z.infer<typeof reportSchema>;

export const BLANK_REPORT: SideReport = {
  signal: null,
  isMuted: false,
  isCameraOn: false,
  talkedMs: null,
  ending: null,
  mergedInto: null,
};

export const sideSchema = reportSchema.extend({
  deviceId: z.string(),
  updatedAt: storedInstant,
});
export type Side = z.infer<typeof sideSchema>;
