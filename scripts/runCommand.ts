import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { ROOT_DIRECTORY } from '../dev/paths';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `executable` in the project root unless `options` say otherwise. Exits if it fails. */
export function runCommand(executable: string, args: string[], options?: SpawnSyncOptions): void {
  const { error, status } = spawnSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    exitWithError(`Cannot run ${executable}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
