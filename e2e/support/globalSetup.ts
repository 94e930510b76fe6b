import type { FullConfig } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import {
  createWriteStream,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDataStores, dropDataStores } from '../../dev/stack/dataStores';
import { probePort } from '../../dev/stack/ports';
import { DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL } from '../../dev/stack/settings';
import type { StackSettings } from '../../dev/stack/settings';
import { startStack } from '../../dev/stack/startStack';
import { publishStackSettings } from './stackSettings';

/** Every test signs up from the same IP address. */
const RAISED_RATE_LIMITS = {
  RATE_LIMIT_AUTH_PER_IP: '10000/minute',
  RATE_LIMIT_SIGN_UP: '10000/minute',
};

async function createSettings(temporaryDirectory: string): Promise<StackSettings> {
  const runName = `provento_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/${runName}`;
  const [apiPort, smtpPort, previewPort, billingPort] = await Promise.all(
    [0, 0, 0, 0].map(probePort),
  );
  return {
    databaseUrl: databaseUrl.href,
    redisUrl: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    redisNamespace: runName,
    apiPort,
    smtpPort,
    previewPort,
    billingPort,
    mailFile: path.join(temporaryDirectory, 'mail.jsonl'),
  };
}

/** Starts a private stack for this run, and returns the function that removes it. */
export default async function setUpStack(config: FullConfig): Promise<() => Promise<void>> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'provento-e2e-'));
  const settings = await createSettings(temporaryDirectory);
  createDataStores(settings);
  const removeRunData = () => {
    dropDataStores(settings);
    rmSync(temporaryDirectory, { recursive: true });
  };

  const logFile = path.join(config.projects[0].outputDir, 'stack.log');
  mkdirSync(path.dirname(logFile), { recursive: true });
  writeFileSync(settings.mailFile, '');
  const viteArguments = `dev/browser --outDir "${path.join(temporaryDirectory, 'preview')}"`;
  const stack = await startStack(settings, {
    appCommands: {
      preview:
        `vite build ${viteArguments} --logLevel error && ` +
        `vite preview ${viteArguments} --strictPort --port ${settings.previewPort}`,
    },
    serverEnvironment: RAISED_RATE_LIMITS,
    outputStream: createWriteStream(logFile),
  }).catch((error: Error) => {
    removeRunData();
    throw new Error(`${error.message}\n${readFileSync(logFile, 'utf8')}`);
  });

  publishStackSettings(settings);
  return async () => {
    await stack.stop();
    removeRunData();
  };
}
