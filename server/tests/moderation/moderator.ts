import { and, desc, eq } from 'drizzle-orm';
import { addStaff } from '../../src/moderation/staff';
import { reports } from '../../src/safety/tables';
import type { Person, World } from '../support';

/** Uses the console as a browser without scripts would: with cookies, and the forms' own tokens. */
export class Moderator {
  readonly cookies = new Map<string, string>();
  password = '';

  constructor(readonly world: World) {}

  static async signedIn(world: World, name = 'mira') {
    const moderator = new Moderator(world);
    moderator.password = await addStaff(world.services, name);
    await moderator.signIn(name);
    return moderator;
  }

  signIn(name = 'mira') {
    return this.submit('/sign-in', { name, password: this.password });
  }

  async open(path: string, form?: Record<string, string>) {
    const response = await fetch(`${this.world.url}/moderation${path}`, {
      redirect: 'manual',
      headers: { cookie: [...this.cookies].map((pair) => pair.join('=')).join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie()) {
      const [, name, value] = /^(\w+)=([^;]*)/.exec(cookie)!;
      this.cookies.set(name!, value!);
    }
    const { status, headers } = response;
    const html = await response.text();
    return { status, headers, html, error: /role="alert">([^<]*)/.exec(html)?.[1] };
  }

  async submit(path: string, form: Record<string, string>) {
    const _csrf = /name="_csrf" value="([^"]+)"/.exec((await this.open('/sign-in')).html)![1]!;
    return this.open(path, { _csrf, ...form });
  }

  /** Submits a form that must be accepted. */
  async act(path: string, action: string, fields: Record<string, string> = {}) {
    const { status, headers, error } = await this.submit(path, { action, ...fields });
    if (!headers.get('location')?.endsWith(`done=${action}`))
      throw new Error(`${action}: ${status} ${error}`);
  }

  /** The hidden field of the first form on a page that has one by this name. */
  async field(path: string, name: string) {
    return new RegExp(`name="${name}" value="([^"]+)"`).exec((await this.open(path)).html)?.[1];
  }
}

/** The console's paths to the open reports about a member, newest first. */
export async function openReportsOn(world: World, { userId }: Person) {
  const open = await world.services.database.db
    .select()
    .from(reports)
    .where(and(eq(reports.memberId, userId), eq(reports.state, 'open')))
    .orderBy(desc(reports.seq));
  return open.map(({ id }) => `/reports/${id}`);
}
