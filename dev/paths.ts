import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** server/poetry.toml keeps the virtual environment inside the project. */
export const PYTHON_EXECUTABLE = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Resolves a command-line argument against the directory in which the user ran npm. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
