// How the console's pages and forms are answered.
import { id, wholeNumber } from '@matchmaking/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { notFound, Refusal, refused } from '../platform/refusal';
import type { Services } from '../platform/services';
import { reading, transact, type Work } from '../platform/work';
import type { StaffWork } from './audit';
import { auditAction, type AuditEntry } from './tables';
import { wordingAt } from './wording';

declare module 'fastify' {
  interface FastifyRequest {
    staffName: string;
  }
}

export const CONSOLE = '/moderation';
const ROWS_PER_PAGE = 50;

const pageQuery = z.object({
  page: wholeNumber('The page', 1, 1_000_000).catch(1),
  done: z.enum(auditAction.enumValues).optional().catch(undefined),
});

/** The `:id` of the address. */
export function idIn({ params }: FastifyRequest): string {
  const { data } = z.object({ id }).safeParse(params);
  if (!data) throw notFound();
  return data.id;
}

export function formIn<Form>({ body }: FastifyRequest, shape: z.ZodType<Form>): Form {
  const parsed = shape.safeParse(body ?? {});
  if (parsed.success) return parsed.data;
  throw refused('invalid', parsed.error.issues[0]?.message ?? 'The form could not be read.');
}

export async function pageOfRows<Row>(
  request: FastifyRequest,
  fetch: (offset: number, count: number) => Promise<Row[]>,
): Promise<{ rows: Row[]; page: number; hasMore: boolean }> {
  const { page } = pageQuery.parse(request.query);
  const rows = await fetch((page - 1) * ROWS_PER_PAGE, ROWS_PER_PAGE + 1);
  return { rows: rows.slice(0, ROWS_PER_PAGE), page, hasMore: rows.length > ROWS_PER_PAGE };
}

export function render(services: Services, reply: FastifyReply, view: string, data: object): Promise<string> {
  const { staffName, query, body } = reply.request;
  return reply.type('text/html; charset=utf-8').viewAsync(view, {
    ...data,
    staffName,
    done: pageQuery.parse(query).done,
    typed: body ?? {},
    csrf: reply.generateCsrf(),
    say: wordingAt(reading(services)),
  });
}

export interface ConsolePage {
  path: string;
  view: string;
  load(work: Work, request: FastifyRequest): Promise<object>;
  /** Handles the page's forms. Returns what was done, or another page to go to. */
  submit?(
    work: StaffWork,
    request: FastifyRequest,
  ): Promise<{ done: AuditEntry['action'] } | { goTo: string }>;
}

/** A refused form comes back on its own page, with the reason and all that was typed. */
export function servePage(app: FastifyInstance, services: Services, page: ConsolePage): void {
  const show = async (request: FastifyRequest, reply: FastifyReply, error?: string): Promise<string> =>
    render(services, reply, page.view, { ...(await page.load(reading(services), request)), error });
  app.get(page.path, (request, reply) => show(request, reply));

  const submit = page.submit?.bind(page);
  if (!submit) return;
  app.post(page.path, { bodyLimit: 1024 * 1024 }, async (request, reply) => {
    try {
      const outcome = await transact(services, (work) =>
        submit({ ...work, staffName: request.staffName }, request),
      );
      const here = request.url.replace(/\?.*/, '');
      return await reply.redirect('goTo' in outcome ? outcome.goTo : `${here}?done=${outcome.done}`, 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(request, reply.code(error.status), error.message);
    }
  });
}
