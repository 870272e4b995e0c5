import type { Route } from '@matchmaking/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, notFound, refused } from '../refusal';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

function fieldOf(path: readonly PropertyKey[] = []): string | undefined {
  return path.findLast((part) => typeof part === 'string');
}

/** For the checks to which the contract gives no sentence of their own. */
function plainSentence(issue: z.core.$ZodRawIssue): string {
  const field = fieldOf(issue.path)?.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  const subject = field ? `The value of “${field}”` : 'The request';
  if (issue.input === undefined) return `${subject} is missing.`;
  switch (issue.code) {
    case 'invalid_type':
      return `${subject} must be ${KINDS[issue.expected] ?? 'of another kind'}.`;
    case 'invalid_value':
      return `${subject} must be one of: ${issue.values.join(', ')}.`;
    case 'too_big':
      return `${subject} is too ${issue.origin === 'number' ? 'large' : 'long'}: the most is ${issue.maximum}.`;
    case 'too_small':
      return `${subject} is too ${issue.origin === 'number' ? 'small' : 'short'}: the least is ${issue.minimum}.`;
    default:
      return `${subject} is not valid.`;
  }
}

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const parsed = schema.safeParse(input, { error: plainSentence });
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues as [z.core.$ZodIssue];
  const field = fieldOf(path);
  throw field ? invalid(field, message) : refused('invalid', message);
}

/** A form that is sent with an empty box means the same as one without it. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

/** Replaces the request's parts with what the contract makes of them. */
export function validateRequest(route: Route, request: FastifyRequest): void {
  if (route.params) {
    const parsed = route.params.safeParse(request.params);
    if (!parsed.success) throw notFound();
    request.params = parsed.data;
  }
  if (route.query) request.query = parseInput(route.query, withoutBlanks(request.query));
  request.body = route.body && parseInput(route.body, request.body ?? {});
}
