// The shape of an agreement between the app and one server action.
import type { z } from 'zod';

export interface Contract {
  input: z.ZodType;
  output: z.ZodType;
}

export type Contracts = Record<string, Contract>;
