/** Writes the OpenAPI document and the app's API types. With --check, fails if either changed. */
import { existsSync, readFileSync } from 'node:fs';
import { PYTHON_EXECUTABLE, SERVER_DIRECTORY } from '../dev/paths';
import { exitWithError, runCommand } from './runCommand';

const OPENAPI_FILE = 'server/openapi.json';
const TYPES_FILE = 'src/api/schema.d.ts';

function readGeneratedFiles(): string {
  return [OPENAPI_FILE, TYPES_FILE].map(file => existsSync(file) && readFileSync(file)).join();
}

const previousContent = readGeneratedFiles();
runCommand(PYTHON_EXECUTABLE, ['-m', 'tools.export_openapi'], { cwd: SERVER_DIRECTORY });
// A request field with a default stays optional.
runCommand('openapi-typescript', [OPENAPI_FILE, '-o', TYPES_FILE, '--default-non-nullable=false']);

if (process.argv.includes('--check') && readGeneratedFiles() !== previousContent) {
  exitWithError(`${OPENAPI_FILE} or ${TYPES_FILE} was stale. Commit the regenerated files.`);
}
