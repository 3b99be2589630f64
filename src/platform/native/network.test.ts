import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
}));

test.each([
  ['192.168.1.23', '192.168.1.23'],
  ['10.169.254.7', '10.169.254.7'],
  ['0.0.0.0', null],
  ['169.254.12.34', null],
  ['', null],
])('maps the address "%s" to %s', async (address, expectedAddress) => {
  jest.mocked(getIpAddressAsync).mockResolvedValue(address);

  expect(await network.getWifiAddress()).toBe(expectedAddress);
});

test('has no address when the query rejects', async () => {
  jest.mocked(getIpAddressAsync).mockRejectedValue(new Error('Wi-Fi information is unavailable'));

  expect(await network.getWifiAddress()).toBeNull();
});

test('signals a network state change', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith();
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = network.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
