// Whom a status is for.
import { z } from 'zod';

export const statusAudienceSchema = z.enum(['contacts', 'closeFriends']);
export type StatusAudience = z.infer<typeof statusAudienceSchema>;
