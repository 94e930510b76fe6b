import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

test.each([
  ['date', 'en'],
  ['time', 'pt-BR'],
])('in English, the %s wheel gets locale %s', (mode, wheelLocale) => {
  render(
    <DatePicker mode={mode} date={new Date(0)} locale="en" theme="light" onDateChange={() => {}} />,
  );
  expect(screen.root.props).toMatchObject({ mode, locale: wheelLocale });
});
