import type { z } from 'zod';

/** A family of reads. When one changes, clients fetch its reads again. */
export const TOPICS = [
  'me',
  'network',
  'profiles',
  'feed',
  'approaches',
  'representation',
  'blocks',
  'chats',
  'rewards',
] as const;
export type Topic = (typeof TOPICS)[number];

/** What a token opens: the whole app, sign-up alone, or the birth-date check alone. */
export type TokenScope = 'member' | 'signup' | 'recheck';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Who may call it. Members only, unless stated. */
  access?: TokenScope | 'open' | 'anyToken';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when success is an empty 204, or an image. */
  reply?: z.ZodType;
  /** A file goes up as the multipart field `photo`, or comes down as the body. */
  file?: 'upload' | 'download';
  /** For a read: the family it belongs to. */
  topic?: Topic;
  /** For a write: the families that the caller should fetch again. */
  changes?: readonly Topic[];
}

type Sent<R, Part extends keyof Route> = R extends Record<Part, infer S> ? z.input<S> : never;
type Parsed<R, Part extends keyof Route> = R extends Record<Part, infer S> ? z.output<S> : undefined;

/** What a client passes to call a route. */
export type RouteInput<R extends Route> = (R extends { params: unknown }
  ? { params: Sent<R, 'params'> }
  : { params?: undefined }) &
  (R extends { body: unknown } ? { body: Sent<R, 'body'> } : { body?: undefined }) & {
    query?: Sent<R, 'query'>;
  };

/** The same input once the server has checked it. */
export interface ParsedInput<R extends Route> {
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
}

export type RouteReply<R extends Route> = R extends { reply: infer S } ? z.output<S> : void;

/** A route's path with its parameters filled in. */
export function pathOf(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
