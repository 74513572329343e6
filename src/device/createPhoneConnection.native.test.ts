import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createPhoneConnection } from './createPhoneConnection';

function getFirstState() {
  return new Promise(resolve => createPhoneConnection().subscribe(resolve));
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', async (isConnected, expected) => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
  expect(await getFirstState()).toBe(expected);
});

test('a change is reported', () => {
  const listener = jest.fn();
  createPhoneConnection().subscribe(listener);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('no reachability probe is sent', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  await getFirstState();
  expect(fetchSpy).not.toHaveBeenCalled();
});
