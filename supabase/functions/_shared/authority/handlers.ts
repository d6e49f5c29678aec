import type { SupabaseClient } from '@supabase/supabase-js';

import { ExportBatch } from './batch.ts';
import { type AuthorityDeployment, inTurn, type Reporter } from './turn.ts';
import { myAccount } from '../contracts/account.ts';
import { authorityConnect, authorityEndpoint, authorityExport } from '../contracts/authority.ts';
import { Refusal } from '../contracts/refusal.ts';
import { callAsCaller } from '../handler.ts';
import { jsonEndpoint } from '../http.ts';

export interface AuthorityDependencies {
  /** Holds the publishable key, and only ever asks who is calling. */
  publicDatabase: SupabaseClient;
  secretDatabase: SupabaseClient;
  deployment: AuthorityDeployment | undefined;
}

async function callersPharmacy(
  { publicDatabase }: AuthorityDependencies,
  request: Request,
  ownerOnly = false,
) {
  const account = await callAsCaller(publicDatabase, request, myAccount.name, {});
  const { profile, pharmacy } = myAccount.output.parse(account);
  if (!pharmacy || (ownerOnly && profile?.role !== 'owner')) throw new Refusal('forbidden');
  return pharmacy.id;
}

function reporterFor({ secretDatabase, deployment }: AuthorityDependencies, pharmacy_id: string): Reporter {
  if (!deployment) throw new Refusal('authority_not_configured');
  return { database: secretDatabase, deployment, pharmacy_id };
}

export const endpointHandler = (dependencies: AuthorityDependencies) =>
  jsonEndpoint(authorityEndpoint.input, async (_, request) => {
    await callersPharmacy(dependencies, request);
    return { host: dependencies.deployment ? new URL(dependencies.deployment.url).host : null };
  });

export const connectHandler = (dependencies: AuthorityDependencies) =>
  jsonEndpoint(authorityConnect.input, async ({ login }, request) => {
    const pharmacy = await callersPharmacy(dependencies, request, login !== undefined);
    await inTurn(reporterFor(dependencies, pharmacy), { newLogin: login });
    return {};
  });

export const exportHandler = (dependencies: AuthorityDependencies) =>
  jsonEndpoint(authorityExport.input, async (input, request) => {
    const pharmacy = await callersPharmacy(dependencies, request);
    return new ExportBatch(reporterFor(dependencies, pharmacy), input).run();
  });
