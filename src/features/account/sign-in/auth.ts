import type { AuthError } from '@supabase/supabase-js';
import { z } from 'zod';

import { withDeadline } from '@/lib/deadline';
import { ANSWER_TIMEOUT_MS } from '@/lib/send';
import { supabase } from '@/lib/supabase';
import { beginSession } from '@/store/session';

export const emailRule = z.string().trim().toLowerCase().pipe(z.email());
export const newPasswordRule = z.string().min(8);

interface Credentials {
  email: string;
  password: string;
}

async function answerOf<Reply extends { data: unknown; error: AuthError | null }>(
  request: Promise<Reply>,
): Promise<Reply['data']> {
  const { data, error } = await withDeadline(ANSWER_TIMEOUT_MS, () => request);
  if (error) throw error;
  return data;
}

export async function signInWithPassword(credentials: Credentials) {
  const { user } = await answerOf(supabase().auth.signInWithPassword(credentials));
  if (user) await beginSession(user);
}

/** A project that confirms addresses gives no session yet, and mails a code. */
export async function signUp(credentials: Credentials) {
  const { session } = await answerOf(supabase().auth.signUp(credentials));
  if (session) await beginSession(session.user);
  return { needsCode: !session };
}

export async function mailCode({ email, mayCreate }: { email: string; mayCreate: boolean }) {
  await answerOf(supabase().auth.signInWithOtp({ email, options: { shouldCreateUser: mayCreate } }));
}

export async function verifyCode({ email, code }: { email: string; code: string }) {
  const { user } = await answerOf(supabase().auth.verifyOtp({ email, token: code, type: 'email' }));
  if (!user) throw new Error('The code was accepted without a user');
  return user;
}

export async function changePassword(password: string) {
  await answerOf(supabase().auth.updateUser({ password }));
}
