import { seedDemoCommunity } from '../../dev/demo/community/seedDemoCommunity';
import { startGateway, type Gateway } from '../../dev/tools/gateway';
import { queryDatabase } from '../../dev/tools/postgres';
import { startTestBackend, type TestBackend } from '../../dev/tools/testBackend';

let backend: TestBackend;
let gateway: Gateway;

beforeAll(async () => {
  backend = await startTestBackend();
  gateway = await startGateway(backend);
});

afterAll(async () => {
  await gateway.stop();
  await backend.stop();
});

it('creates the demo community once when it is seeded twice', async () => {
  await seedDemoCommunity(gateway.url);
  await seedDemoCommunity(gateway.url);

  const [rowCounts] = await queryDatabase(
    backend.databaseUrl,
    `SELECT (SELECT count(*)::int FROM accounts) AS accounts,
            (SELECT count(*)::int FROM posts) AS posts,
            (SELECT count(*)::int FROM likes) AS likes,
            (SELECT count(*)::int FROM comments) AS comments`,
    [],
  );
  expect(rowCounts).toEqual({ accounts: 5, posts: 4, likes: 13, comments: 6 });
});
