import { createInMemoryApi } from '../../../test/api/inMemoryApi';
import { createApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import { readSchedule, SCAN_TIMEOUT_MS } from './readSchedule';

const PROPOSAL = { date: '2027-02-02', start: null, end: null, sourceText: '', valueCents: null };

function startReading(sizeBytes = 1000) {
  const { database, adapter, addUser } = createInMemoryApi();
  const { token } = database.createSession(addUser());
  const api = createApiClient('', { getToken: () => token, onRejected: jest.fn() });
  api.defaults.adapter = adapter;
  const file = { name: 'schedule.jpg', uri: '', sizeBytes, formDataValue: new Blob() };
  const controller = new AbortController();
  const outcome = readSchedule(
    api,
    { file, name: 'Marina', referenceDate: '2027-01-15' },
    { controller, onUploaded: jest.fn() },
  ).catch(error => error);
  return { api, reader: database.scanReader, controller, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polls until the proposals are ready', async () => {
  const { reader, outcome } = startReading();
  await jest.advanceTimersByTimeAsync(3000);
  reader.propose([PROPOSAL]);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await outcome).proposals).toEqual([PROPOSAL]);
});

test('keeps polling after a request without a response', async () => {
  const { api, reader, outcome } = startReading();
  jest.spyOn(api, 'get').mockRejectedValueOnce(new ApiError('network'));
  reader.propose([PROPOSAL]);
  await jest.advanceTimersByTimeAsync(2000);
  expect((await outcome).proposals).toEqual([PROPOSAL]);
});

test("rejects with a failed job's code", async () => {
  const { reader, outcome } = startReading();
  reader.fail('encrypted_pdf');
  await jest.advanceTimersByTimeAsync(1000);
  expect((await outcome).code).toBe('encrypted_pdf');
});

test('times out when the reader never answers', async () => {
  const { outcome } = startReading();
  await jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS + 1000);
  expect((await outcome).code).toBe('scan_timeout');
});

test('deletes the job when cancelled', async () => {
  const { reader, controller } = startReading();
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);
  expect(reader.jobs.size).toBe(0);
});

test('refuses a file over 10 MB before uploading it', async () => {
  const { outcome } = startReading(11 * 1024 * 1024);
  expect((await outcome).code).toBe('file_too_large');
});
