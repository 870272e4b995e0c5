import { api } from '@matchmaking/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../support';

test('behind a trusted proxy each visitor has their own allowance of codes, and cannot claim another', async () => {
  const world = await startWorld({ TRUST_PROXY: 'loopback', CODE_REQUESTS_PER_IP_HOUR: '1' });
  onTestFinished(() => world.stop());
  const statusFrom = async (forwardedFor: string) => {
    const visitor = world.person();
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await visitor.attempt(api.requestCode, { body: { phone: visitor.phone }, headers })).status;
  };
  expect(await statusFrom('192.0.2.1')).toBe(200);
  expect(await statusFrom('192.0.2.2')).toBe(200);
  expect(await statusFrom('192.0.2.3, 192.0.2.1')).toBe(429);
});
