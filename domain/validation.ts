// Joins typed-input parsers to zod, so that a form and the server apply one rule.
import { z } from 'zod';
import { knownRefusalSchema, type RefusalCode } from './refusals';
import { refuse, succeed, type Result } from './result';

// Well past any field's own limit, which padding and invisible marks do not count towards.
export const MAX_TYPED_LENGTH = 20_000;

/** A schema for text that a person typed, whose issue message is the parser's refusal code. */
export function typedInput<Value>(
  parse: (typed: string) => Result<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((typed, context) => {
    const parsed = parse(typed.slice(0, MAX_TYPED_LENGTH));
    if (parsed.ok && typed.length <= MAX_TYPED_LENGTH) return parsed.value;
    context.addIssue(parsed.ok ? 'invalid-request' : parsed.reason);
    return z.NEVER;
  });
}

export function refusalCodeOf(issueMessage: string | undefined): RefusalCode {
  return knownRefusalSchema.safeParse(issueMessage).data ?? 'invalid-request';
}

export function validate<Value>(schema: z.ZodType<Value>, input: unknown): Result<Value> {
  const parsed = schema.safeParse(input);
  return parsed.success
    ? succeed(parsed.data)
    : refuse(refusalCodeOf(parsed.error.issues[0]?.message));
}
