import type { Notifier } from '../supabase/functions/_shared/notifier';

interface Notice {
  userId: string;
  kind: string;
  payload: Record<string, unknown>;
}

/** A Notifier that sends nothing, and keeps its calls in memory for tests to assert. */
export function fakeNotifier(): Notifier & { tokens: string[]; notices: Notice[] } {
  const tokens: string[] = [];
  const notices: Notice[] = [];
  return {
    tokens,
    notices,
    async register(token) {
      tokens.push(token);
    },
    async notify(userId, kind, payload) {
      notices.push({ userId, kind, payload });
    },
  };
}
