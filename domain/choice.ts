// When a member made a choice that may reach the server much later. The later of two choices wins.
import { z } from 'zod';

/** Left out, it means now. */
export const chosenAtSchema = z.number().nonnegative().optional();
