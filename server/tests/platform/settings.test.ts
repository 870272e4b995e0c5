import { expect, test } from 'vitest';
import { assertCodesCanBeDelivered, demoSettings, readSettings } from '../../src/platform/settings';

const KEY = 'ab'.repeat(32);

test('with nothing set, the server keeps to this computer and believes no proxy', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://127.0.0.1:3000',
    trustedProxies: [],
    codeRequestsPerIpHour: 60,
    allowedCountries: expect.arrayContaining(['IN', 'US', 'AE']),
  });
});

test('spacing, case, blanks and a trailing slash make no difference', () => {
  const typed = {
    PORT: ' 8080 ',
    ALLOWED_COUNTRIES: 'in, np ,',
    PUBLIC_URL: 'http://a.example/',
    DATABASE_URL: '',
  };
  expect(readSettings(typed)).toEqual(
    readSettings({ PORT: '8080', ALLOWED_COUNTRIES: 'IN,NP', PUBLIC_URL: 'http://a.example' }),
  );
});

test("a slash that ends the gateway's password is kept", () => {
  const SMS_GATEWAY_URL = 'http://127.0.0.1:13013/cgi-bin/sendsms?username=m&password=a/b/';
  expect(readSettings({ SMS_GATEWAY_URL }).smsGatewayUrl).toBe(SMS_GATEWAY_URL);
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['HOST', { HOST: '0.0.0.0:80' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'a.example' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://a.example/app' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { PUBLIC_URL: 'https://a.example' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://db', SECRET_KEY: KEY }],
  ['SECRET_KEY', { DATABASE_URL: 'postgres://db/app' }],
  ['SECRET_KEY', { SECRET_KEY: 'hunter2' }],
  ['SMS_GATEWAY_URL', { SMS_GATEWAY_URL: 'ftp://hunter2' }],
  ['SENTRY_DSN', { SENTRY_DSN: 'hunter2' }],
  ['ALLOWED_COUNTRIES', { ALLOWED_COUNTRIES: 'IN,UK' }],
  ['CODE_REQUESTS_PER_IP_HOUR', { CODE_REQUESTS_PER_IP_HOUR: '0' }],
  ['S3_SECRET_ACCESS_KEY', { S3_BUCKET_URL: 'https://s3.example/photos', S3_ACCESS_KEY_ID: 'hunter2' }],
])('a bad %s is named, and its value is not repeated', (name, environment) => {
  expect(() => readSettings(environment)).toThrow(
    new RegExp(`^Check the setting ${name}\\. It (?!.*hunter2)`),
  );
});

test('codes are printed only on loopback or in the demo', () => {
  const open = readSettings({ HOST: '0.0.0.0' });
  expect(() => assertCodesCanBeDelivered(open)).toThrow('SMS_GATEWAY_URL');
  expect(() => assertCodesCanBeDelivered(readSettings({ HOST: '127.a.example' }))).toThrow('SMS_GATEWAY_URL');
  const behindProxy = readSettings({
    PUBLIC_URL: 'https://a.example',
    TRUST_PROXY: 'loopback',
    SMS_GATEWAY_URL: 'http://127.0.0.1:13013',
  });
  for (const settings of [demoSettings(open), readSettings({ HOST: '::1' }), behindProxy]) {
    expect(() => assertCodesCanBeDelivered(settings)).not.toThrow();
  }
});

test('the demo touches no real database, folder or gateway', () => {
  const real = {
    DATA_DIR: '/srv/m',
    DATABASE_URL: 'postgres://db/app',
    SECRET_KEY: KEY,
    SMS_GATEWAY_URL: 'http://sms',
  };
  expect(demoSettings(readSettings(real))).toMatchObject({
    dataDir: '/srv/m/demo',
    databaseUrl: undefined,
    secretKey: undefined,
    smsGatewayUrl: undefined,
  });
});
