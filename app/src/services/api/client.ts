import { pathOf, type Route, type RouteInput, type RouteReply } from '@matchmaking/contract';
import axios from 'axios';
import { settings } from '../../config/settings';
import { expireSession, useSession } from '../../store/session';
import { setOnline } from '../connectivity';
import { ApiError } from './ApiError';

export const REPLY_TIMEOUT_MS = 12_000;
const LARGE_UPLOAD_TIMEOUT_MS = 90_000;
const LARGE_UPLOAD_PATH = '/contacts/sync';

export const http = axios.create({ baseURL: settings.apiUrl, validateStatus: null });

/** A route's input, which may be left out when the route needs none. */
export type InputArguments<R extends Route, Input = RouteInput<R>, Options = never> = R extends
  { params: unknown } | { body: unknown }
  ? [input: Input, options?: Options]
  : [input?: Input, options?: Options];

/** Any route's input, once its own type is no longer known. */
export interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
  /** The multipart body of an upload route. */
  form?: FormData;
  signal?: AbortSignal;
}

/** Sends one request and checks its reply against the contract. It throws only `ApiError`. */
export async function request(
  route: Route,
  input: AnyInput = {},
  { idempotencyKey, form, signal }: CallOptions = {},
): Promise<unknown> {
  const token = route.access === 'open' ? null : useSession.getState().token;
  const response = await http
    .request({
      method: route.method,
      url: pathOf(route, input.params),
      params: input.query,
      signal,
      data: route.method === 'GET' || route.method === 'DELETE' ? undefined : (form ?? input.body ?? {}),
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: form || route.path === LARGE_UPLOAD_PATH ? LARGE_UPLOAD_TIMEOUT_MS : REPLY_TIMEOUT_MS,
    })
    .catch(() => undefined);

  // A request that was called off says nothing about the network.
  if (signal?.aborted) throw new ApiError('failed');
  if (!response) return fail(new ApiError('unreachable'), token);
  if (response.status >= 300) return fail(ApiError.fromResponse(response.status, response.data), token);
  setOnline(true);
  const reply = route.reply?.safeParse(response.data);
  if (reply?.error) throw new ApiError('failed');
  return reply?.data;
}

function fail(error: ApiError, sentToken: string | null): never {
  setOnline(error.kind !== 'unreachable');
  // A late answer about an earlier token must not end the session that replaced it.
  if (error.kind === 'signedOut' && sentToken && sentToken === useSession.getState().token) expireSession();
  throw error;
}

export function call<R extends Route>(
  route: R,
  ...[input, options]: InputArguments<R, RouteInput<R>, CallOptions>
): Promise<RouteReply<R>> {
  return request(route, input as AnyInput | undefined, options) as Promise<RouteReply<R>>;
}
