const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise watch the server's virtual environment and the generated output.
const IGNORED_PATH_PATTERN = /\/(server\/\.venv|\.cache\/vite|test-results)\//;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [IGNORED_PATH_PATTERN] },
});
