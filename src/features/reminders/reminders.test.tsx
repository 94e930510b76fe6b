import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../test/api/inMemoryApi';
import { buildEntry, buildSource } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { App } from '../../App';
import { writeJson } from '../../sync/storage/json';
import { getUserKeys } from '../../sync/storage/keys';

jest.setTimeout(60_000);

const WAIT_OPTIONS = { timeout: 15_000 };

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name }, WAIT_OPTIONS);
  await userEvent.press(buttons.at(-1));
}

/** Opens the Settings tab of a user who opted in and has one pending reminder. */
async function renderWithReminder() {
  const services = createFakeServices();
  const { notifications } = services;
  const api = createInMemoryApi(services.clock);
  const entries = [buildEntry({ serviceDate: '2027-01-20' })];
  const user = api.addUser({ sources: [buildSource()], entries });
  api.install();
  await api.storeSession(user, services);
  await writeJson(services.storage, getUserKeys(user.account.id).userValues, {
    reminders: { shiftLeadMinutes: 120, isOverdueEnabled: false },
  });
  let pending = [];
  notifications.replaceScheduled.mockImplementation(async scheduled => (pending = scheduled));
  notifications.cancelAll.mockImplementation(async () => (pending = []));
  render(<App services={services} />);
  await waitFor(() => expect(pending).toHaveLength(1), WAIT_OPTIONS);
  await userEvent.press(screen.getByText('Settings'));
  return { services, getPending: () => pending };
}

test('reminders stay pending when the app unmounts', async () => {
  const { getPending } = await renderWithReminder();

  screen.unmount();

  expect(getPending()).toHaveLength(1);
});

test('a reminder scheduled while sign-out wipes the device is cancelled', async () => {
  const { services, getPending } = await renderWithReminder();
  const scheduled = getPending();
  services.sharing.deleteCachedFiles.mockImplementation(() =>
    services.notifications.replaceScheduled(scheduled),
  );

  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' }, WAIT_OPTIONS);

  expect(getPending()).toEqual([]);
});

test('the screen warns when the permission was revoked after opting in', async () => {
  const { services } = await renderWithReminder();
  services.notifications.requestPermission.mockResolvedValue(false);

  await pressButton('Reminders');

  expect(await screen.findByText(/Notifications .* off/i, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
