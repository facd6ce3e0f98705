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

export const SCREEN_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export const screenSizeNames =
  process.env.SCREEN_SIZES?.split(',') ?? Object.keys(SCREEN_SIZES);

if (!screenSizeNames.every(name => name in SCREEN_SIZES)) {
  throw new Error(
    `SCREEN_SIZES takes ${Object.keys(SCREEN_SIZES)}, got '${screenSizeNames}'.`,
  );
}
