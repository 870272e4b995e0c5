import type { World } from '../support';

/** A moderator's browser: it keeps cookies and posts the console's forms. */
export class Moderator {
  readonly #cookies = new Map<string, string>();
  #formToken = '';

  private constructor(private readonly world: World) {}

  static async signIn(world: World, password: string) {
    const moderator = new Moderator(world);
    const page = await moderator.#fetch('/sign-in');
    moderator.#formToken = page.text.match(/name="_csrf" value="(.*?)"/)?.[1] ?? '';
    await moderator.submit('/sign-in', { name: 'moderator', password });
    return moderator;
  }

  async submit(path: string, fields: Record<string, string>) {
    const { status, location } = await this.#fetch(
      path,
      new URLSearchParams({ ...fields, _csrf: this.#formToken }),
    );
    return { ok: status === 303 && !location?.endsWith('/sign-in'), status, text: '' };
  }

  async #fetch(path: string, body?: URLSearchParams) {
    const response = await fetch(`${this.world.url}/moderation${path}`, {
      method: body ? 'POST' : 'GET',
      body,
      redirect: 'manual',
      headers: { cookie: [...this.#cookies.values()].join('; ') },
    });
    for (const cookie of response.headers.getSetCookie()) {
      this.#cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    return {
      status: response.status,
      location: response.headers.get('location'),
      text: await response.text(),
    };
  }
}
