import { findViolations } from './findViolations';
import { DEMO_PASSWORD } from '../demo/logins';

const buildBundle = (overrides) => ({
  platform: 'android',
  fileName: 'entry-0a1b.hbc',
  content: '',
  modulePaths: [],
  ...overrides,
});

const encodeSegment = (claims) => Buffer.from(JSON.stringify(claims)).toString('base64url');
const buildJwt = (role) => `${encodeSegment({ alg: 'HS256' })}.${encodeSegment({ role })}.signature`;

test.each([
  '/dev/authority/standIn.ts',
  '/ops/main.ts',
  '/tests/support/given.ts',
  '/supabase/functions/_shared/notifier.ts',
])('reports the module %s', (path) => {
  expect(findViolations(buildBundle({ modulePaths: [path] }))).toEqual([`contains the module ${path}`]);
});

test.each(['/src/lib/send.ts', '/supabase/functions/_shared/rules/money.ts', '/node_modules/a/dev/b.js'])(
  'accepts the module %s',
  (path) => {
    expect(findViolations(buildBundle({ modulePaths: [path] }))).toEqual([]);
  },
);

test('reports a demo password that was copied into the app', () => {
  expect(findViolations(buildBundle({ content: `password:"${DEMO_PASSWORD}"` }))).toEqual([
    `contains the demo credential "${DEMO_PASSWORD}"`,
  ]);
});

test.each(['sb_secret_abc', buildJwt('service_role')])('reports the secret key %s', (key) => {
  expect(findViolations(buildBundle({ content: `before${key}after` }))).toEqual([
    'contains a Supabase secret key',
  ]);
});

test.each(['sb_publishable_abc', buildJwt('anon')])('accepts the publishable key %s', (key) => {
  expect(findViolations(buildBundle({ content: key }))).toEqual([]);
});

test('reports the chart library in the web entry bundle', () => {
  const bundle = buildBundle({
    platform: 'web',
    fileName: 'entry-0a1b.js',
    modulePaths: ['/node_modules/victory-native/dist/index.js'],
  });
  expect(findViolations(bundle)).toEqual(['loads victory-native at startup']);
});
