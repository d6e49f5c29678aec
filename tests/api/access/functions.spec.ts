import { existsSync, readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import { listFunctionNames, listRelations } from './databaseCatalog';
import { test } from './datasetFixture';
import { executeAsCaller } from './executeAsCaller';
import { listExpectedEdgeOnlyFunctions, listExpectedFunctions } from './expectedFunctions';
import { database } from '../../../dev/localSupabase';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const EDGE_FUNCTION_NAMES = readdirSync('supabase/functions').filter((name) =>
  existsSync(`supabase/functions/${name}/index.ts`),
);

const resolveInput = ({ input }, callerType) => (typeof input === 'function' ? input(callerType) : input);

const buildCall = (expectation, callerType) => ({
  statement: `select public.${expectation.name}($1::jsonb)`,
  parameters: [resolveInput(expectation, callerType)],
});

/** Returns every row of the dataset as text, and the query that reads them. */
async function takeSnapshot(dataset) {
  const selects = (await listRelations(dataset)).map(
    ({ name, rowFilter }) => `select source_row::text from ${name} as source_row where ${rowFilter}`,
  );
  const query = `${selects.join(' union all ')} order by 1`;
  return { query, rows: [...(await database().unsafe(query))] };
}

async function callEveryFunctionAsOtherTenants(dataset, snapshotQuery) {
  const results = [];
  for (const expectation of listExpectedFunctions(dataset)) {
    for (const [callerType, caller] of Object.entries(dataset.otherTenants)) {
      const call = buildCall(expectation, callerType);
      const result = await executeAsCaller(caller, { ...call, snapshotQuery });
      const requestText = JSON.stringify(call.parameters);
      results.push({ ...result, requestText, label: `${expectation.name} as ${callerType}` });
    }
  }
  return results;
}

const listEdgeExpectations = (dataset) =>
  [...listExpectedFunctions(dataset), ...listExpectedEdgeOnlyFunctions()].filter(({ name }) =>
    EDGE_FUNCTION_NAMES.includes(name),
  );

test('every SQL function has an expectation', async ({ dataset }) => {
  const expectedNames = listExpectedFunctions(dataset).map(({ name }) => name);
  expect((await listFunctionNames()).sort()).toEqual(expectedNames.sort());
});

test('every Edge Function has an expectation', ({ dataset }) => {
  const expectedNames = listEdgeExpectations(dataset).map(({ name }) => name);
  expect(EDGE_FUNCTION_NAMES.toSorted()).toEqual(expectedNames.sort());
});

// Without this, an invalid input would make the tenant isolation tests pass vacuously.
test('the input of every expectation succeeds for an allowed caller', async ({ dataset }) => {
  for (const expectation of listExpectedFunctions(dataset)) {
    const statuses = [];
    for (const callerType of expectation.allowedCallers) {
      const { status } = await executeAsCaller(
        dataset.callers[callerType],
        buildCall(expectation, callerType),
      );
      statuses.push(status);
    }
    expect.soft(statuses, expectation.name).toContain('ok');
  }
});

test('each SQL function authorizes exactly the expected callers', async ({ dataset }) => {
  for (const expectation of listExpectedFunctions(dataset)) {
    const authorizedCallers = [];
    for (const [callerType, caller] of Object.entries(dataset.callers)) {
      const { status } = await executeAsCaller(caller, buildCall(expectation, callerType));
      if (status !== 'forbidden') authorizedCallers.push(callerType);
    }
    expect.soft(authorizedCallers, expectation.name).toEqual(expectation.allowedCallers);
  }
});

test('each Edge Function rejects every caller that is not expected', async ({ dataset }) => {
  for (const expectation of listEdgeExpectations(dataset)) {
    for (const [callerType, { client }] of Object.entries(dataset.callers)) {
      if (expectation.allowedCallers.includes(callerType)) continue;
      const body = resolveInput(expectation, callerType);
      const { response } = await client.functions.invoke(expectation.name, { body });
      expect.soft([401, 403], `${expectation.name} as ${callerType}`).toContain(response.status);
    }
  }
});

test('no function returns private text or ids to another tenant', async ({ dataset }) => {
  const { rows } = await takeSnapshot(dataset);
  const publicIds = [dataset.supplier_id, dataset.item.id, dataset.newsItem.id];
  const privateIds = JSON.stringify(rows)
    .match(UUID_PATTERN)
    .filter((id) => !publicIds.includes(id));
  const privateValues = [dataset.privateText, ...new Set(privateIds)];

  for (const { label, requestText, responseText } of await callEveryFunctionAsOtherTenants(dataset)) {
    const leakedValues = privateValues.filter(
      (value) => responseText.includes(value) && !requestText.includes(value),
    );
    expect.soft(leakedValues, label).toEqual([]);
  }
});

test("no function lets another tenant modify the dataset's rows", async ({ dataset }) => {
  const { query, rows: expectedRows } = await takeSnapshot(dataset);
  const results = await callEveryFunctionAsOtherTenants(dataset, query);

  // A call that raises an error is rolled back by PostgreSQL, so only successful calls can modify rows.
  const successfulCalls = results.filter(({ status }) => status === 'ok');
  expect(successfulCalls.length).toBeGreaterThan(0);
  for (const { label, snapshot } of successfulCalls) expect.soft(snapshot, label).toEqual(expectedRows);
});
