import { clearCache, readCache, writeCache } from '../../services/cacheStorage';
import { createUserStorage } from '../../services/userStorage';
import { createMemoryStorage } from '../support/fakes/storage';

let storage;
let userStorage;

beforeEach(() => {
  storage = createMemoryStorage();
  userStorage = createUserStorage(storage, 'user-1');
});

test('reads back a written value', async () => {
  await writeCache(userStorage, 'roster', [{ displayName: 'Zoë' }]);

  expect(await readCache(userStorage, 'roster')).toEqual([{ displayName: 'Zoë' }]);
});

test('reads a cached null as a miss, so only the server can report a missing document', async () => {
  await writeCache(userStorage, 'profile', null);

  expect(await readCache(userStorage, 'profile')).toBeUndefined();
});

test('reads malformed JSON as a miss', async () => {
  await userStorage.setItem('cache:roster', '[{"displayName":');

  expect(await readCache(userStorage, 'roster')).toBeUndefined();
});

test('reads a storage error as a miss', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));

  expect(await readCache(userStorage, 'roster')).toBeUndefined();
});

test('removes the previous value when its replacement cannot be written', async () => {
  await writeCache(userStorage, 'roster', ['removed player']);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await writeCache(userStorage, 'roster', []);

  expect(await readCache(userStorage, 'roster')).toBeUndefined();
});

test("hides one user's values from another user", async () => {
  await writeCache(userStorage, 'roster', ['player']);

  expect(await readCache(createUserStorage(storage, 'user-2'), 'roster')).toBeUndefined();
});

test("clearCache removes only the user's cached values", async () => {
  await writeCache(userStorage, 'roster', []);
  await userStorage.setItem('queue:session-1', '{}');
  await writeCache(createUserStorage(storage, 'user-2'), 'roster', []);

  await clearCache(userStorage);

  expect([...storage.items.keys()]).toEqual([
    'spotup:v1:user-1:queue:session-1',
    'spotup:v1:user-2:cache:roster',
  ]);
});

test('clearCache keeps the keys that its predicate rejects', async () => {
  await writeCache(userStorage, 'roster:team-1', []);
  await writeCache(userStorage, 'roster:team-2', []);

  await clearCache(userStorage, (key) => key === 'roster:team-1');

  expect(await userStorage.getAllKeys()).toEqual(['cache:roster:team-2']);
});
