import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { localStatus } from '../../ops/localStatus';

export const FUNCTION_SETTINGS = 'supabase/functions/.env';

/** Follows the API's port, so that each local Supabase on a machine has a stand-in of its own. */
export const standInPort = () => Number(new URL(localStatus().url).port) + 7;

/** As the functions reach it. The official CLI, known by its mail viewer, runs them in Docker. */
export const standInHost = () =>
  `${localStatus().mailUrl ? 'host.docker.internal' : '127.0.0.1'}:${standInPort()}`;

export const hasFunctionSettings = () => existsSync(FUNCTION_SETTINGS);

export function writeFunctionSettings() {
  const settings = `AUTHORITY_URL=http://${standInHost()}\nAUTHORITY_SECRET_KEY=${randomBytes(32).toString('base64')}\n`;
  writeFileSync(FUNCTION_SETTINGS, settings, { flag: 'wx' });
}

/** False when a developer's own settings name another authority, or none. */
export function settingsNameStandIn() {
  const settings: { AUTHORITY_URL?: string } = parseEnv(readFileSync(FUNCTION_SETTINGS, 'utf8'));
  return settings.AUTHORITY_URL === `http://${standInHost()}`;
}
