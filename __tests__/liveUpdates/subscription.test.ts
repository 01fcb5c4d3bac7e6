import { MAX_RETRY_DELAY_MS, subscribeToUpdates } from '@/services/liveUpdates';

import { createFakeSockets } from './fakeSockets';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function subscribe() {
  const server = createFakeSockets();
  const updateTypes = [];
  const adapters = {
    apiBaseUrl: 'https://api.example.com',
    createWebSocket: server.createWebSocket,
  };
  const unsubscribe = subscribeToUpdates(adapters, 'secret', (type) => updateTypes.push(type));
  return { server, updateTypes, unsubscribe };
}

function measureRetryDelay(server) {
  const droppedAt = Date.now();
  server.dropConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

test('sends the token in the first message and not in the URL', () => {
  const { server } = subscribe();

  server.acceptConnection();

  expect(server.getLatest().url).toBe('wss://api.example.com/updates');
  expect(server.getLatest().send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('reports only what the server announces on a first connection', () => {
  const { server, updateTypes } = subscribe();

  server.acceptConnection();
  server.sendMessage('simulations');

  expect(updateTypes).toEqual(['simulations']);
});

test.each(['{"type":"unknown"}', 'null', '{', new ArrayBuffer(1)])(
  'ignores the message %p',
  (data) => {
    const { server, updateTypes } = subscribe();

    server.getLatest().onmessage({ data });

    expect(updateTypes).toEqual([]);
  },
);

test('doubles the retry delay up to its maximum', () => {
  const { server } = subscribe();

  const delays = Array.from({ length: 8 }, () => measureRetryDelay(server));

  expect(delays).toEqual([
    1000,
    2000,
    4000,
    8000,
    16_000,
    32_000,
    MAX_RETRY_DELAY_MS,
    MAX_RETRY_DELAY_MS,
  ]);
});

test('shortens the retry delay by up to half at random', () => {
  Math.random.mockReturnValue(0);

  expect(measureRetryDelay(subscribe().server)).toBe(500);
});

test('resets the retry delay after a successful connection', () => {
  const { server } = subscribe();
  measureRetryDelay(server);

  server.acceptConnection();

  expect(measureRetryDelay(server)).toBe(1000);
});

test('reports every kind of update after a reconnection', () => {
  const { server, updateTypes } = subscribe();
  measureRetryDelay(server);

  server.acceptConnection();

  expect(updateTypes).toEqual(['observations', 'entitlement', 'simulations']);
});

test('does not reconnect when its own close completes', () => {
  const { server, unsubscribe } = subscribe();

  unsubscribe();
  measureRetryDelay(server);

  expect(server.sockets).toHaveLength(1);
});

test('cancels a pending retry when unsubscribed', () => {
  const { server, unsubscribe } = subscribe();
  server.dropConnection();

  unsubscribe();
  jest.runAllTimers();

  expect(server.sockets).toHaveLength(1);
});
