import { readFileSync, writeFileSync } from 'node:fs';
import { apiDocs } from './api-docs';

for (const [file, content] of Object.entries(await apiDocs(readFileSync('docs/api.md', 'utf8')))) {
  writeFileSync(file, content);
}
