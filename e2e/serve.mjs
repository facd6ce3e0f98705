// Runs the servers for the Playwright tests on a new database.
import fs from 'node:fs';
import { runServerCommand, runServers } from '../dev/servers.mjs';
import { e2eSettings } from './settings.mjs';

fs.rmSync(e2eSettings.mailDirectory, { recursive: true, force: true });
// `vite preview` needs the directory, which buildPreview.ts fills before each run.
fs.mkdirSync('build/preview', { recursive: true });

runServerCommand(e2eSettings, ['python', '-m', 'dev.reset']);
runServerCommand(e2eSettings, [
  'someday',
  'requirements',
  'import',
  '../e2e/fixtures/requirements.csv',
]);
runServers(e2eSettings, { previewCommand: 'npx vite preview' });
