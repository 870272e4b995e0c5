import { request, type IncomingMessage } from 'node:http';
import { api, LIMITS, pathOf } from '@matchmaking/contract';
import { describe, expect, test } from 'vitest';
import { eventually, useWorld } from '../support';

describe('requests', () => {
  const world = useWorld({ REQUESTS_PER_MEMBER_MINUTE: '20' });

  test('a member who floods is told to wait, and a neighbour on the same address is not', async () => {
    const [asha, bala] = [await world.join('Asha'), await world.join('Bala')];
    const replies = await Promise.all(Array.from({ length: 30 }, () => asha.attempt(api.me)));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(10);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await bala.attempt(api.me)).status).toBe(200);
  });

  test('callers without a token share ten times that, whatever address they claim', async () => {
    const stranger = world.person();
    const claiming = (n) => stranger.attempt(api.config, { headers: { 'x-forwarded-for': `192.0.2.${n}` } });
    for (let n = 0; n < 200; n++) await claiming(n);
    expect((await claiming(201)).status).toBe(429);
  });
});

describe('uploads', () => {
  const world = useWorld();

  test('one member cannot fill the memory with photos that never finish', async () => {
    const [asha, bala] = [await world.join('Asha', 'female'), await world.join('Bala', 'male')];
    const upload = (person) =>
      person.attempt(api.addPhoto, { params: { id: person.profileId }, photo: Buffer.alloc(4_000_000) });
    const headers = {
      authorization: `Bearer ${asha.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': LIMITS.photoBytes,
    };
    const stalled = [1, 2, 3, 4].map(() => {
      const sending = request(world.url + pathOf(api.addPhoto, { id: asha.profileId }), {
        method: 'POST',
        headers,
      });
      sending.on('error', () => {}).write('--b\r\n');
      return sending;
    });

    const refusal = await Promise.race(
      stalled.map((sending) => new Promise<IncomingMessage>((resolve) => sending.on('response', resolve))),
    );
    expect(refusal.statusCode).toBe(429);
    expect((await upload(asha)).body.code).toBe('busy');
    expect((await upload(bala)).body.code).toBe('not_an_image');

    for (const sending of stalled) sending.destroy();
    await eventually(
      async () => (await upload(asha)).body.code === 'not_an_image',
      'the room to be given back',
    );
  });
});
