import type { User } from '@supabase/supabase-js';
import { z } from 'zod';
import { create } from 'zustand';

import { setClockOffset } from '@/lib/clock';
import { onResume } from '@/lib/network';
import { queryClient } from '@/lib/queryClient';
import { send } from '@/lib/send';
import { readStored, writeStored } from '@/lib/storage';
import { discardTokens, supabase } from '@/lib/supabase';
import { account, myAccount } from '@contracts/account';

import { openDrafts } from './drafts';
import { openStockCopy } from './stockCopy';

const storedSession = account.extend({
  login: z.object({ auth_id: z.string(), email: z.string() }).nullable(),
  clock_offset_ms: z.number(),
});
export type Session = z.infer<typeof storedSession>;

const SIGNED_OUT: Session = {
  login: null,
  profile: null,
  pharmacy: null,
  supplier: null,
  deactivated: false,
  clock_offset_ms: 0,
};

/** Who is signed in. It is stored, so the app opens without a network or a live token. */
export const useSession = create<Session>(() => SIGNED_OUT);

export function stageOf({ login, pharmacy, supplier }: Session) {
  if (!login) return 'signed-out';
  if (pharmacy) return 'pharmacy';
  if (supplier) return supplier.approved ? 'supplier' : 'awaiting-approval';
  return 'choosing-path';
}

export const useIsOwner = () => useSession(({ profile }) => profile?.role === 'owner');

/** Until the user has a profile, drafts and cached queries belong to the sign-in account. */
const getUserId = ({ profile, login }: Session) => profile?.id ?? login?.auth_id;

async function applySession(session: Session) {
  if (getUserId(session) !== getUserId(useSession.getState())) {
    queryClient.clear();
    await Promise.all([openDrafts(getUserId(session)), openStockCopy(session.pharmacy?.id)]);
  }
  setClockOffset(session.clock_offset_ms);
  useSession.setState(session, true);
}

async function adopt(session: Session) {
  await applySession(session);
  await writeStored('session', session);
}

async function fetchSession(login: Session['login']): Promise<Session> {
  const { server_time, ...fresh } = await send(myAccount, {});
  // Measured at the reply, which leaves the corrected clock a little behind the server's and never ahead.
  return { ...fresh, login, clock_offset_ms: Date.parse(server_time) - Date.now() };
}

/** Call once the sign-in service has accepted `user`. */
export async function beginSession(user: User) {
  await adopt(await fetchSession({ auth_id: user.id, email: user.email ?? '' }));
}

/** Asks the server again about the role, the pharmacy's settings and approval. */
export async function refreshSession() {
  const { login } = useSession.getState();
  if (!login) return;
  const fresh = await fetchSession(login);
  if (useSession.getState().login === login) await adopt(fresh);
}

/** For refreshes nobody waits on: without an answer, the stored session stands. */
export const refreshSessionQuietly = () => void refreshSession().catch(() => undefined);

export async function signOut() {
  await discardTokens();
  await adopt(SIGNED_OUT);
}

export async function restoreSession() {
  await applySession((await readStored('session', storedSession)) ?? SIGNED_OUT);
  // Only the service's own word ends a session. A missing token may just mean no network.
  supabase().auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') void adopt(SIGNED_OUT);
  });
  onResume(refreshSessionQuietly);
  refreshSessionQuietly();
}
