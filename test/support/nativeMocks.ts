import { File, Paths } from 'expo-file-system';
import { AppState, type AppStateStatus } from 'react-native';

/** Empties the in-memory disk that jest-expo puts behind expo-file-system. */
export function clearMockDisk(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function createMockFile(uri: string, content = 'photo'): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Returns a function that emits an `AppState` change to the current listeners. */
export function mockAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => listeners.forEach((listener) => listener(state));
}
