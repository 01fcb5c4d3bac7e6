import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from './baseConfig';

export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const STARTUP_TIMEOUT_MS = 120_000;

export type Environment = Record<string, string>;

function getProcessOptions(environment: Environment) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `python -m ...` in the server's directory to completion. */
export async function runPythonModule(moduleArguments: string[], environment: Environment) {
  await promisify(execFile)(
    PYTHON_PATH,
    ['-m', ...moduleArguments],
    getProcessOptions(environment),
  );
}

export function startProcess(
  command: string,
  commandArguments: string[],
  environment: Environment = {},
): ChildProcess {
  return spawn(command, commandArguments, {
    ...getProcessOptions(environment),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function stopProcess(child: ChildProcess) {
  if (child.kill()) await once(child, 'exit');
}

export async function waitForApi(apiUrl: string) {
  await expect(async () => expect((await fetch(`${apiUrl}/health`)).ok).toBe(true)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });
}
