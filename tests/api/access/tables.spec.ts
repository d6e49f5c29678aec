import { expect } from '@playwright/test';

import { listRelations } from './databaseCatalog';
import { test } from './datasetFixture';
import { executeAsCaller } from './executeAsCaller';
import { EXPECTED_TABLES } from './expectedTables';
import { database } from '../../../dev/localSupabase';

function buildQueries({ name, columns, rowFilter }, sampleRow = {}) {
  return {
    select: { statement: `select from ${name} where ${rowFilter}` },
    insert: {
      statement: `insert into ${name} (${columns}) select ${columns} from jsonb_populate_record(null::${name}, $1)`,
      parameters: [sampleRow],
    },
    update: { statement: `update ${name} set ${columns[0]} = ${columns[0]} where ${rowFilter}` },
    delete: { statement: `delete from ${name} where ${rowFilter}` },
  };
}

/** Returns, for each SQL operation that some caller may run on the dataset's rows, those callers' types. */
async function probeRelationAccess(relation, callers) {
  const [sample] = await database().unsafe(
    `select to_jsonb(source) as row from ${relation.name} as source where ${relation.rowFilter}`,
  );
  const access = {};
  for (const [operation, query] of Object.entries(buildQueries(relation, sample?.row))) {
    for (const [callerType, caller] of Object.entries(callers)) {
      const { status, rowCount } = await executeAsCaller(caller, query);
      const isFilteredByPolicy = sample !== undefined && rowCount === 0;
      // Any other error, such as a duplicate key, is raised only after grants and policies have passed.
      if (status === 'forbidden' || isFilteredByPolicy) continue;
      access[operation] = [...(access[operation] ?? []), callerType];
    }
  }
  return access;
}

test('each table and view grants exactly the expected access', async ({ dataset }) => {
  const callers = { ...dataset.callers, ...dataset.otherTenants };
  const actualAccess = {};
  for (const relation of await listRelations(dataset)) {
    actualAccess[relation.name] = await probeRelationAccess(relation, callers);
  }
  expect(actualAccess).toEqual(EXPECTED_TABLES);
});
