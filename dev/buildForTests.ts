import { installChromium } from './chromium';
import { runExpo } from './expo';
import { ensureSupabase, local } from './localSupabase';
import { runScript } from './script';

runScript(async () => {
  installChromium();
  await ensureSupabase();
  await runExpo(['export', '--platform', 'web', '--output-dir', '.cache/web'], local());
});
