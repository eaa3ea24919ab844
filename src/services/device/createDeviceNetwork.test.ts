import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { createDeviceNetwork } from './createDeviceNetwork';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [NetworkStateType.WIFI, true, 'wifi'],
  [NetworkStateType.ETHERNET, true, 'wifi'],
  [NetworkStateType.CELLULAR, true, 'cellular'],
  [NetworkStateType.VPN, true, 'cellular'],
  [NetworkStateType.WIFI, false, 'offline'],
])('maps the type %s with isConnected %p to %s', async (type, isConnected, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected });

  expect(await createDeviceNetwork().getStatus()).toBe(expected);
});

it('passes the status of a change to the listener', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  const [emitChange] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitChange({ type: NetworkStateType.CELLULAR, isConnected: true });

  expect(listener.mock.calls).toEqual([['cellular']]);
});
