import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await keyValueStorage.writeValue('batch', '{}');
  await keyValueStorage.writeValue('settings', '[]');
});

test('reads the stored values and omits a missing key', async () => {
  const values = await keyValueStorage.readValues(['batch', 'settings', 'missing']);

  expect(values).toStrictEqual({ batch: '{}', settings: '[]' });
});

test.each([
  [['batch'], ['settings']],
  [[], ['batch', 'settings']],
])('deletes only the keys %j', async (keys, expectedKeys) => {
  await keyValueStorage.deleteValues(keys);

  expect(await keyValueStorage.listKeys()).toEqual(expectedKeys);
});

test('rejects a failed read instead of reporting missing values', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

  await expect(keyValueStorage.readValues(['batch'])).rejects.toThrow('Row too big');
});

test('rejects a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(keyValueStorage.writeValue('batch', '{}')).rejects.toThrow('SQLITE_FULL');
});
