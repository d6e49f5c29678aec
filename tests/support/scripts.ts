import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * Resolves to the script's stdout. A non-zero exit rejects with an error that has `code`, `stdout`, and stderr
 * in its message. It is asynchronous because a blocked event loop leaves closed keep-alive sockets in fetch's pool.
 */
export async function runScript(...args) {
  const command = [require.resolve('tsx/cli'), ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command, { maxBuffer: Infinity });
  return stdout;
}

export const runOperator = (...args) => runScript('ops/main.ts', ...args);
