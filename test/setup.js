/* eslint-env jest */
require('react-native-gesture-handler/jestSetup');
require('fast-check').configureGlobal({ seed: 20270111 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native loads components lazily, so on a cold cache the first render also compiles them.
jest.setTimeout(60_000);
