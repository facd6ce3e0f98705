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
  workerOptions: '--beat --schedule ../.dev/celery-schedule',
});
