/** Signs the fake billing's events. Like the session secret, it protects only local data. */
export const BILLING_SECRET = 'development-billing-secret-not-for-production';
const SESSION_SECRET = 'development-session-secret-not-for-production';

export const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/provento';
export const DEFAULT_REDIS_URL = 'redis://localhost:6379';

export interface StackSettings {
  databaseUrl: string;
  redisUrl: string;
  redisNamespace: string;
  apiPort: number;
  smtpPort: number;
  previewPort: number;
  /** Of the process that signs the fake billing's events. */
  billingPort: number;
  /** The SMTP sink appends each message to this file. */
  mailFile: string;
}

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function getServerEnvironment(settings: StackSettings): Record<string, string> {
  return {
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    REDIS_NAMESPACE: settings.redisNamespace,
    SESSION_SECRET,
    BILLING_SECRET,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(settings.smtpPort),
    SMTP_SENDER: 'provento@example.com',
    CORS_ORIGINS: JSON.stringify([getLocalUrl(settings.previewPort)]),
  };
}
