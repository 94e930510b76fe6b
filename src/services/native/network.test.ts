import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('turns off the reachability requests', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
