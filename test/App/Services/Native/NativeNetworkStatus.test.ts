import {createNativeNetworkStatus} from '../../../../App/Services/Native/NativeNetworkStatus';

test.each([
  [{type: 'wifi', isConnected: true, details: {isConnectionExpensive: false}}, true, true],
  [{type: 'wifi', isConnected: true, details: {isConnectionExpensive: true}}, true, false],
  [{type: 'cellular', isConnected: true, details: {isConnectionExpensive: false}}, true, false],
  [{type: 'unknown', isConnected: null, details: null}, true, false],
  [{type: 'none', isConnected: false, details: null}, false, false],
])('%j has isOnline %s and isUnmetered %s', (state, isOnline, isUnmetered) => {
  const listener = jest.fn();
  createNativeNetworkStatus({configure: jest.fn(), addEventListener: callback => callback(state)}).subscribe(listener);
  expect(listener).toHaveBeenCalledWith({isOnline, isUnmetered});
});

test("turns off the library's requests to a third party", () => {
  const configure = jest.fn();
  createNativeNetworkStatus({configure});
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
