import { spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { eventually } from './eventually';
import { endProcess, freePorts, programs } from './programs';

const keys = { accessKeyId: 'tester', secretAccessKey: 'tester-secret' };

/** SeaweedFS on loopback, as a real S3-compatible store that checks signatures. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'matchmaking-s3-'));
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'tester', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const options = [
    ...['dir=.', 'ip=127.0.0.1', 's3', 's3.config=s3.json', 's3.port.iceberg=0', 'master.telemetry=false'],
    ...[
      'filer.localSocket=filer.sock',
      's3.localSocket=s3.sock',
      'master.volumeSizeLimitMB=16',
      'volume.max=100',
    ],
    ...listeners.map((name, index) => `${name}=${ports[index]}`),
  ];
  const child = spawn(programs.weed!, ['server', ...options.map((option) => `-${option}`)], {
    cwd: folder,
    stdio: 'ignore',
  });

  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  const created = (url: string) =>
    eventually(
      async () => (await client.fetch(url, { method: 'PUT' }).catch(() => undefined))?.ok,
      url,
      120_000,
    );

  return {
    /** The settings for a new, empty bucket. */
    async bucket(name: string) {
      const url = `http://127.0.0.1:${ports[0]}/${name}`;
      await created(url);
      await created(`${url}/ready`);
      return {
        S3_BUCKET_URL: url,
        S3_ACCESS_KEY_ID: keys.accessKeyId,
        S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
      };
    },
    async stop() {
      await endProcess(child);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
