import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createInMemoryApi } from '../../test/api/inMemoryApi';
import { buildEntry, buildSource } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { upsertEntry } from '../../test/syncSetup';
import { flushPromises } from '../../test/TestDevice';
import { ServicesContext } from '../services/ServicesContext';
import { useLedger } from '../store/ledgerStore';
import { SessionProvider, useSession } from './SessionProvider';
import { useOnSyncFinished } from './useOnSyncFinished';
import { useUserValue } from './useUserValue';

async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(flushPromises);
}

async function renderSession() {
  const services = createFakeServices();
  const queryClient = new QueryClient();
  const api = createInMemoryApi(services.clock);
  const user = api.addUser({ sources: [buildSource()] });
  const onSyncFinished = jest.fn();
  await api.storeSession(user, services);
  api.install();

  const wrapper = ({ children }) => (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>{children}</SessionProvider>
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
  function useSubject() {
    useOnSyncFinished(onSyncFinished);
    const [name, setName] = useUserValue('scheduleName');
    return { session: useSession(), ledger: useLedger(), name, setName };
  }
  const { result } = renderHook(useSubject, { wrapper });
  await runAndSettle();
  return { result, api, user, services, queryClient, onSyncFinished };
}

test('a save is pushed without being asked', async () => {
  const { result, user } = await renderSession();

  await runAndSettle(() => result.current.session.saveChanges([upsertEntry(buildEntry())]));

  expect(user.ledger.records.entries.size).toBe(1);
});

test('an offline save is pushed on reconnect', async () => {
  const { result, user, services } = await renderSession();
  await runAndSettle(() => services.network.setOnline(false));
  await runAndSettle(() => result.current.session.saveChanges([upsertEntry(buildEntry())]));
  expect(user.ledger.records.entries.size).toBe(0);

  await runAndSettle(() => services.network.setOnline(true));

  expect(user.ledger.records.entries.size).toBe(1);
});

test('returning to the foreground pulls', async () => {
  const { result, user } = await renderSession();
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  await runAndSettle(() => setAppState('background'));
  user.ledger.seed({ entries: [buildEntry()] });

  await runAndSettle(() => setAppState('active'));

  expect(result.current.ledger.entries.size).toBe(1);
});

test('a live message pulls and then notifies listeners', async () => {
  const { result, api, user, onSyncFinished } = await renderSession();
  user.ledger.seed({ entries: [buildEntry()] });
  onSyncFinished.mockClear();

  await runAndSettle(() => api.database.notifyDevices(user));

  expect(result.current.ledger.entries.size).toBe(1);
  expect(onSyncFinished).toHaveBeenCalledTimes(1);
});

test('signing out clears the query cache and the user values', async () => {
  const { result, queryClient } = await renderSession();
  queryClient.setQueryData(['subscription'], { status: 'active' });
  await runAndSettle(() => result.current.setName('Dra. Marina'));
  expect(result.current.name).toBe('Dra. Marina');

  await runAndSettle(() => result.current.session.signOut());

  expect(queryClient.getQueryData(['subscription'])).toBeUndefined();
  expect(result.current.name).toBeUndefined();
});
