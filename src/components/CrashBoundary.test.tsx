import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakeServices';
import { i18n } from '../i18n';
import { ServicesContext } from '../services/ServicesContext';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');

function renderFailingChild() {
  const services = createFakeServices();
  const Child = jest.fn(() => {
    throw renderError;
  });
  render(
    <ServicesContext.Provider value={services}>
      <CrashBoundary>
        <Child />
      </CrashBoundary>
    </ServicesContext.Provider>,
  );
  return { services, Child };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('reports a rendering error', () => {
  const { services } = renderFailingChild();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('renders its children again on retry', () => {
  const { Child } = renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: i18n.t('retry') }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
