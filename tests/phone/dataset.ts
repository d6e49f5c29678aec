import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

const TEST_DOMAIN = `phone-${randomUUID().slice(0, 8)}.senkho.test`;

/** Uses a child process, because the fixtures need Node's modules and Jest resolves React Native's here. */
function runDatasetCli(...args) {
  return execFileSync(process.execPath, ['--import', 'tsx', 'tests/phone/datasetCli.ts', ...args], {
    env: { ...process.env, TEST_DOMAIN },
    encoding: 'utf8',
  });
}

export const createDataset = () => JSON.parse(runDatasetCli('create'));

export const deleteDataset = (dataset) => runDatasetCli('delete', dataset.newsItem.id);
