import isSecretKey from '../../plugins/isSecretKey';
import { DEMO_DOMAIN, DEMO_PASSWORD } from '../demo/logins';

export interface Bundle {
  platform: string;
  fileName: string;
  /** JavaScript, or Hermes bytecode decoded as Latin-1, in which ASCII string literals stay readable. */
  content: string;
  /** The `sources` of the bundle's source map: paths from the project root, with a leading slash. */
  modulePaths: string[];
}

const NON_APP_MODULE = /^\/(dev|ops|tests|supabase(?!\/functions\/_shared\/(contracts|rules)\/))\//;
const KEY_CANDIDATE = /sb_secret_[\w-]+|eyJ[\w-]+\.eyJ[\w-]+\./g;
const LAZY_LOADED_PACKAGES = [
  'barcode-detector',
  'expo-camera',
  'papaparse',
  'read-excel-file',
  'victory-native',
  'write-excel-file',
];

function findNonAppModules({ modulePaths }: Bundle) {
  return modulePaths.filter((path) => NON_APP_MODULE.test(path)).map((path) => `contains the module ${path}`);
}

function findDemoCredentials({ content }: Bundle) {
  return [DEMO_DOMAIN, DEMO_PASSWORD]
    .filter((credential) => content.includes(credential))
    .map((credential) => `contains the demo credential "${credential}"`);
}

function findSecretKeys({ content }: Bundle) {
  const hasSecretKey = content.match(KEY_CANDIDATE)?.some((candidate) => isSecretKey(candidate));
  return hasSecretKey ? ['contains a Supabase secret key'] : [];
}

/** Metro splits only the web bundle. On iOS and Android, `import()` defers evaluation within one file. */
function findEagerPackages({ platform, fileName, modulePaths }: Bundle) {
  if (platform !== 'web' || !fileName.startsWith('entry-')) return [];
  return LAZY_LOADED_PACKAGES.filter((packageName) =>
    modulePaths.some((path) => path.startsWith(`/node_modules/${packageName}/`)),
  ).map((packageName) => `loads ${packageName} at startup`);
}

/** Returns one message for each module, credential or key in `bundle` that a release must not contain. */
export function findViolations(bundle: Bundle): string[] {
  return [
    ...findNonAppModules(bundle),
    ...findDemoCredentials(bundle),
    ...findSecretKeys(bundle),
    ...findEagerPackages(bundle),
  ];
}
