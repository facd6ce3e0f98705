// Derived from the development settings, so tests can run beside `npm run dev`.
import { settings } from '../dev/settings.mjs';

const PORT_OFFSET = 10;

const databaseUrl = new URL(settings.databaseUrl);
databaseUrl.pathname += '_e2e';

export const e2eSettings = {
  databaseUrl: databaseUrl.href,
  redisUrl: settings.redisUrl,
  apiPort: settings.apiPort + PORT_OFFSET,
  previewPort: settings.previewPort + PORT_OFFSET,
  smtpPort: settings.smtpPort + PORT_OFFSET,
  mailDirectory: '.dev/e2e-mail',
};

export const previewUrl = `http://127.0.0.1:${e2eSettings.previewPort}`;
export const apiUrl = `http://127.0.0.1:${e2eSettings.apiPort}`;
export const screenSize = process.env.SCREEN_SIZE ?? 'phone';
