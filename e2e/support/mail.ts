import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { e2eSettings } from '../settings.mjs';

/** Returns the messages sent to `recipient`, oldest first. */
function readMail(recipient: string) {
  return fs
    .readdirSync(e2eSettings.mailDirectory)
    .sort()
    .map(name => path.join(e2eSettings.mailDirectory, name))
    .map(filePath => fs.readFileSync(filePath, 'utf8'))
    .filter(text => text.includes(`To: ${recipient}`));
}

/** Waits for `messageCount` messages to `recipient` and returns the last one. */
export async function waitForMail(recipient: string, messageCount = 1) {
  await expect
    .poll(() => readMail(recipient).length, `mail to ${recipient}`)
    .toBeGreaterThanOrEqual(messageCount);
  const text = readMail(recipient)[messageCount - 1];
  const links: string[] = text.match(/https?:\/\/\S+/g) ?? [];
  return { text, links };
}
