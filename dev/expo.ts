import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line. Given `settings`, it uses those and ignores any .env file. */
export async function runExpo(args: string[], settings?: { url: string; publishableKey: string }) {
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    ...(settings && {
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SUPABASE_URL: settings.url,
      EXPO_PUBLIC_SUPABASE_ANON_KEY: settings.publishableKey,
    }),
  };
  const [code] = await once(fork('node_modules/expo/bin/cli', args, { env, execArgv: [] }), 'exit');
  if (code) throw new Error(`expo ${args[0]} failed.`);
}
