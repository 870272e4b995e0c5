import { isIP, isIPv6 } from 'node:net';
import { join, resolve } from 'node:path';
import { wholeNumber, type CountryCode } from '@matchmaking/contract';
import { isSupportedCountry } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { packageFile } from '../package-files';
import { OperatorError } from './operator-error';

export interface S3Settings {
  /** With the bucket as its path or host name. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  demo: boolean;
  host: string;
  port: number;
  publicUrl: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  dataDir: string;
  webAppDir: string;
  databaseUrl: string | undefined;
  databaseConnections: number;
  secretKey: string | undefined;
  s3: S3Settings | undefined;
  smsGatewayUrl: string | undefined;
  allowedCountries: CountryCode[];
  codeRequestsPerIpHour: number;
  requestsPerMemberMinute: number;
  grievanceContact: string | undefined;
  /** Where the web app may send its crash reports. */
  sentryOrigin: string | undefined;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

const INDIA_AND_DIASPORA = 'IN,US,CA,GB,IE,DE,NL,AU,NZ,SG,MY,AE,SA,QA,KW,OM,BH';

const count = (min: number, max: number): z.ZodType<number, number | string> => wholeNumber('It', min, max);
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'It must be an address that starts with http:// or https://.',
  abort: true,
});
const webAddress = httpUrl.refine(
  (url) => !new URL(url).username,
  'It cannot have a user name before the host.',
);
const baseAddress = webAddress.transform((url) => url.replace(/\/+$/, ''));
const countryCode = z
  .string()
  .toUpperCase()
  .pipe(
    z.custom<CountryCode>(
      (code) => isSupportedCountry(String(code)),
      'It must list two-letter country codes, such as IN,US,GB.',
    ),
  );
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'It must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8.',
);

const variables = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], 'It must be an IP address or a host name, without a port.')
    .default('127.0.0.1'),
  PORT: count(0, 65_535).default(3000),
  PUBLIC_URL: baseAddress
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'It cannot have a path.')
    .optional(),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  DATA_DIR: z.string().default('.data'),
  WEB_APP_DIR: z.string().default(packageFile('dist/web')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'It must start with postgres://.')
    .optional(),
  DATABASE_CONNECTIONS: count(4, 500).default(12),
  SECRET_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'It must be 64 hex digits.')
    .optional(),
  S3_BUCKET_URL: baseAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMS_GATEWAY_URL: webAddress.optional(),
  ALLOWED_COUNTRIES: list
    .pipe(z.array(countryCode).min(1, 'It must name a country.'))
    .prefault(INDIA_AND_DIASPORA),
  CODE_REQUESTS_PER_IP_HOUR: count(1, 1_000_000_000).default(60),
  REQUESTS_PER_MEMBER_MINUTE: count(1, 100_000_000).default(3000),
  GRIEVANCE_CONTACT: z.string().max(300, 'It can be at most 300 characters.').optional(),
  SENTRY_DSN: httpUrl.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info'], 'It must be error, warn or info.'))
    .default('warn'),
});
type Variables = z.output<typeof variables>;

export function badSetting(name: keyof Variables, fault: string): OperatorError {
  return new OperatorError(`Check the setting ${name}. ${fault}`);
}

function parseVariables(environment: Environment): Variables {
  const given = Object.keys(variables.shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const parsed = variables.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw badSetting(issue?.path[0] as keyof Variables, issue?.message ?? '');
}

function s3Settings(given: Variables): S3Settings | undefined {
  if (!given.S3_BUCKET_URL && !given.S3_ACCESS_KEY_ID && !given.S3_SECRET_ACCESS_KEY) return undefined;
  const needed = (name: keyof Variables & `S3_${string}`): string => {
    const value = given[name];
    if (!value) throw badSetting(name, 'It is needed along with the other S3 settings.');
    return value;
  };
  return {
    bucketUrl: needed('S3_BUCKET_URL'),
    region: given.S3_REGION,
    accessKeyId: needed('S3_ACCESS_KEY_ID'),
    secretAccessKey: needed('S3_SECRET_ACCESS_KEY'),
  };
}

export function originOf(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export function readSettings(environment: Environment): Settings {
  const given = parseVariables(environment);
  if (given.DATABASE_URL && !given.SECRET_KEY) {
    throw badSetting('SECRET_KEY', 'It is needed with DATABASE_URL. Make one with `openssl rand -hex 32`.');
  }
  if (given.PUBLIC_URL?.startsWith('https:') && given.TRUST_PROXY.length === 0) {
    throw badSetting(
      'TRUST_PROXY',
      'It must name the proxy that serves PUBLIC_URL, or all members would share its limit on sign-in codes.',
    );
  }
  return {
    demo: false,
    host: given.HOST,
    port: given.PORT,
    publicUrl: given.PUBLIC_URL ?? originOf(given.HOST, given.PORT),
    trustedProxies: given.TRUST_PROXY,
    dataDir: resolve(given.DATA_DIR),
    webAppDir: resolve(given.WEB_APP_DIR),
    databaseUrl: given.DATABASE_URL,
    databaseConnections: given.DATABASE_CONNECTIONS,
    secretKey: given.SECRET_KEY,
    s3: s3Settings(given),
    smsGatewayUrl: given.SMS_GATEWAY_URL,
    allowedCountries: given.ALLOWED_COUNTRIES,
    codeRequestsPerIpHour: given.CODE_REQUESTS_PER_IP_HOUR,
    requestsPerMemberMinute: given.REQUESTS_PER_MEMBER_MINUTE,
    grievanceContact: given.GRIEVANCE_CONTACT,
    sentryOrigin: given.SENTRY_DSN && new URL(given.SENTRY_DSN).origin,
    logLevel: given.LOG_LEVEL,
  };
}

/** The demo keeps to a folder of its own, whatever is set: it touches no real store and texts nobody. */
export function demoSettings(settings: Settings): Settings {
  return {
    ...settings,
    demo: true,
    dataDir: join(settings.dataDir, 'demo'),
    databaseUrl: undefined,
    secretKey: undefined,
    s3: undefined,
    smsGatewayUrl: undefined,
  };
}

/** Whoever reads the terminal could sign in as anyone, so codes go there only when nobody else can connect. */
export function assertCodesCanBeDelivered({ smsGatewayUrl, demo, host }: Settings): void {
  const loopback = host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));
  if (smsGatewayUrl || demo || loopback) return;
  throw badSetting('SMS_GATEWAY_URL', 'It is needed when HOST is not a loopback address.');
}
