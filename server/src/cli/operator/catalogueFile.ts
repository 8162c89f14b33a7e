import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { productSchema, type Product } from '../../schemas/product.js';
import { CommandError } from './commandError.js';
import { escapeForTerminal } from './terminalText.js';

const MAX_PRODUCT_COUNT = 200;

const catalogueSchema = z
  .array(productSchema, 'Must be a JSON array of products')
  .max(MAX_PRODUCT_COUNT, `Must have at most ${MAX_PRODUCT_COUNT} products`)
  .superRefine((products, context) => {
    for (const [index, { id }] of products.entries()) {
      const firstIndex = products.findIndex((product) => product.id === id);
      if (firstIndex === index) continue;
      const message = `Duplicates the id of product ${firstIndex + 1}`;
      context.addIssue({ code: 'custom', path: [index, 'id'], message });
    }
  });

function describeIssue({ path: [index, fieldName], message }: z.core.$ZodIssue): string {
  if (index === undefined) return message;
  const productLabel = `Product ${Number(index) + 1}`;
  return `${fieldName ? `${productLabel}, ${String(fieldName)}` : productLabel}: ${message}`;
}

async function readJson(filePath: string): Promise<unknown> {
  try {
    // TextDecoder removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    const reason = escapeForTerminal((error as Error).message);
    throw new CommandError(`Cannot read ${filePath} as JSON: ${reason}`, { cause: error });
  }
}

export async function readCatalogueFile(filePath: string): Promise<Product[]> {
  const result = catalogueSchema.safeParse(await readJson(filePath));
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(describeIssue);
  throw new CommandError([`${filePath} is not a valid catalogue:`, ...descriptions].join('\n  '));
}
