import type { SupabaseClient } from '@supabase/supabase-js';

import { type Cipher, cipherFor } from './cipher.ts';
import { authorityAccount, AuthorityClient, type Endpoint } from './client.ts';
import { endTurn, keepUnits, takeTurn } from './steps.ts';
import { type AuthorityLogin, authorityRefusals } from '../contracts/authority.ts';
import { call } from '../contracts/call.ts';
import { Refusal, refusedAs } from '../contracts/refusal.ts';

export interface AuthorityDeployment extends Endpoint {
  /** Base64 of the 32 bytes that encrypt pharmacies' accounts. */
  key: string;
}

export interface Reporter {
  /** Holds the secret key. */
  database: SupabaseClient;
  deployment: AuthorityDeployment;
  pharmacy_id: string;
}

/** An account sealed under an earlier key is as good as none: the owner is asked for it again. */
const openAccount = (cipher: Cipher, sealed: string) =>
  cipher.open(sealed).then(
    (text) => authorityAccount.parse(JSON.parse(text)),
    () => undefined,
  );

/**
 * Takes the pharmacy's turn with the authority, proves the connection with a harmless read, and runs `work`.
 * A `newLogin` replaces the stored account only once the authority has accepted it.
 */
export async function inTurn(
  { database, deployment, pharmacy_id }: Reporter,
  { newLogin, work }: { newLogin?: AuthorityLogin; work?: (authority: AuthorityClient) => Promise<void> },
) {
  const cipher = await cipherFor(deployment.key, pharmacy_id);
  const held = await call(database, takeTurn, { pharmacy_id });
  if ('wait_ms' in held) throw new Refusal('authority_busy', held);

  const stored = held.sealed ? await openAccount(cipher, held.sealed) : undefined;
  const authority = new AuthorityClient(deployment, newLogin ?? stored);
  let failure: unknown;
  try {
    if (newLogin) await authority.signIn();
    else if (held.refused) throw new Refusal('authority_password_refused');
    await call(database, keepUnits, { pharmacy_id, units: await authority.units() });
    await work?.(authority);
  } catch (error) {
    failure = error;
    throw error;
  } finally {
    const { account } = authority;
    await call(database, endTurn, {
      pharmacy_id,
      turn: held.turn,
      pause_ms: refusedAs(failure, authorityRefusals, 'authority_busy')?.wait_ms,
      ...(account?.token && {
        username: account.username,
        sealed: await cipher.seal(JSON.stringify(account)),
        refused: Boolean(refusedAs(failure, authorityRefusals, 'authority_password_refused')),
      }),
    });
  }
}
