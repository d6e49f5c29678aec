import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else one on the PATH. Undefined leaves Playwright to use its own. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}

export function installChromium() {
  if (findChromium()) return;
  const asDebianRoot = process.getuid?.() === 0 && existsSync('/etc/debian_version');
  execSync(
    asDebianRoot
      ? 'apt-get update -qq && apt-get install -y -qq chromium'
      : 'npx playwright install chromium',
    { stdio: 'inherit' },
  );
}
