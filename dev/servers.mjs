import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import concurrently from 'concurrently';

function createEnvironment(settings) {
  const archivePath = process.env.DISCOVER_UNI_ARCHIVE;
  return {
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    API_PORT: String(settings.apiPort),
    PREVIEW_PORT: String(settings.previewPort),
    SMTP_PORT: String(settings.smtpPort),
    // The Python processes run in server/, so paths must be absolute.
    MAIL_DIRECTORY: path.resolve(settings.mailDirectory),
    ...(archivePath && { DISCOVER_UNI_ARCHIVE: path.resolve(archivePath) }),
    PYTHONUNBUFFERED: '1',
  };
}

/** Runs `command` in the server's environment to completion. Exits this process if it fails. */
export function runServerCommand(settings, command) {
  const { error, status } = spawnSync('poetry', ['run', ...command], {
    cwd: 'server',
    env: createEnvironment(settings),
    stdio: 'inherit',
  });
  if (error) {
    console.error(`Cannot run poetry: ${error.message}. Is it on PATH?`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}

/** Runs every server until one exits or this process receives a signal. */
export function runServers(settings, { previewCommand, workerOptions = '' }) {
  fs.mkdirSync(settings.mailDirectory, { recursive: true });
  const env = createEnvironment(settings);
  const pythonCommands = {
    api: 'python -m dev.api',
    worker: `celery --quiet --app app.worker worker --pool threads --concurrency 2 --loglevel warning ${workerOptions}`,
    mail: 'python -m dev.mail_sink',
  };

  const { result } = concurrently(
    [
      ...Object.entries(pythonCommands).map(([name, command]) => ({
        name,
        command: `poetry run ${command}`,
        cwd: 'server',
        env,
      })),
      { name: 'preview', command: previewCommand, env },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}
