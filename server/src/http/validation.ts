import { z } from 'zod';
import { ValidationError } from './errors.ts';

const FORMAT_MESSAGES: Record<string, string> = {
  email: 'Enter a valid email address',
  date: 'Enter a valid date',
  datetime: 'Enter a valid date and time',
  time: 'Enter a valid time',
};

/** Returns a user-facing message for common issues; undefined selects zod's default. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'Required';
  if (issue.code === 'invalid_format') return FORMAT_MESSAGES[issue.format];
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return issue.minimum === 1 ? 'Required' : `Use at least ${issue.minimum} characters`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') return `Use at most ${issue.maximum} characters`;
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return issue.inclusive ? `Must be at least ${issue.minimum}` : `Must be more than ${issue.minimum}`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') return `Must be at most ${issue.maximum}`;
  return undefined;
};

/** Parses `input` with `schema`. Throws ValidationError with one message per field path. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const entries = result.error.issues.map((issue) => [issue.path.join('.') || 'body', issue.message]);
  throw new ValidationError(Object.fromEntries(entries.toReversed()));
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Parses a handler's `result` with `schema`, which is compiled on its first use. */
export function parseResponse(schema: z.ZodType, result: unknown): unknown {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema.parse(result);
}
