import { SyncScheduler } from './SyncScheduler';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests made during a sync share one sync that runs after it', async () => {
  const runSync = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100, true)));
  const scheduler = new SyncScheduler(runSync, () => true);
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(10);

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(10);
  expect(runSync).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles up to a minute, and retries end with a success', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  const runSync = async () => attemptSeconds.push((Date.now() - startTime) / 1000) === 9;

  new SyncScheduler(runSync, () => true).requestSync();
  await jest.runAllTimersAsync();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('while offline only syncNow tries the network', async () => {
  const runSync = jest.fn().mockResolvedValue(false);
  const scheduler = new SyncScheduler(runSync, () => false);

  scheduler.requestSync();
  await jest.runAllTimersAsync();
  expect(runSync).not.toHaveBeenCalled();

  expect(await scheduler.syncNow()).toBe(false);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('stop cancels the retry', async () => {
  const scheduler = new SyncScheduler(
    async () => false,
    () => true,
  );
  await scheduler.syncNow();

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
