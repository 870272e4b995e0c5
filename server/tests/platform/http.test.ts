import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { api, LIMITS, type Route } from '@matchmaking/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { useWorld, type Person } from '../support';

const world = useWorld();
let asha: Person;
beforeAll(async () => void (asha = await world.join('Asha', 'female')));

const routes = Object.values<Route>(api);
const anyParams = { id: randomUUID(), profileId: randomUUID(), userId: randomUUID(), photoId: randomUUID() };

async function raw(method: string, path: string, body?: string, headers = {}) {
  const response = await fetch(world.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${asha.token}`, ...headers },
  });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

describe('tokens', () => {
  const guarded = routes.filter(({ access }) => access !== 'open');

  test('every route but the open ones answers 401 without a live token', async () => {
    for (const token of [undefined, 'made-up']) {
      const stranger = Object.assign(world.person(), { token });
      for (const route of guarded) {
        const { status, body } = await stranger.send(route, { params: anyParams });
        expect([route.path, status, body.code]).toEqual([route.path, 401, 'signed_out']);
      }
    }
  });

  test("a sign-up token opens none of a member's routes", async () => {
    const newcomer = world.person();
    await newcomer.signIn();
    for (const route of guarded.filter(({ access }) => !access || access === 'recheck')) {
      expect([route.path, (await newcomer.send(route, { params: anyParams })).status]).toEqual([
        route.path,
        403,
      ]);
    }
  });

  test('the token is checked before the body is read', async () => {
    expect((await raw('POST', '/interests', '{oops', { authorization: '' })).status).toBe(401);
  });
});

describe('input', () => {
  test('malformed JSON is refused with a sentence', async () => {
    expect(await raw('PATCH', '/me', '{"name":')).toEqual({
      status: 422,
      body: { code: 'invalid', message: 'The request is not valid JSON.' },
    });
  });

  test.each([undefined, '', ' \n', 'null'])('a body of %j counts as an empty object', async (body) => {
    expect((await raw('PATCH', '/me', body, { 'content-type': 'application/json' })).status).toBe(200);
  });

  test.each([
    [api.updateMe, { brokerMode: 'yes' }, 'brokerMode', 'The value of “broker mode” must be true or false.'],
    [api.updateMe, [], undefined, 'The request must be a JSON object.'],
    [
      api.syncContacts,
      { hashes: [], mode: 'merge' },
      'mode',
      'The value of “mode” must be one of: replace, add.',
    ],
    [api.syncContacts, { hashes: ['xyz'] }, 'hashes', 'A hashed number is 64 hex digits.'],
  ])('bad input names its field, in plain words (%#)', async (route, body, field, message) => {
    const reply = await asha.send(route, { body });
    expect([reply.status, reply.body]).toEqual([422, { code: 'invalid', field, message }]);
  });

  test('a malformed id, an unknown id and an unknown path get the same 404', async () => {
    const absent = await raw('GET', `/profiles/${randomUUID()}`);
    expect(absent.status).toBe(404);
    for (const path of ['/profiles/7', '/profiles/%ff', `/profiles/${'a'.repeat(500)}`, '/nowhere']) {
      expect(await raw('GET', path)).toEqual(absent);
    }
  });

  test('an empty filter is no filter', async () => {
    expect((await raw('GET', `/profiles/${asha.profileId}/feed?ageMin=&city=&cursor=`)).status).toBe(200);
  });

  test('an oversized body is told the limit', async () => {
    const { status, body } = await asha.attempt(api.updateMe, { body: { name: 'a'.repeat(200_000) } });
    expect([status, body.message]).toEqual([413, expect.stringContaining('128 KB')]);
  });

  test.each([
    [LIMITS.contacts + 1, 422],
    [LIMITS.contacts * 4, 413],
  ])('%i contacts are told the limit on contacts', async (count, expected) => {
    const { status, body } = await asha.attempt(api.syncContacts, {
      body: { hashes: Array(count).fill(asha.hash) },
    });
    expect([status, body.message]).toEqual([expected, expect.stringContaining('10,000')]);
  });

  test('an oversized photo is told the limit on photos', async () => {
    const photo = Buffer.alloc(LIMITS.photoBytes + 1);
    const { status, body } = await asha.attempt(api.addPhoto, { params: { id: asha.profileId }, photo });
    expect([status, body.message]).toEqual([413, expect.stringContaining('15 MB')]);
  });

  test('so is one whose upload pauses exactly at the limit', async () => {
    async function* body() {
      yield Buffer.from('--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n');
      yield Buffer.alloc(LIMITS.photoBytes);
      await sleep(500);
      yield Buffer.from('the rest of the photo\r\n--b--\r\n');
    }
    const { status } = await fetch(`${world.url}/profiles/${asha.profileId}/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${asha.token}`, 'content-type': 'multipart/form-data; boundary=b' },
      body: body(),
      duplex: 'half',
    });
    expect(status).toBe(413);
  });

  test.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut',
    ],
  ])("an upload that is not a whole file is the sender's fault (%s)", async (type, body) => {
    expect(
      (await raw('POST', `/profiles/${asha.profileId}/photos`, body, { 'content-type': type })).status,
    ).toBe(422);
  });
});

describe('replies', () => {
  test('are never stored by a cache', async () => {
    for (const reply of [await asha.attempt(api.me), await world.person().attempt(api.me)]) {
      expect(reply.headers.get('cache-control')).toBe('no-store');
    }
  });

  test('health answers GET and HEAD with 204', async () => {
    expect([(await raw('GET', '/health')).status, (await raw('HEAD', '/health')).status]).toEqual([204, 204]);
  });

  test('an app on another origin may write, and may read a refusal', async () => {
    const origin = 'http://localhost:8081';
    const asking = {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'idempotency-key',
    };
    const { headers } = await fetch(`${world.url}/me`, { method: 'OPTIONS', headers: asking });
    expect(headers.get('access-control-allow-methods')).toContain('PATCH');
    expect(headers.get('access-control-allow-headers')).toBe('idempotency-key');
    const refusal = await world.person().attempt(api.me, { headers: { origin } });
    expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
  });

  test('over plain HTTP, no header sends the browser to HTTPS', async () => {
    const { headers } = await asha.attempt(api.config);
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self'(?!.*upgrade-insecure)/);
    expect(headers.has('strict-transport-security')).toBe(false);
  });
});
