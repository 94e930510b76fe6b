import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../../test/api/inMemoryApi';
import { createFakeServices } from '../../../../test/fakeServices';
import { App } from '../../../App';
import { SCAN_TIMEOUT_MS } from '../readSchedule';

jest.setTimeout(60_000);

const WAIT_OPTIONS = { timeout: 15_000 };
const FILE = { name: 'upload', uri: 'content://7', sizeBytes: 1000, formDataValue: new Blob() };
const PROPOSAL = { date: '2027-02-02', start: null, end: null, sourceText: '', valueCents: null };

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

async function openScanScreen() {
  const services = createFakeServices();
  const api = createInMemoryApi(services.clock);
  api.install();
  await api.storeSession(api.addUser(), services);
  services.filePicker.pickDocument.mockResolvedValue({ status: 'picked', file: FILE });
  render(<App services={services} />);
  await pressButton('Scan schedule');
  return { filePicker: services.filePicker, reader: api.database.scanReader };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('links to the system settings when the camera is denied', async () => {
  const { filePicker } = await openScanScreen();
  filePicker.takePhoto.mockResolvedValue({ status: 'permissionDenied' });

  await pressButton(/Take a photo/);
  await pressButton(/may not use the camera/);

  expect(filePicker.openSystemSettings).toHaveBeenCalled();
});

it('gives up after 30 s', async () => {
  await openScanScreen();

  await pressButton(/Choose a PDF/);
  await act(() => jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS + 1000));

  expect(screen.getByText("Couldn't read the photo — try again or add manually")).toBeOnTheScreen();
});

it('offers no photo of a PDF whose name has no extension', async () => {
  const { reader } = await openScanScreen();
  reader.propose([PROPOSAL]);

  await pressButton(/Choose a PDF/);
  await screen.findByText('Review schedule', {}, WAIT_OPTIONS);

  expect(screen.queryByRole('button', { name: 'View the photo' })).toBeNull();
});
