import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { PYTHON_EXECUTABLE } from '../paths';
import { getServerEnvironment, type StackSettings } from './settings';

function runDataStoresScript(action: 'create' | 'drop', settings: StackSettings): void {
  const { error, status, stderr } = spawnSync(
    PYTHON_EXECUTABLE,
    [path.join(__dirname, 'data_stores.py'), action],
    { encoding: 'utf8', env: { ...process.env, ...getServerEnvironment(settings) } },
  );
  if (error || stderr.includes('ModuleNotFoundError')) {
    throw new Error('The server packages are not in server/.venv. Run: poetry -C server install');
  }
  if (status !== 0) {
    throw new Error(stderr.trim().split('\n').at(-1));
  }
}

/** Creates the database if it is missing. Throws a one-line error that says what to start or set. */
export function createDataStores(settings: StackSettings): void {
  runDataStoresScript('create', settings);
}

export function dropDataStores(settings: StackSettings): void {
  runDataStoresScript('drop', settings);
}
