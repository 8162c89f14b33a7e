import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';
import { openDeviceDatabase } from '@/services/database/openDeviceDatabase';
import { KEY_VALUES_TABLE } from '@/services/database/tableNames';

import { FakeDatabaseProvider } from '../../support/FakeDatabaseProvider';

let database;
let listener;

const readUnit = () => database.read((reader) => getJsonValue(reader, 'unit'));
const writeUnit = (unit) =>
  database.write((transaction) => setJsonValue(transaction, 'unit', unit));

function writeUnitAndThrow() {
  return database.write(async (transaction) => {
    await setJsonValue(transaction, 'unit', 'lb');
    throw new Error('Expected failure');
  });
}

beforeEach(async () => {
  database = await openDeviceDatabase(new FakeDatabaseProvider());
  listener = jest.fn();
  database.subscribe(listener);
});

it('reports the changed tables after a commit', async () => {
  await writeUnit('kg');

  expect(listener.mock.calls).toEqual([[new Set([KEY_VALUES_TABLE])]]);
});

it('reports nothing when a value is set to what it was', async () => {
  await writeUnit('kg');
  await writeUnit('kg');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('returns null for a deleted value', async () => {
  await writeUnit('kg');

  await database.write((transaction) => deleteJsonValue(transaction, 'unit'));

  expect(await readUnit()).toBeNull();
});

it('rolls back when the task throws', async () => {
  await expect(writeUnitAndThrow()).rejects.toThrow('Expected failure');

  expect(await readUnit()).toBeNull();
});

it('reports nothing after a rollback', async () => {
  await expect(writeUnitAndThrow()).rejects.toThrow('Expected failure');

  expect(listener).not.toHaveBeenCalled();
});

it('isolates concurrent tasks from a transaction that rolls back', async () => {
  const results = await Promise.allSettled([writeUnit('kg'), writeUnitAndThrow(), readUnit()]);

  expect(results[2]).toEqual({ status: 'fulfilled', value: 'kg' });
});

it('finishes queued tasks before it closes', async () => {
  const [writeResult] = await Promise.allSettled([writeUnit('kg'), database.close()]);

  expect(writeResult.status).toBe('fulfilled');
});

it('rejects a task that is queued after close', async () => {
  void database.close();

  await expect(readUnit()).rejects.toThrow('The database is closed');
});

describe('a subscriber that throws', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    listener.mockImplementation(() => {
      throw new Error('Expected failure');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it('does not reject the committed write', async () => {
    await expect(writeUnit('kg')).resolves.toBeUndefined();
  });

  it('does not skip later subscribers', async () => {
    const laterListener = jest.fn();
    database.subscribe(laterListener);

    await writeUnit('kg');

    expect(laterListener).toHaveBeenCalled();
  });
});
