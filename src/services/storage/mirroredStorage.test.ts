import { createFakeAdapters } from '../../../test/fakes/fakeAdapters';
import { createMirroredStorage } from './mirroredStorage';

const KEYS = Array.from({ length: 250 }, (_, index) => `key${index}`);

let adapters, storage;

beforeEach(async () => {
  adapters = createFakeAdapters();
  storage = createMirroredStorage(adapters);
  for (const key of KEYS) await storage.writeValue(key, `value of ${key}`);
});

test('readValues passes every value once', async () => {
  const accept = jest.fn(() => true);

  await storage.readValues(accept);

  expect(accept.mock.calls).toEqual(KEYS.map((key) => [key, `value of ${key}`]));
});

test('readValues asks AsyncStorage for at most 100 keys at a time', async () => {
  const readValues = jest.spyOn(adapters.keyValueStorage, 'readValues');

  await storage.readValues(() => true);

  expect(readValues.mock.calls.map(([keys]) => keys.length)).toEqual([100, 100, 50]);
});
