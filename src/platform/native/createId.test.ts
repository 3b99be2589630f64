import { createId } from './createId';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

test("formats expo-crypto's random bytes as a version 4 UUID", () => {
  expect(createId()).toBe('11111111-1111-4111-9111-111111111111');
});
