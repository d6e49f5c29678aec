import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { type Bundle, findViolations } from './bundles/findViolations';
import { runScript } from './script';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android', 'web'];
const BUILD_HINT = 'Run `npm run build -- --source-maps` first.';

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function readBundle(platform: string, fileName: string): Bundle {
  const path = join(BUNDLE_DIRECTORY, platform, fileName);
  if (!existsSync(`${path}.map`)) throw new Error(`${path} has no source map. ${BUILD_HINT}`);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${path}.map`, 'utf8')));
  return { platform, fileName, content: readFileSync(path, 'latin1'), modulePaths: sourceMap.sources };
}

function readBundles(platform: string): Bundle[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  if (!existsSync(directory)) throw new Error(`${directory} does not exist. ${BUILD_HINT}`);
  return readdirSync(directory)
    .filter((fileName) => !fileName.endsWith('.map'))
    .map((fileName) => readBundle(platform, fileName));
}

runScript(async () => {
  const bundles = PLATFORMS.flatMap(readBundles);
  const violations = bundles.flatMap((bundle) =>
    findViolations(bundle).map((violation) => `${bundle.platform}/${bundle.fileName} ${violation}`),
  );
  if (violations.length) throw new Error(violations.join('\n'));
  console.log(`${bundles.length} bundles checked: no development code, demo credential or secret key.`);
});
