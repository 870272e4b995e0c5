import { AwsClient } from 'aws4fetch';
import { Outage } from '../outage';
import type { PhotoStore } from '../services';
import { badSetting, type S3Settings } from '../settings';

const TIMEOUT_MS = 15_000;
const PREFIX = 'photos/';

function valuesOf(tag: string, xml: string): string[] {
  return [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map(([, value]) => value ?? '');
}

export async function openS3Store({ bucketUrl, ...credentials }: S3Settings): Promise<PhotoStore> {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const objectUrl = (name: string): string => `${bucketUrl}/${PREFIX}${encodeURIComponent(name)}`;

  /** The body of the reply, or nothing when the object is absent. */
  async function request(method: string, url: string, body?: Buffer): Promise<Buffer | undefined> {
    const response = await client
      .fetch(url, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .catch((cause: unknown) => Promise.reject(new Outage('The photo store does not answer', { cause })));
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (method !== 'PUT' && valuesOf('Code', bytes.toString())[0] === 'NoSuchKey') return undefined;
    throw new Outage(`The photo store answered ${response.status}`);
  }

  async function list(query: Record<string, string>): Promise<string> {
    const search = new URLSearchParams({ 'list-type': '2', prefix: PREFIX, ...query });
    return String(await request('GET', `${bucketUrl}?${search}`));
  }

  await list({ 'max-keys': '1' }).catch((error: Error) => {
    throw badSetting(
      'S3_BUCKET_URL',
      `${error.message}. The bucket must exist, and the S3 keys must open it.`,
    );
  });

  return {
    put: async (name, bytes) => void (await request('PUT', objectUrl(name), bytes)),
    get: (name) => request('GET', objectUrl(name)),
    remove: async (name) => void (await request('DELETE', objectUrl(name))),
    async *names() {
      let page = await list({});
      for (;;) {
        const keys = valuesOf('Key', page);
        yield* keys.map((key) => key.slice(PREFIX.length));
        const last = keys.at(-1);
        if (!last || valuesOf('IsTruncated', page)[0] !== 'true') return;
        page = await list({ 'start-after': last });
      }
    },
  };
}
