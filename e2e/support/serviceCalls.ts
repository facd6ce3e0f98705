import type { Page } from '@playwright/test';
import type { ServiceCall } from '../../dev/services/createRecordingServices';

declare global {
  interface Window {
    serviceCalls: ServiceCall[];
  }
}

/** Returns the argument of each call of `name`, such as `push.schedule`, since launch. */
export async function readServiceCalls<Argument = Record<string, string>>(
  page: Page,
  name: string,
) {
  const calls = await page.evaluate(() => window.serviceCalls);
  return calls
    .filter(call => call.name === name)
    .map(call => call.argument as Argument);
}
