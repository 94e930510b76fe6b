import { Linking } from 'react-native';
import { createInMemoryApi } from '../../../test/api/inMemoryApi';
import { CHECKOUT_URL } from '../../../test/api/routes/billing';
import { createApiClient } from '../../api/client';
import { createBillingService } from './billing';

function createSubject() {
  const server = createInMemoryApi();
  const { token } = server.database.createSession(server.addUser());
  server.install();
  const credentials = { getToken: () => token, onRejected: jest.fn() };
  return createBillingService(createApiClient('http://api.test', credentials));
}

test("subscribe opens the provider's checkout and leaves the status to the server", async () => {
  const { status } = await createSubject().subscribe();

  expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);
  expect(status).toBe('trial');
});

test("requestRefund rejects with the server's refusal", async () => {
  await expect(createSubject().requestRefund()).rejects.toMatchObject({
    code: 'refund_unavailable',
  });
});
