import { subscribeToLiveUpdates } from './liveUpdates';

let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = jest.fn(url => {
    const socket = { url, send: jest.fn(), close: jest.fn(() => socket.onclose?.()) };
    sockets.push(socket);
    return socket;
  });
});

afterEach(() => jest.useRealTimers());

test('the token is the first message and is not in the URL', () => {
  subscribeToLiveUpdates('https://api.test', 'secret', jest.fn());

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/sync/live');
  expect(sockets[0].send).toHaveBeenCalledWith('secret');
});

test('a closed socket is reopened, with a sync', () => {
  const onChange = jest.fn();
  subscribeToLiveUpdates('https://api.test', 'secret', onChange);

  sockets[0].onclose();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(2);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('unsubscribing closes the socket without reopening it', () => {
  const unsubscribe = subscribeToLiveUpdates('https://api.test', 'secret', jest.fn());

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
