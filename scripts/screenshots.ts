import { parseArgs } from 'node:util';
import { resolveUserPath } from '../dev/paths';
import { exitWithError, runCommand } from './runCommand';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--scene PATTERN] [--variant NAME,...] [--workers COUNT]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: 'string', default: '.' },
    variant: { type: 'string', default: 'light,dark,english,narrow,large-text' },
    workers: { type: 'string', default: '50%' },
  },
});
if (positionals.length !== 1) {
  exitWithError(USAGE);
}

runCommand(
  'playwright',
  [
    'test',
    '--config=e2e/screenshots.config.ts',
    `--grep=${values.scene}`,
    `--workers=${values.workers}`,
    ...values.variant.split(',').map(variant => `--project=${variant}`),
  ],
  { env: { ...process.env, SCREENSHOT_DIRECTORY: resolveUserPath(positionals[0]) } },
);
