const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const isSecretKey = require('./plugins/isSecretKey');

const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
const key = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
if (isSecretKey(key)) {
  throw new Error(
    'EXPO_PUBLIC_SUPABASE_ANON_KEY holds a secret key, which would ship in the app. Use the publishable key.',
  );
}
if (process.env.EAS_BUILD && !(url?.startsWith('https://') && key)) {
  throw new Error(
    'A store build needs EXPO_PUBLIC_SUPABASE_URL (https) and EXPO_PUBLIC_SUPABASE_ANON_KEY in its EAS environment.',
  );
}

const config = getDefaultConfig(__dirname);
// The settings are compiled in, so a cache made with other settings must not be reused.
config.cacheVersion = `${url} ${key}`;

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
