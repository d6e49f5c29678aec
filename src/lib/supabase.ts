import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { withDeadline } from './deadline';
import { isOnline, pause } from './network';
import { supabaseKey, supabaseUrl } from './settings';
import { storageKey } from './storage';

const TOKENS_KEY = storageKey('tokens');
const REFRESH_RETRY_MS = 2_000;
const REFRESH_TIMEOUT_MS = 10_000;
const SIGN_OUT_TIMEOUT_MS = 2_000;

/**
 * The SDK gives up on a token refresh that meets no network, and then sends calls unsigned for a minute.
 * Holding the refresh until the server answers lets the session resume the moment the network does.
 */
const fetchHoldingRefresh: typeof fetch = async (resource, init) => {
  if (!String(resource).includes('grant_type=refresh_token')) return fetch(resource, init);

  const tokens = await AsyncStorage.getItem(TOKENS_KEY);
  for (;;) {
    try {
      return await withDeadline(REFRESH_TIMEOUT_MS, (signal) => fetch(resource, { ...init, signal }));
    } catch (error) {
      if (!tokens || tokens !== (await AsyncStorage.getItem(TOKENS_KEY))) throw error;
      await pause(REFRESH_RETRY_MS);
    }
  }
};

let client: SupabaseClient | undefined;

/** Made on first use, so that an app without settings can still open and say so. */
export function supabase(): SupabaseClient {
  client ??= createClient(supabaseUrl, supabaseKey, {
    auth: { storage: AsyncStorage, storageKey: TOKENS_KEY, detectSessionInUrl: false },
    global: { fetch: fetchHoldingRefresh },
  });
  return client;
}

/** The SDK keeps the tokens when it can't reach the server, so we remove them ourselves. */
export async function discardTokens() {
  if (isOnline()) {
    await withDeadline(SIGN_OUT_TIMEOUT_MS, () => supabase().auth.signOut({ scope: 'local' })).catch(
      () => undefined,
    );
  }
  await AsyncStorage.removeItem(TOKENS_KEY);
}

/** For a token that the server rejects while the phone's clock still calls it good. */
export const renewToken = () => void supabase().auth.refreshSession();
