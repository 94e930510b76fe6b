import Bugsnag, { Event } from '@bugsnag/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  ...jest.requireActual('@bugsnag/react-native'),
  __esModule: true,
  default: { start: jest.fn(), setUser: jest.fn(), notify: jest.fn() },
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-localize', () => ({}));

afterEach(() => jest.clearAllMocks());

test('without an API key, never calls Bugsnag', () => {
  const reporter = createCrashReporter(false);
  reporter.setUserId('user-1');
  reporter.reportError(new Error('Failure'));
  expect(Object.values(Bugsnag).flatMap(method => method.mock.calls)).toEqual([]);
});

test('starts with the app version as its only metadata', () => {
  createCrashReporter(true);
  expect(Bugsnag.start.mock.lastCall[0].metadata).toEqual({ app: { version: '1.2.3' } });
});

test('identifies the user by id alone, until sign-out', () => {
  const reporter = createCrashReporter(true);
  reporter.setUserId('user-1');
  reporter.setUserId(null);
  expect(Bugsnag.setUser.mock.calls).toEqual([['user-1'], [undefined]]);
});

test('reports an error', () => {
  const error = new Error('Failure');
  createCrashReporter(true).reportError(error);
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test.each([
  ['a message', new Error('Invalid CPF 52998224725'), 'notify()'],
  ['a cause', new Error('Failure', { cause: { cpf: '52998224725' } }), 'notify()'],
  ['a thrown object', { cpf: '52998224725' }, 'ErrorUtils globalHandler'],
  ['a rejection value', { cpf: '52998224725' }, 'promise rejection tracking'],
])('removes user data in %s from the report', (_, thrownValue, component) => {
  createCrashReporter(true);
  const event = Event.create(thrownValue, true, undefined, component, 0);
  expect(JSON.stringify(event)).toContain('52998224725');

  Bugsnag.start.mock.lastCall[0].onError(event);

  expect(JSON.stringify(event)).not.toContain('52998224725');
});
