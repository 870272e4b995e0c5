import { z } from 'zod';
import { LIMITS } from '../limits';
import { numberHash } from '../phone';
import { TOPICS, type Route } from '../route';
import { byId, id, instant, pageOf, pageQuery } from '../shapes';
import { paragraphs } from '../text';

function countGiven(...values: unknown[]): number {
  return values.filter((value) => value !== undefined).length;
}

const newBlock = z
  .object({ profileId: id, userId: id, phoneHash: numberHash })
  .partial()
  .refine(
    ({ profileId, userId, phoneHash }) => countGiven(profileId, userId, phoneHash) === 1,
    'Name exactly one profile, member or number to block.',
  );
export type NewBlock = z.output<typeof newBlock>;

const blockRow = z.object({
  id: z.string(),
  /** The name that the member saw when blocking. Null for a number, which the device names. */
  name: z.string().nullable(),
  profileId: z.string().nullable(),
  userId: z.string().nullable(),
  createdAt: instant,
});
export type BlockRow = z.output<typeof blockRow>;

export const reportReason = z.enum(
  ['fake', 'harassment', 'not_marriage', 'underage', 'other'],
  'Choose a reason for the report.',
);
export type ReportReason = z.output<typeof reportReason>;

const newReport = z
  .object({
    profileId: id.optional(),
    userId: id.optional(),
    reason: reportReason,
    text: paragraphs('A report', LIMITS.reportLength).optional(),
    /** Attaches this conversation's latest messages for the moderator. */
    conversationId: id.optional(),
    /** Attaches the note of this interest or introduction. */
    approachId: id.optional(),
  })
  .refine(
    ({ profileId, userId }) => countGiven(profileId, userId) === 1,
    'Name exactly one profile or member to report.',
  );
export type NewReport = z.output<typeof newReport>;

export const safetyRoutes = {
  block: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block a profile, a member, or a number that may not have joined yet',
    body: newBlock,
    reply: z.object({ id: z.string() }),
    changes: TOPICS,
  },
  blocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The blocked list, newest first',
    query: pageQuery,
    reply: pageOf(blockRow),
    topic: 'blocks',
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Lift a block; nothing reopens',
    params: byId,
    changes: TOPICS,
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary:
      'Report a profile or a member to the moderators. The reply is the same whether or not they can be seen',
    body: newReport,
    reply: z.object({ id: z.string() }),
  },
} as const satisfies Record<string, Route>;
