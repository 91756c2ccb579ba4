import { DeviceEventEmitter, Platform } from 'react-native';

/** The library's own JavaScript runs, over a stand-in for its native half. */
const mockSession = {
  getIsPaired: jest.fn(async () => true),
  getIsWatchAppInstalled: jest.fn(async () => true),
  getReachability: jest.fn(async () => false),
  getQueuedUserInfo: jest.fn(async () => ({ 1: { json: 'queued before launch' } })),
  dequeueUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  sendMessage: jest.fn(() => Promise.reject(new Error('Not reachable'))),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const mockWake = jest.fn(async () => {});

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const getEnforcing = (name) =>
    name === 'WatchConnectivity' ? mockSession : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});
jest.mock('@modules/wake-watch', () => ({ WakeWatch: { wake: mockWake } }));

const { watchPort } = require('.');
const settle = () => new Promise((resolve) => setTimeout(resolve));
const onIos = (value, onAndroid) => (Platform.OS === 'ios' ? value : onAndroid);

test('follows pairing, installation and reach', async () => {
  const statuses: string[] = [];
  mockSession.getIsPaired.mockResolvedValueOnce(false);
  mockSession.getIsWatchAppInstalled.mockResolvedValueOnce(false);
  const stop = watchPort.onStatus((status) => statuses.push(status));
  for (const event of ['PairStatus', 'InstallStatus', 'Reachability']) {
    await settle();
    mockSession.getReachability.mockResolvedValue(event === 'Reachability');
    DeviceEventEmitter.emit(`Watch${event}Changed`, {});
  }
  await settle();
  stop();

  expect(statuses).toEqual(
    onIos(['unpaired', 'not-installed', 'out-of-reach', 'in-reach'], ['unsupported']),
  );
});

test('hears live and queued messages, and nothing else', async () => {
  const heard: string[] = [];
  const stop = watchPort.onMessage((text) => heard.push(text));
  await settle();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'live' });
  DeviceEventEmitter.emit('WatchReceiveMessage', { other: 1 });
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '2', userInfo: { json: 'queued' } });
  stop();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'too late' });

  expect(heard).toEqual(onIos(['queued before launch', 'live', 'queued'], []));
});

test('leaves the snapshot as context when the watch is out of reach, and wakes it', async () => {
  watchPort.send('snapshot');
  await watchPort.wake();

  const sent = onIos([[{ json: 'snapshot' }]], []);
  expect(mockSession.updateApplicationContext.mock.calls).toEqual(sent);
  expect(mockSession.sendMessage.mock.calls).toEqual(sent);
  expect(mockWake).toHaveBeenCalledTimes(onIos(1, 0));
});
