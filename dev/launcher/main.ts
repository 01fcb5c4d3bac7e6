/** `npm run dev`: prepares the database, then runs the API and Expo until either one stops. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { API_PORT } from '../apiPort';

const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

function prepareDatabase(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "Install the server's packages first: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Links in the mail that the API prints must open on the phone too. */
function getPublicUrl(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return `http://${lanAddress?.address ?? 'localhost'}:${API_PORT}`;
}

function startApi(): ChildProcess {
  // A phone reaches the API over the local network, so it listens on every interface by default.
  const host = process.env.API_HOST ?? '0.0.0.0';
  const options = ['--host', host, '--port', String(API_PORT), '--reload'];
  return spawn(PYTHON_PATH, ['-m', 'uvicorn', 'dev.main:app', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { PUBLIC_URL: getPublicUrl(), ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startExpo(): ChildProcess {
  const expoArguments = ['start', 'dev', '--go', ...process.argv.slice(2)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

prepareDatabase();
const children = [startApi(), startExpo()];

function stopChildren(): void {
  for (const child of children) child.kill();
}

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
