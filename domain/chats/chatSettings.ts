// What one member has decided about one chat. Nobody else sees it.
import { z } from 'zod';
import { hasPassed, storedInstant, type Instant } from '../time';

export const MUTED_FOR_GOOD: Instant = Date.UTC(2200, 0);

/** A time of zero means never. */
export const chatSettingsSchema = z.object({
  mutedUntil: storedInstant.default(0),
  pinnedAt: storedInstant.default(0),
  archivedAt: storedInstant.default(0),
  markedUnreadAt: storedInstant.default(0),
  /** Messages up to this one are gone for the member. */
  clearedAt: storedInstant.default(0),
  /** The chat is out of the list until something later happens in it. */
  deletedAt: storedInstant.default(0),
  /** With read receipts off, this is how the member's other devices learn what has been read. */
  readUpTo: storedInstant.default(0),
  /** Messages deleted "for me". */
  hiddenIds: z.array(z.string()).default([]),
  starredIds: z.array(z.string()).default([]),
});
export type ChatSettings = z.infer<typeof chatSettingsSchema>;

export const NO_SETTINGS: ChatSettings = chatSettingsSchema.parse({});

export function isMuted({ mutedUntil }: ChatSettings, now: Instant): boolean {
  return !hasPassed(mutedUntil, now);
}

/** A muted or archived chat raises no notification and no badge, except for a mention. */
export function isSilent(settings: ChatSettings, now: Instant): boolean {
  return isMuted(settings, now) || settings.archivedAt > 0;
}
