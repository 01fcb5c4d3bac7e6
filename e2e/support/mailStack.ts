import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { DATABASE_URL } from './addresses';
import {
  findFreePort,
  PYTHON_PATH,
  runPythonModule,
  startProcess,
  stopProcess,
  waitForApi,
} from './serverProcess';

const HOST = '127.0.0.1';
const MAIL_TIMEOUT_MS = 60_000;

/**
 * An API, the production worker, Redis and an SMTP sink. They have a database of their own,
 * because the shared API's in-process jobs would drain the outbox first.
 */
export class MailStack {
  apiUrl = '';
  private environment = {};
  private temporaryDirectory = '';
  private readonly processes: ChildProcess[] = [];
  private readonly messages: ParsedMail[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, acknowledge) => {
      simpleParser(stream).then((message) => {
        this.messages.push(message);
        acknowledge();
      }, acknowledge);
    },
  });

  async start() {
    await once(this.smtpServer.listen(0, HOST), 'listening');
    const [apiPort, redisPort] = await Promise.all([findFreePort(), findFreePort()]);
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = `/minoribi_mail_${randomBytes(8).toString('hex')}`;
    this.apiUrl = `http://${HOST}:${apiPort}`;
    this.temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'minoribi-'));
    this.environment = {
      DATABASE_URL: databaseUrl.toString(),
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: this.apiUrl,
      REDIS_URL: `redis://${HOST}:${redisPort}`,
      SMTP_URL: `smtp://${HOST}:${this.smtpServer.server.address().port}`,
      MAIL_FROM: 'Minoribi <no-reply@example.com>',
    };
    await runPythonModule(['dev', 'prepare'], this.environment);

    const schedulePath = path.join(this.temporaryDirectory, 'schedule');
    const apiOptions = ['--port', String(apiPort), '--log-level', 'warning'];
    const workerOptions = ['--beat', '--schedule', schedulePath, '--concurrency', '2'];
    this.processes.push(
      this.startPythonModule('uvicorn', 'dev.e2e_main:app', ...apiOptions),
      this.startPythonModule('celery', '-A', 'minoribi.worker', 'worker', ...workerOptions),
      startProcess('redis-server', ['--bind', HOST, '--port', String(redisPort), '--save', '']),
    );
    await waitForApi(this.apiUrl);
  }

  async stop() {
    for (const child of this.processes) await stopProcess(child);
    this.smtpServer.close();
    await runPythonModule(['dev', 'drop'], this.environment);
    await rm(this.temporaryDirectory, { recursive: true });
  }

  /** Waits for a message to `recipient` whose subject matches, and returns its HTML body. */
  async waitForMail(recipient: string, subjectPattern: RegExp): Promise<string> {
    const findMessage = () =>
      this.messages.find(
        ({ to, subject }) => to.text === recipient && subjectPattern.test(subject),
      );
    await expect.poll(findMessage, { timeout: MAIL_TIMEOUT_MS }).toBeDefined();
    return findMessage().html;
  }

  private startPythonModule(...moduleArguments: string[]): ChildProcess {
    return startProcess(PYTHON_PATH, ['-m', ...moduleArguments], this.environment);
  }
}
