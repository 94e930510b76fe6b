const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'src/ ships in the release, so it cannot import development or test code.',
};
const NATIVE_SERVICES = {
  group: ['**/services/native', '**/config/native*'],
  message: 'Only an entry point imports the native adapters. Call useServices().',
};
const COLOR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|white$|black$)/i';
const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colour literals belong in src/theme.',
};
const WEB_BRANCH = {
  selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
  message: 'src/ has no browser branch. Pass a stand-in through Services.',
};
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

/** Forbids the source files in `directories` to import the `forbidden` patterns. */
function restrictImports(directories, ...forbidden) {
  return {
    files: directories.map(directory => `${directory}/**`),
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, NATIVE_SERVICES, ...forbidden] },
      ],
    },
  };
}

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `**/../${layer}/**`),
    message: 'Imports point one way: features → components, store, sync, api → domain.',
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/server', '/dist', '/test-results', 'schema.d.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    'react-native/no-inline-styles': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
        'no-restricted-syntax': ['error', COLOR_LITERAL, WEB_BRANCH],
      },
    },
    { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
    restrictImports(['src']),
    restrictImports(['src/components', 'src/hooks'], forbidLayers('features')),
    restrictImports(
      ['src/api', 'src/store', 'src/sync', 'src/services', 'src/theme', 'src/i18n'],
      forbidLayers('features', 'components', 'navigation'),
    ),
    restrictImports(['src/domain'], {
      group: ['../*', 'react', 'react-*', '@react-*/*', 'zustand', 'axios', 'i18next'],
      message: 'src/domain is pure: no React, no I/O and no other layer.',
    }),
  ],
};
