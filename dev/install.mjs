// Plain JavaScript, because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const SAME_INSTALL_MS = 5_000;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json') - SAME_INSTALL_MS) {
  // To stderr, so that a command which prints JSON prints nothing else.
  execSync('npm ci --no-audit --no-fund', { stdio: ['ignore', 2, 2] });
}
