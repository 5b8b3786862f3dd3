import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import sirv from 'sirv';

import { outputDirectory, rootDirectory } from './paths';

const POLL_INTERVAL_MS = 200;

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  return { server, port, url: `http://127.0.0.1:${port}` };
}

async function isApiReady(url: string) {
  const response = await fetch(`${url}/health/ready`).catch(() => undefined);
  return Boolean(response?.ok);
}

export async function startPreviewServer() {
  const serveBuild = sirv(path.join(outputDirectory, 'web'), { single: true });
  const { server, url } = await listenOnFreePort(serveBuild);
  return { url, stop: () => server.close() };
}

/** Starts the dev server on a free port, with a database that only this process uses. */
export async function startApiServer() {
  const { server: portReservation, port, url } = await listenOnFreePort();
  await once(portReservation.close(), 'close');

  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = `/gumleaf_e2e_${process.pid}`;
  const command = path.join(rootDirectory, 'scripts/with-server-env.sh');
  const options = {
    cwd: path.join(rootDirectory, 'server'),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      PUBLIC_URL: url,
      // Shared services would carry one worker's events to the others.
      CENTRE_SYSTEM_URL: undefined,
      REDIS_URL: undefined,
    },
  };

  const serverArguments = ['python', '-m', 'dev', '--host', '127.0.0.1', '--port', String(port)];
  const serverProcess = spawn(command, serverArguments, options);
  const exit = once(serverProcess, 'exit');
  const outputChunks: string[] = [];
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', (chunk) => outputChunks.push(String(chunk)));
  }
  const drainOutput = () => outputChunks.splice(0).join('');

  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await exit;
    execFileSync(command, ['python', '-m', 'dev', '--drop'], options);
  }

  while (!(await isApiReady(url))) {
    if (serverProcess.exitCode !== null) {
      await stopServer();
      throw new Error(
        `The dev server exited with code ${serverProcess.exitCode}:\n${drainOutput()}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return { url, drainOutput, stop: stopServer };
}
