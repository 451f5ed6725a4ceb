// The operator's switch that stops every member's and agent's payments.
import { z } from 'zod';

export const moneyPauseSchema = z.object({ isPaused: z.boolean() });
