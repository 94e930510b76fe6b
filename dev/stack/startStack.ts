import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import { getLocalUrl, getServerEnvironment, type StackSettings } from './settings';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

export interface Stack {
  /** Resolves once every process has exited, to whether none of them failed. */
  exited: Promise<boolean>;
  stop(): Promise<void>;
}

interface StackOptions {
  /** Commands that run in the project root. One of them serves the preview on `previewPort`. */
  appCommands: Record<string, string>;
  serverEnvironment?: Record<string, string>;
  outputStream?: Writable;
}

function getServerCommands(settings: StackSettings): Record<string, string> {
  const python = '.venv/bin/python';
  return {
    api:
      `${python} -m alembic upgrade head && ${python} -m uvicorn ` +
      `provento.main:create_app_from_environment --factory --port ${settings.apiPort}`,
    worker: `${python} -m provento.worker`,
    mail: `${python} ../dev/stack/smtp_sink.py ${settings.smtpPort} "${settings.mailFile}"`,
  };
}

function toCommandInputs(
  commands: Record<string, string>,
  cwd: string,
  env: Record<string, string>,
): ConcurrentlyCommandInput[] {
  return Object.entries(commands).map(([name, command]) => ({ name, command, cwd, env }));
}

async function waitForUrl(url: string, isRunning: () => boolean): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (!isRunning()) {
      throw new Error(`A process exited before ${url} was ready.`);
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} was not ready within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Migrates the database and starts the API, the worker, the SMTP sink, the billing signer and
 * `appCommands`. Resolves when they answer. When one process exits, all are stopped.
 */
export async function startStack(settings: StackSettings, options: StackOptions): Promise<Stack> {
  const apiUrl = getLocalUrl(settings.apiPort);
  const previewUrl = getLocalUrl(settings.previewPort);
  const billingUrl = getLocalUrl(settings.billingPort);
  const billing = `tsx dev/billing/signingServer.ts ${settings.billingPort} ${apiUrl} ${previewUrl}`;
  const { commands, result } = concurrently(
    [
      ...toCommandInputs(getServerCommands(settings), SERVER_DIRECTORY, {
        ...getServerEnvironment(settings),
        ...options.serverEnvironment,
        PYTHONUNBUFFERED: '1',
      }),
      ...toCommandInputs({ billing, ...options.appCommands }, ROOT_DIRECTORY, {
        VITE_API_URL: apiUrl,
        VITE_BILLING_URL: billingUrl,
      }),
    ],
    {
      killOthersOn: ['success', 'failure'],
      outputStream: options.outputStream,
      padPrefix: true,
      prefixColors: ['auto'],
    },
  );
  const exited = result.then(
    () => true,
    () => false,
  );
  const isRunning = () => commands.every(command => command.state === 'started');
  const stop = async () => {
    commands.forEach(command => command.kill());
    await exited;
  };

  try {
    await waitForUrl(`${apiUrl}/ready`, isRunning);
    await waitForUrl(billingUrl, isRunning);
    await waitForUrl(previewUrl, isRunning);
  } catch (error) {
    await stop();
    throw error;
  }
  return { exited, stop };
}
