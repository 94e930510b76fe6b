import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../../test/api/inMemoryApi';
import { createFakeServices } from '../../../../test/fakeServices';
import { flushPromises } from '../../../../test/TestDevice';
import { ConfirmationHost } from '../../../components/ConfirmationHost';
import { i18n } from '../../../i18n';
import { ServicesContext } from '../../../services/ServicesContext';
import { SessionProvider } from '../../../sync/SessionProvider';
import { getUserKeys } from '../../../sync/storage/keys';
import { useSignOut } from './useSignOut';

async function requestSignOut(outboxJson: string) {
  const services = createFakeServices();
  const api = createInMemoryApi(services.clock);
  const user = api.addUser();
  await api.storeSession(user, services);
  await services.storage.setMany({ [`${getUserKeys(user.account.id).outboxPrefix}0`]: outboxJson });
  api.install();

  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <ConfirmationHost>{children}</ConfirmationHost>
        </SessionProvider>
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
  const { result } = renderHook(useSignOut, { wrapper });
  await act(flushPromises);
  await act(async () => {
    result.current();
    await flushPromises();
  });
}

test('says that the data stays in the account when the outbox is empty', async () => {
  await requestSignOut('[]');
  expect(screen.getByText(i18n.t('account:signOut.message', { count: 0 }))).toBeOnTheScreen();
});

test('warns of lost edits when the outbox is unreadable', async () => {
  await requestSignOut('[{');
  expect(screen.getByText(i18n.t('account:signOut.unreadableMessage'))).toBeOnTheScreen();
});
