import { createClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import WebSocket from 'ws';

import { call } from '@contracts/call';
import type { Contract, InputOf } from '@contracts/contract';

/** A Supabase client for scripts, with `send` for contracts. */
export function connect(url: string, key: string, customFetch?: typeof fetch) {
  const client = createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { fetch: customFetch },
    // Never opened, but on Node 20 the SDK won't start without one.
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
  });
  return {
    client,
    send: <C extends Contract>(contract: C, input: InputOf<C>) => call(client, contract, input),
  };
}

export type Connection = ReturnType<typeof connect>;
