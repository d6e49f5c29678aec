import { call } from '@contracts/call';
import type { Contract, InputOf } from '@contracts/contract';

import { withDeadline } from './deadline';
import { supabase } from './supabase';

export const ANSWER_TIMEOUT_MS = 15_000;

/** The app's one way to the server. A `Refusal` is a no; after any other error the outcome is unknown. */
export function send<C extends Contract>(contract: C, input: InputOf<C>, timeoutMs = ANSWER_TIMEOUT_MS) {
  return withDeadline(timeoutMs, (signal) => call(supabase(), contract, input, signal));
}
