import {
  LIMITS,
  pathOf,
  type ErrorReply,
  type Page,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@matchmaking/contract';

interface Extras {
  headers?: Record<string, string>;
  /** Sent as the multipart field `photo`. */
  photo?: Buffer;
}
type Input<R extends Route> = RouteInput<R> & Extras;
type Arguments<R extends Route> = object extends Input<R> ? [input?: Input<R>] : [input: Input<R>];
type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

interface LooseInput extends Extras {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Attempt<Body> {
  status: number;
  ok: boolean;
  headers: Headers;
  /** The reply, or the refusal. */
  body: Body & ErrorReply;
  text: string;
  bytes: Buffer;
}

function encode({ body, photo }: LooseInput) {
  if (!photo)
    return body === undefined ? undefined : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(photo)]), 'photo.jpg');
  return form;
}

/** Calls the contract's routes over HTTP. */
export class Caller {
  token?: string;

  constructor(public site: { url: string }) {}

  /** Sends anything at all, for input that the contract's types rule out. */
  async send<Body = unknown>(
    route: Pick<Route, 'method' | 'path'>,
    input: LooseInput = {},
  ): Promise<Attempt<Body>> {
    const url = new URL(pathOf(route as Route, input.params), this.site.url);
    for (const [name, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: route.method,
      body: encode(input),
      signal: AbortSignal.timeout(60_000),
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...input.headers },
    });
    const { status, ok, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = text && headers.get('content-type')?.includes('json');
    return { status, ok, headers, bytes, text, body: isJson ? JSON.parse(text) : undefined };
  }

  /** The reply, whatever its status. */
  attempt<R extends Route>(route: R, ...[input]: Arguments<R>) {
    return this.send<RouteReply<R> extends void ? unknown : RouteReply<R>>(route, input as LooseInput);
  }

  /** The body of a reply that must succeed. */
  async call<R extends Route>(route: R, ...[input]: Arguments<R>) {
    return this.#succeed<RouteReply<R>>(route, input as LooseInput);
  }

  /** The items of every page. */
  async list<R extends Route>(route: R, ...[given]: Arguments<R>) {
    const input = (given ?? {}) as LooseInput;
    const items: ItemOf<R>[] = [];
    let cursor: string | undefined;
    do {
      const query = { limit: LIMITS.maxPageSize, ...input.query, cursor };
      const page: Page<ItemOf<R>> = await this.#succeed(route, { ...input, query });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  async #succeed<Body>(route: Route, input: LooseInput): Promise<Body> {
    const reply = await this.send<Body>(route, input);
    if (!reply.ok) throw new Error(`${route.method} ${route.path}: ${reply.status} ${reply.text}`);
    return reply.body;
  }
}
