import { z } from 'zod';
import { LIMITS } from './limits';
import { line, paragraphs, toAsciiDigits } from './text';

export const id = z.guid('That is not a valid id.').toLowerCase();
export const byId = z.object({ id });

/** An ISO 8601 instant. */
export const instant = z.string();

/** A whole number, also when it was typed as text in any script's digits. */
export function wholeNumber(label: string, min: number, max: number): z.ZodType<number, number | string> {
  const outOfRange = `${label} must be a whole number from ${min} to ${max}.`;
  const typed = z.string().transform((text) => Number(toAsciiDigits(text).trim() || NaN));
  return z
    .union([z.number(), typed], outOfRange)
    .pipe(z.int(outOfRange).min(min, outOfRange).max(max, outOfRange));
}

export const pageQuery = z.object({
  limit: wholeNumber('The limit', 1, LIMITS.maxPageSize).default(LIMITS.pageSize),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ search: line('The search', LIMITS.nameLength).optional() });
export type SearchQuery = z.output<typeof searchQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The body of every refusal. `message` is fit to show. */
export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** The input that was at fault. */
  field: z.string().optional(),
  /** The present state of something that can no longer be acted on. */
  state: z.string().optional(),
  /** The pending interest that a new one would have crossed or repeated. */
  interestId: z.string().optional(),
});
export type ErrorReply = z.output<typeof errorReply>;

export const note = paragraphs('A note', LIMITS.noteLength);

export const degree = z.literal([1, 2, 3]);
export type Degree = z.output<typeof degree>;

export const gender = z.enum(['female', 'male', 'other'], 'Choose a gender.');
export type Gender = z.output<typeof gender>;

export const seeking = z.enum(['female', 'male', 'other', 'anyone'], 'Choose whom to look for.');
export type Seeking = z.output<typeof seeking>;

/** Whom a profile seeks unless its holder says otherwise. */
export const USUALLY_SOUGHT: Record<Gender, Seeking> = { female: 'male', male: 'female', other: 'anyone' };

export const maritalStatus = z.enum(
  ['never_married', 'divorced', 'widowed', 'annulled'],
  'Choose a marital status: never married, divorced, widowed or annulled.',
);
export type MaritalStatus = z.output<typeof maritalStatus>;

export const relation = z.enum(
  ['self', 'son', 'daughter', 'sibling', 'relative', 'friend'],
  'Choose whom the profile is for.',
);
export type Relation = z.output<typeof relation>;

export const profileState = z.enum(['draft', 'published', 'paused', 'matched', 'removed']);
export type ProfileState = z.output<typeof profileState>;

export const delegateRole = z.enum(['helper', 'broker'], 'Choose helper or broker.');
export type DelegateRole = z.output<typeof delegateRole>;

/** A member, named. */
export const person = z.object({ userId: z.string(), name: z.string() });
export type Person = z.output<typeof person>;

/** How the signed-in member reaches someone. */
export const connection = z.object({
  /** Null beyond three degrees, and for a profile that the member holds. */
  degree: degree.nullable(),
  /** The member's own links on a shortest path who allow being shown. 0 at 1st degree. */
  connectorCount: z.int(),
  /** The first few of them, strongest tie first. */
  connectors: z.array(person),
});
export type Connection = z.output<typeof connection>;

/** A profile in a list. */
export const profileCard = z.object({
  profileId: z.string(),
  firstName: z.string(),
  age: z.int(),
  city: z.string(),
  occupation: z.string(),
  photoId: z.string().nullable(),
  degree: degree.nullable(),
  managedByFamily: z.boolean(),
});
export type ProfileCard = z.output<typeof profileCard>;

/** The other side of an introduction, until they accept, when their visibility does not admit the viewer. */
const veiledCard = z.object({
  veiled: z.literal(true),
  profileId: z.string(),
  age: z.int(),
  city: z.string(),
});

/** As much of another profile as the viewer may see; null once they may see none of it. */
export const counterpart = z
  .discriminatedUnion('veiled', [profileCard.extend({ veiled: z.literal(false) }), veiledCard])
  .nullable();
export type Counterpart = z.output<typeof counterpart>;

/** Where things stand between the active profile and another. */
export const standing = z.object({
  /** `asked`: a request to a broker is waiting. `resting`: a decline stops new approaches for now. */
  status: z.enum(['none', 'sent', 'received', 'introduced', 'connected', 'asked', 'resting']),
  /** The pending approach or request, or the conversation, that the status speaks of. */
  refId: z.string().nullable(),
  shortlisted: z.boolean(),
});
export type Standing = z.output<typeof standing>;
