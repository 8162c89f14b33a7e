import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { generateOpenApiJson } from '../http/openApi.js';
import { routes } from '../routes/index.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const json = generateOpenApiJson(routes);

if (!values.check) {
  await writeFile(OUTPUT_URL, json);
} else if ((await readFile(OUTPUT_URL, 'utf8')) !== json) {
  console.error('openapi.json differs from the route declarations. Run `npm run openapi`.');
  process.exitCode = 1;
}
