import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { DEMO_CREDENTIALS, ensureDemoAccount } from './demo/demoAccount';
import { ROOT_DIRECTORY } from './paths';
import { createDataStores } from './stack/dataStores';
import { probePort } from './stack/ports';
import {
  DEFAULT_DATABASE_URL,
  DEFAULT_REDIS_URL,
  getLocalUrl,
  type StackSettings,
} from './stack/settings';
import { startStack } from './stack/startStack';

async function readPort(variableName: string, defaultPort: number): Promise<number> {
  const port = process.env[variableName] ?? defaultPort;
  return probePort(Number(port)).catch(() => {
    throw new Error(`Port ${port} is not available. Free it, or set ${variableName}.`);
  });
}

async function main(): Promise<void> {
  const settings: StackSettings = {
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    redisUrl: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    redisNamespace: process.env.REDIS_NAMESPACE ?? 'provento-dev',
    apiPort: await readPort('API_PORT', 8000),
    smtpPort: await readPort('SMTP_SINK_PORT', 8025),
    previewPort: await readPort('PREVIEW_PORT', 5173),
    billingPort: await readPort('FAKE_BILLING_PORT', 8026),
    mailFile: path.join(ROOT_DIRECTORY, '.cache/mail.jsonl'),
  };
  const metroPort = await readPort('RCT_METRO_PORT', 8081);
  mkdirSync(path.dirname(settings.mailFile), { recursive: true });
  createDataStores(settings);

  const stack = await startStack(settings, {
    appCommands: {
      metro: `react-native start --no-interactive --port ${metroPort}`,
      preview: `vite dev/browser --logLevel warn --strictPort --port ${settings.previewPort}`,
    },
  });
  try {
    await ensureDemoAccount(getLocalUrl(settings.apiPort));
  } catch (error) {
    await stack.stop();
    throw error;
  }

  console.log(`
  Browser preview  ${getLocalUrl(settings.previewPort)}
  Demo account     ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
  API              ${getLocalUrl(settings.apiPort)}
  Metro            ${getLocalUrl(metroPort)} (then npm run android or npm run ios)

  Mail is printed here. Ctrl-C stops everything.
`);
  process.exitCode = (await stack.exited) ? 0 : 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
