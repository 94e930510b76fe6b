import { render, screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../../test/api/inMemoryApi';
import { buildEntry, buildSource } from '../../../../test/builders';
import { createFakeServices } from '../../../../test/fakeServices';
import { App } from '../../../App';

jest.setTimeout(60_000);

const WAIT_OPTIONS = { timeout: 15_000 };

it('reports an export that the share sheet refuses', async () => {
  const services = createFakeServices();
  const api = createInMemoryApi(services.clock);
  api.install();
  const user = api.addUser({ sources: [buildSource()], entries: [buildEntry()] });
  await api.storeSession(user, services);
  const error = new Error('disk full');
  services.sharing.shareFile.mockRejectedValue(error);
  render(<App services={services} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Tax report' }, WAIT_OPTIONS));

  await userEvent.press(await screen.findByRole('button', { name: 'Export CSV' }, WAIT_OPTIONS));

  expect(await screen.findByText(/^Couldn't export/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
