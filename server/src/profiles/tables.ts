import { gender, maritalStatus, profileState, relation, seeking } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';

export const relationType = pgEnum('relation', relation.enum);
export const genderType = pgEnum('gender', gender.enum);
export const seekingType = pgEnum('seeking', seeking.enum);
export const maritalStatusType = pgEnum('marital_status', maritalStatus.enum);
export const profileStateType = pgEnum('profile_state', profileState.enum);

export const profiles = pgTable(
  'profiles',
  {
    id: column.id(),
    /** The profile's place in the network index. */
    slot: integer().notNull().unique().generatedByDefaultAsIdentity(),
    holderId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** Never changes. It is proven only when `relation` is `self`: anyone can type any number. */
    subjectKey: column.numberKey().notNull(),
    /** `self` exactly when the subject holds it; otherwise the holder is its creator. */
    relation: relationType().notNull(),
    state: profileStateType().notNull(),
    /** Its subject is a member who has not approved it, so nobody new may see it. */
    awaitsSubject: boolean().notNull().default(false),
    /** Its subject gave an under-18 birth date; only a moderator can lift this. */
    onHold: boolean().notNull().default(false),
    displayName: text().notNull(),
    gender: genderType().notNull(),
    seeking: seekingType().notNull(),
    birthDate: date().notNull(),
    maritalStatus: maritalStatusType(),
    city: text().notNull().default(''),
    religion: text().notNull().default(''),
    community: text().notNull().default(''),
    motherTongue: text().notNull().default(''),
    education: text().notNull().default(''),
    occupation: text().notNull().default(''),
    heightCm: smallint(),
    about: text().notNull().default(''),
    photoIds: uuid().array().notNull().default([]),
    visibleDegree: smallint().notNull().default(3),
    contactableDegree: smallint().notNull().default(3),
    firstPublishedAt: column.instant(),
    createdAt: column.instant().notNull(),
    updatedAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.holderId, table.subjectKey)
      .where(sql`state <> 'removed'`),
    index().on(table.holderId),
    index().on(table.subjectKey),
    index().using('gin', table.photoIds).with({ fastupdate: false }),
    check('profiles_degrees', sql`visible_degree between 0 and 3 and contactable_degree between 0 and 3`),
    check('profiles_photos', sql`cardinality(photo_ids) <= 6`),
    check('profiles_publishable', sql`state <> 'published' or (marital_status is not null and not on_hold)`),
  ],
);

export type ProfileRow = typeof profiles.$inferSelect;
