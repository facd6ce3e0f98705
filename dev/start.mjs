// `npm run dev`: prepares the database, then runs the server and the preview.
import { runServerCommand, runServers } from './servers.mjs';
import { settings } from './settings.mjs';

runServerCommand(settings, ['python', '-m', 'dev.prepare']);

console.log(`
Preview   http://127.0.0.1:${settings.previewPort}
API       http://127.0.0.1:${settings.apiPort}
Mail      ${settings.mailDirectory}
Accounts  dev/accounts.json
`);

runServers(settings, {
  previewCommand: 'npx vite --clearScreen false',
  // On Python 3.13, an embedded scheduler can fail to lock its SQLite schedule file.
  workerOptions: '--beat --scheduler celery.beat:Scheduler',
});
