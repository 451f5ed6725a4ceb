// Who was in the chat when an Eidiya was sent. It is apart from the hold, which every payment reads.
import { z } from 'zod';
import { storedInstant } from '@domain/time';

export const guestListSchema = z.object({
  senderId: z.string(),
  guestIds: z.array(z.string()),
  expiresAt: storedInstant,
});
