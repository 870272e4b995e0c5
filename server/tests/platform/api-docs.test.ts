import { readFileSync } from 'node:fs';
import { api, type Route } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { apiDocs } from '../../../scripts/api-docs';
import { bindings } from '../../src/app';
import { packageFile } from '../../src/package-files';

const read = (file) => readFileSync(packageFile(file), 'utf8');

test('the API reference matches the contract', async () => {
  for (const [file, content] of Object.entries(await apiDocs(read('docs/api.md')))) {
    expect(read(file) === content, `${file} is out of date: run npm run docs:api`).toBe(true);
  }
});

test('every route of the contract is answered, once', () => {
  const names = (routes: Route[]) => routes.map(({ method, path }) => `${method} ${path}`).sort();
  expect(names(bindings.map(({ route }) => route))).toEqual(names(Object.values(api)));
});
