import { render, screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../../test/api/inMemoryApi';
import { buildSpreadsheetFile } from '../../../../test/api/routes/imports';
import { buildSource } from '../../../../test/builders';
import { createFakeServices } from '../../../../test/fakeServices';
import { buildImportRow } from '../../../../test/importBuilders';
import { App } from '../../../App';
import { useLedgerStore } from '../../../store/ledgerStore';

const WAIT_OPTIONS = { timeout: 15_000 };

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

async function pickFile(file) {
  const services = createFakeServices();
  const api = createInMemoryApi(services.clock);
  api.install();
  await api.storeSession(api.addUser({ sources: [buildSource()] }), services);
  services.filePicker.pickDocument.mockResolvedValue({ status: 'picked', file });
  render(<App services={services} />);
  await userEvent.press(await screen.findByText('Settings', {}, WAIT_OPTIONS));
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
  return services;
}

it('keeps the preview and saves nothing when the device cannot store the import', async () => {
  const { storage } = await pickFile(buildSpreadsheetFile([buildImportRow({ source: 'UPA' })]));
  await pressButton('Continue');
  await pressButton('Create source: UPA');
  await pressButton('Continue');
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await pressButton('Import 1 entry');

  expect(
    await screen.findByText(/Couldn't save on this phone/, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
  const { sources, entries } = useLedgerStore.getState().ledger;
  expect([sources.size, entries.size]).toEqual([1, 0]);
});

it('refuses a file above 5 MB without uploading it', async () => {
  await pickFile({ ...buildSpreadsheetFile([]), sizeBytes: 6_000_000 });

  expect(await screen.findByText(/larger than 5 MB/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
