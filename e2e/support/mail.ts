import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getStackSettings } from './stackSettings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the messages that the server has sent to `recipient`, oldest first. */
function readMail(recipient: string): Mail[] {
  return readFileSync(getStackSettings().mailFile, 'utf8')
    .split('\n')
    .slice(0, -1)
    .map((line): Mail => JSON.parse(line))
    .filter(mail => mail.to === recipient);
}

/** Waits until `recipient` has `messageCount` messages, and returns the last. */
export async function waitForMail(recipient: string, messageCount = 1): Promise<Mail> {
  await expect.poll(() => readMail(recipient)).toHaveLength(messageCount);
  return readMail(recipient)[messageCount - 1];
}
