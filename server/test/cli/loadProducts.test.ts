import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { PHOTO } from '../support/community.js';
import { PRODUCT } from '../support/fixtures.js';
import { setUpOperator } from '../support/operator.js';
import { startTestServer } from '../support/testServer.js';

const { database, signIn } = await startTestServer();
const { runOperator, workingDirectory } = await setUpOperator(database);
const { client } = await signIn();

async function loadFile(contents: string | Buffer) {
  await writeFile(path.join(workingDirectory, 'products.json'), contents);
  return runOperator('load-products', 'products.json');
}

function serializeWithSecondProduct(overrides: object) {
  return JSON.stringify([PRODUCT, { ...PRODUCT, id: 'second', ...overrides }]);
}

async function expectCatalogue(items: object[]) {
  await client.get('/products').expect(200, { items, nextCursor: null });
}

beforeEach(async () => {
  await loadFile(JSON.stringify([PRODUCT]));
});

it("replaces the catalogue, in the file's order", async () => {
  const products = ['b', 'c', 'a'].map((id) => ({ ...PRODUCT, id }));

  await loadFile(JSON.stringify(products));

  await expectCatalogue(products);
});

it('reads a file with a byte order mark', async () => {
  await loadFile('\ufeff[]\r\n');

  await expectCatalogue([]);
});

it('accepts a data URL as imageUrl', async () => {
  const products = [{ ...PRODUCT, imageUrl: `data:image/jpeg;base64,${PHOTO}` }];

  await loadFile(JSON.stringify(products));

  await expectCatalogue(products);
});

describe.each([
  ['invalid JSON', '[{', /Cannot read .*products\.json as JSON/],
  ['an encoding other than UTF-8', Buffer.from('["£"]', 'latin1'), /utf-8/],
  ['an object', '{}', /Must be a JSON array of products/],
  ['a missing field', serializeWithSecondProduct({ title: undefined }), /Product 2, title: /],
  ['a duplicate id', serializeWithSecondProduct({ id: PRODUCT.id }), /id of product 1/],
  [
    'an HTTP shopUrl',
    serializeWithSecondProduct({ shopUrl: 'http://shop.example' }),
    /Product 2, shopUrl: Must be an https/,
  ],
  [
    'a file: imageUrl',
    serializeWithSecondProduct({ imageUrl: 'file:///image.jpg' }),
    /Product 2, imageUrl: Must be an https/,
  ],
])('a file with %s', (_description, contents, expectedMessage) => {
  it('is rejected with the cause', async () => {
    await expect(loadFile(contents)).rejects.toThrow(expectedMessage);
  });

  it('leaves the catalogue unchanged', async () => {
    await expect(loadFile(contents)).rejects.toThrow();

    await expectCatalogue([PRODUCT]);
  });
});

it('names a file that does not exist', async () => {
  await expect(runOperator('load-products', 'missing.json')).rejects.toThrow(
    /missing\.json.*no such file/,
  );
});
