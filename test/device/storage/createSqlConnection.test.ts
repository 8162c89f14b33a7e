import { createSqlConnection } from '@/device/storage/createSqlConnection';

const SQL = 'SELECT ?';

let statement;
let database;
let connection;

beforeEach(() => {
  statement = {
    executeAsync: jest.fn(async (params) => ({ changes: 3, getAllAsync: async () => params })),
    finalizeAsync: jest.fn(async () => {}),
  };
  database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn(async () => {}) };
  connection = createSqlConnection(database);
});

it('prepares a repeated statement once', async () => {
  await connection.getAllAsync(SQL, [1]);
  await connection.getAllAsync(SQL, [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('binds new parameters to a cached statement', async () => {
  await connection.getAllAsync(SQL, [1]);

  expect(await connection.getAllAsync(SQL, [2])).toEqual([2]);
});

it('returns the count of changed rows', async () => {
  expect(await connection.runAsync(SQL, [1])).toEqual({ changes: 3 });
});

it('finalizes a statement with many parameters after its use', async () => {
  await connection.runAsync(SQL, Array(500).fill(1));

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a cached statement before it closes the database', async () => {
  await connection.getAllAsync(SQL, [1]);

  await connection.closeAsync();

  const [finalizeOrder] = statement.finalizeAsync.mock.invocationCallOrder;
  expect(finalizeOrder).toBeLessThan(database.closeAsync.mock.invocationCallOrder[0]);
});

describe('after a cached statement fails', () => {
  beforeEach(async () => {
    await connection.runAsync(SQL, [1]);
    statement.executeAsync.mockRejectedValueOnce(new Error('disk is full'));
    await expect(connection.runAsync(SQL, [2])).rejects.toThrow('disk is full');
  });

  it('has finalized it', () => {
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('prepares it again', async () => {
    await connection.runAsync(SQL, [3]);

    expect(database.prepareAsync).toHaveBeenCalledTimes(2);
  });
});
