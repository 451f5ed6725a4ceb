// Server actions for finding, adding and blocking people.
import { z } from 'zod';
import { personSchema } from '../account/profile';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { parseLookup } from './lookup';
import { parseMobileNumber } from './phone';

export const MAX_NUMBERS_PER_MATCH = 500;
export const MAX_CONTACTS_AT_ONCE = 50;

export const peopleContracts = {
  'people.find': {
    input: z.strictObject({ query: typedInput(parseLookup) }),
    output: personSchema,
  },
  'people.matchNumbers': {
    input: z.strictObject({
      numbers: z.array(typedInput(parseMobileNumber)).min(1).max(MAX_NUMBERS_PER_MATCH),
    }),
    output: z.array(z.object({ number: z.string(), person: personSchema })),
  },
  'people.addContacts': {
    input: z.strictObject({ userIds: z.array(idSchema).min(1).max(MAX_CONTACTS_AT_ONCE) }),
    output: z.object({ addedIds: z.array(z.string()) }),
  },
  'people.setContact': {
    input: z.strictObject({ userId: idSchema, isContact: z.boolean() }),
    output: z.null(),
  },
  'people.setBlocked': {
    input: z.strictObject({ userId: idSchema, isBlocked: z.boolean() }),
    output: z.null(),
  },
} satisfies Contracts;
