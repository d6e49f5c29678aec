import { z } from 'zod';

/** Push, behind the app's own interface. No sender is chosen yet; the badges in the app are the truth. */
export interface Notifier {
  register(token: string): Promise<void>;
  notify(userId: string, kind: string, payload: Record<string, unknown>): Promise<void>;
}

const resultWithNotices = z.looseObject({
  notices: z
    .array(z.object({ user_id: z.string(), kind: z.string(), payload: z.record(z.string(), z.unknown()) }))
    .default([]),
});

/** Takes the notices off a command's result and sends them. One that fails is dropped. */
export async function deliverNotices(result: unknown, notifier: Notifier | undefined) {
  const { notices, ...document } = resultWithNotices.parse(result);
  await Promise.allSettled(
    notices.map(async ({ user_id, kind, payload }) => notifier?.notify(user_id, kind, payload)),
  );
  return document;
}
