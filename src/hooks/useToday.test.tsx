import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../services/ServicesContext';
import { TodayProvider, useToday } from './useToday';

const services = { clock: { getTime: () => Date.now() } };

function renderToday() {
  return renderHook(useToday, {
    wrapper: ({ children }) => (
      <ServicesContext.Provider value={services}>
        <TodayProvider>{children}</TodayProvider>
      </ServicesContext.Provider>
    ),
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 22, 30) }));
afterEach(() => jest.useRealTimers());

test('is the local date late in the evening', () => {
  expect(renderToday().result.current).toBe('2027-01-31');
});

test('changes at midnight', () => {
  const { result } = renderToday();
  act(() => jest.advanceTimersByTime(90 * 60_000));
  expect(result.current).toBe('2027-02-01');
});

test('changes on return to the foreground', () => {
  const { result } = renderToday();
  jest.setSystemTime(new Date(2027, 1, 3, 8));
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener('active'));
  expect(result.current).toBe('2027-02-03');
});
