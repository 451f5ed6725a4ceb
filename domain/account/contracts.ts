// Server actions for signing in and for looking after an account.
import { z } from 'zod';
import { governorateSchema } from '../agents/governorates';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { languageSchema } from '../language';
import { mediaKeySchema } from '../media/file';
import { parseBio } from '../profiles/bio';
import { typedInput } from '../validation';
import { addressSchema } from './address';
import { parseBirthDate } from './birthDate';
import { profileFormSchema } from './profile';
import { deviceDetailsSchema } from './sessions';
import { sixDigitsSchema } from './sixDigits';

const proofOfAddressSchema = z.strictObject({
  address: addressSchema,
  code: sixDigitsSchema,
  pin: sixDigitsSchema.nullish(),
});

const signInSchema = proofOfAddressSchema.extend({ device: deviceDetailsSchema.optional() });
const pinSchema = z.strictObject({ pin: sixDigitsSchema });
const pinIfAnySchema = z.strictObject({ pin: sixDigitsSchema.nullish() });

export const accountContracts = {
  requestCode: {
    input: z.strictObject({ address: addressSchema, language: languageSchema }),
    // Once the day's cap is spent, a code goes only to an address that has an account.
    output: z.object({ resendAt: z.number(), isForMembersOnly: z.boolean().optional() }),
  },
  verifyCode: {
    input: signInSchema,
    output: z.object({ token: z.string() }),
  },
  'account.checkUsername': {
    input: profileFormSchema.pick({ username: true }),
    output: z.null(),
  },
  'account.createProfile': {
    input: profileFormSchema.extend({
      birthDate: typedInput(parseBirthDate),
      avatarKey: mediaKeySchema.nullish(),
    }),
    output: z.null(),
  },
  'account.updateProfile': {
    // Without a key the photo stays, and with null it goes.
    input: profileFormSchema.extend({
      avatarKey: mediaKeySchema.nullish(),
      bio: typedInput(parseBio).optional(),
    }),
    output: z.null(),
  },
  'account.addAddress': {
    input: proofOfAddressSchema,
    output: z.null(),
  },
  'account.changeAddress': { input: proofOfAddressSchema, output: z.null() },
  'account.removeAddress': {
    input: pinSchema.extend({ kind: z.enum(['phone', 'email']) }),
    output: z.null(),
  },
  'account.createPin': { input: pinSchema, output: z.null() },
  'account.undoPin': { input: z.strictObject({ newPin: sixDigitsSchema }), output: z.null() },
  'account.changePin': {
    input: z.strictObject({ pin: sixDigitsSchema, newPin: sixDigitsSchema }),
    output: z.null(),
  },
  'account.setTwoFactor': {
    input: z.strictObject({ pin: sixDigitsSchema, enabled: z.boolean() }),
    output: z.null(),
  },
  'account.resetPin': {
    input: signInSchema.omit({ pin: true }).extend({ newPin: sixDigitsSchema.nullish() }),
    /** When the wait ends; or, once the PIN is new, a token for a device that was signed out. */
    output: z.union([
      z.object({ readyAt: z.number() }),
      z.object({ token: z.string().nullable() }),
    ]),
  },
  'account.cancelPinReset': { input: z.strictObject({}), output: z.null() },
  'account.checkSession': { input: z.strictObject({}), output: z.null() },
  'account.recordUse': { input: z.strictObject({ device: deviceDetailsSchema }), output: z.null() },
  'account.signOut': { input: z.strictObject({}), output: z.null() },
  'account.endSession': { input: pinIfAnySchema.extend({ sessionId: idSchema }), output: z.null() },
  'account.endOtherSessions': { input: pinIfAnySchema, output: z.null() },
  'account.rejectSignIn': { input: pinSchema, output: z.null() },
  'account.requestDeletion': { input: pinIfAnySchema, output: z.null() },
  'account.cancelDeletion': { input: z.strictObject({}), output: z.null() },
  'account.setGovernorate': {
    input: z.strictObject({ governorate: governorateSchema }),
    output: z.null(),
  },
  'account.markActivitySeen': { input: z.strictObject({ upTo: z.number() }), output: z.null() },
} satisfies Contracts;
