import { AxiosError } from 'axios';
import { createNetworkError } from '../../test/api/adapter';
import { createApiClient } from './client';

function createClient(adapter) {
  const onRejected = jest.fn();
  const api = createApiClient('http://api.test', { getToken: () => 'secret', onRejected });
  api.defaults.adapter = adapter;
  return { api, onRejected };
}

const respondWith = (status, data) => async config => {
  const response = { status, data, config, headers: {} };
  if (status >= 400) {
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  }
  return response;
};

test('a request carries the token and a timeout', async () => {
  const { api } = createClient(respondWith(200, '{}'));

  const { config } = await api.get('/account');

  expect(config).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer secret' } });
});

test('an error body becomes an ApiError with its field errors', async () => {
  const errors = [{ path: ['cpf'], code: 'invalid_tax_id' }];
  const { api } = createClient(
    respondWith(422, JSON.stringify({ code: 'validation_failed', errors })),
  );

  await expect(api.put('/account')).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fieldErrors: errors,
  });
});

test.each([
  ['network', createNetworkError],
  ['timeout', config => new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)],
])('a call without a response fails with the code %s', async (code, createError) => {
  const { api } = createClient(config => Promise.reject(createError(config)));

  await expect(api.get('/account')).rejects.toMatchObject({ code, status: null });
});

test.each([200, 401, 502])(
  'an HTML page with status %d fails and ends no session',
  async status => {
    const { api, onRejected } = createClient(respondWith(status, '<html>Wi-Fi login</html>'));

    await expect(api.get('/account')).rejects.toMatchObject({ code: 'unexpected_response' });
    expect(onRejected).not.toHaveBeenCalled();
  },
);
