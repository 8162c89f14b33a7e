import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSampleCatalogue } from '../demo/shop/createSampleCatalogue';
import { runOperatorCommand } from './apiServer';
import { queryDatabase } from './postgres';

/** Does nothing if the database at `databaseUrl` already has products. */
export async function loadSampleCatalogue(databaseUrl: string): Promise<void> {
  const existingProducts = await queryDatabase(databaseUrl, 'SELECT id FROM products LIMIT 1');
  if (existingProducts.length > 0) return;

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kinscale-'));
  try {
    const filePath = path.join(temporaryDirectory, 'catalogue.json');
    await writeFile(filePath, JSON.stringify(await createSampleCatalogue()));
    await runOperatorCommand(databaseUrl, ['load-products', filePath]);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
