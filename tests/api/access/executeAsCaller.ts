import { database } from '../../../dev/localSupabase';

const INSUFFICIENT_PRIVILEGE = '42501';

/**
 * Executes `statement` with the role and JWT subject that the API sets for `caller`, then rolls back.
 * `snapshotQuery` runs as the database owner just before the rollback, and its rows are returned as `snapshot`.
 * `status` is 'ok', 'forbidden', or the message of any other error.
 */
export async function executeAsCaller(caller, { statement, parameters = [], snapshotQuery = 'select' }) {
  const { role = 'authenticated', client } = caller;
  const { session } = (await client.auth.getSession()).data;
  const connection = await database().reserve();
  try {
    await connection`begin`;
    await connection`select set_config('request.jwt.claim.sub', ${session?.user.id ?? ''}, true)`;
    await connection`select set_config('role', ${role}, true)`;
    const rows = await connection.unsafe(statement, parameters);
    await connection`reset role`;
    const snapshot = [...(await connection.unsafe(snapshotQuery))];
    return { status: 'ok', rowCount: rows.count, responseText: JSON.stringify(rows), snapshot };
  } catch (error) {
    const status = error.code === INSUFFICIENT_PRIVILEGE ? 'forbidden' : error.message;
    return { status, responseText: error.detail ?? '' };
  } finally {
    await connection`rollback`;
    connection.release();
  }
}
