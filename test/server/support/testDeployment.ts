import {type ChildProcess, execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';

import {PROJECT_DIRECTORY} from '../../../dev/environment';
import type {Environment} from '../../../server/config';
import {createHttpClient} from './httpClient';
import {startIdentityMock} from './identityMock';
import {createTestDatabase} from './testDatabase';
import {createTestAccount, TEST_ENVIRONMENT} from './testServer';

const runFile = promisify(execFile);

/** Resolves to the exit code, which is null after SIGKILL. */
async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}

/** The production bundle in a temporary directory, with an empty database and a loopback identity mock. */
export async function createTestDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'noisedocket-server-'));
  const buildArguments = ['--import', 'tsx', 'scripts/buildServerBundle.ts', directory];
  await runFile(process.execPath, buildArguments, {cwd: PROJECT_DIRECTORY});
  const [database, identityMock] = await Promise.all([createTestDatabase(), startIdentityMock()]);
  const children: ChildProcess[] = [];
  const createProcessOptions = (environment?: Environment) => ({
    cwd: directory,
    env: {
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(PG.+|HOME|USER)$/.test(name))),
      ...TEST_ENVIRONMENT,
      ...identityMock.environment,
      DATABASE_URL: database.url,
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });

  async function startInstance(environment?: Environment) {
    const child = spawn(process.execPath, ['main.mjs'], createProcessOptions(environment));
    children.push(child);
    const url = await new Promise<string>((resolve, reject) => {
      child.stderr.toArray().then(chunks => reject(new Error(`The server exited: ${chunks.join('')}`)));
      createInterface(child.stdout).on('line', line => {
        const match = /listening at (http[^"]+)/.exec(line);
        if (match) resolve(match[1]);
      });
    });
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => stopProcess(child, signal);
    return {url, pid: child.pid!, request: createHttpClient(url), stop};
  }

  return {
    directory,
    databaseUrl: database.url,
    identityMock,
    startInstance,
    signIn: async (instance: {url: string}, sub: string = randomUUID()) =>
      createTestAccount(instance, {subject: await identityMock.signIdentityToken('google', {sub})}),
    runOperator: (...commandArguments: string[]) =>
      runFile(process.execPath, ['operator.mjs', ...commandArguments], createProcessOptions()),
    async close() {
      await Promise.all(children.map(child => stopProcess(child, 'SIGKILL')));
      await Promise.all([identityMock.close(), database.drop(), rm(directory, {recursive: true})]);
    },
  };
}
