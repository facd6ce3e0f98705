// Runs the servers for the Playwright tests on a new database.
import fs from 'node:fs';
import { runPythonModule, runServers } from '../dev/servers.mjs';
import { e2eSettings } from './settings.mjs';

fs.rmSync(e2eSettings.mailDirectory, { recursive: true, force: true });
// `vite preview` needs the directory, which buildPreview.ts fills before each run.
fs.mkdirSync('build/preview', { recursive: true });

runPythonModule(e2eSettings, 'dev.reset');
runServers(e2eSettings, { previewCommand: 'npx vite preview' });
