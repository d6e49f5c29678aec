import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { FUNCTION_SETTINGS, settingsNameStandIn } from '../../dev/authority/settings';
import { serveStandIn } from '../../dev/authority/standIn';
import { ensureSupabase } from '../../dev/localSupabase';
import { removeAccounts } from '../../dev/removeAccounts';

export default async function globalSetup() {
  await ensureSupabase();
  if (!settingsNameStandIn()) {
    throw new Error(
      `Tests send records only to the stand-in authority. Move your ${FUNCTION_SETTINGS} aside.`,
    );
  }
  serveStandIn();

  // Every account of this run has this domain, which is how the run removes its own data and no one else's.
  const domain = `run-${randomUUID().slice(0, 8)}.senkho.test`;
  process.env.TEST_DOMAIN = domain;

  const site = createServer(sirv('.cache/web', { single: true, dev: true })).listen(0, '127.0.0.1');
  await once(site, 'listening');
  process.env.TEST_SITE = `http://127.0.0.1:${site.address().port}`;

  return async () => {
    site.close();
    await removeAccounts(domain);
  };
}
