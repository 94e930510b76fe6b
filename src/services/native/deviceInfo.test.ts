import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'es-AR' }, { languageTag: 'pt-BR' }],
}));

test('lists the language tags in order of preference', () => {
  expect(deviceInfo.getLanguageTags()).toEqual(['es-AR', 'pt-BR']);
});
