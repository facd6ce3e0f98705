import { execSync } from 'node:child_process';

export default function buildPreview() {
  execSync('npx vite build --logLevel warn', { stdio: 'inherit' });
}
