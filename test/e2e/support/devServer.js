import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PORT_SETTINGS } from '../../../dev/runner/options';
import { ROOT_DIRECTORY } from '../../../dev/runner/paths';
import { findFreePort } from '../../stack/system';

function listLiveProcesses() {
  return execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parentPid]) => ({ pid: Number(pid), parentPid: Number(parentPid) }));
}

function listProcessTree(rootPid, processes = listLiveProcesses()) {
  const children = processes.filter(({ parentPid }) => parentPid === rootPid);
  return [rootPid, ...children.flatMap(({ pid }) => listProcessTree(pid, processes))];
}

export function filterLivePids(pids) {
  return listLiveProcesses()
    .map(({ pid }) => pid)
    .filter((pid) => pids.includes(pid));
}

/** Runs `npm run dev` in its own process group, as a terminal does, on free ports and new data. */
export async function startDevServer({ args = [], env: extraEnv } = {}) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'firstpick-dev-'));
  const env = {
    ...process.env,
    DATABASE_URL: '',
    REDIS_URL: '',
    // Stops Expo from downloading its debugger and from announcing itself on the network.
    EXPO_UNSTABLE_HEADLESS: '1',
    DEV_DATA_DIRECTORY: dataDirectory,
  };
  const ports = {};
  for (const [name, { variable }] of Object.entries(PORT_SETTINGS)) {
    ports[name] = await findFreePort();
    env[variable] = String(ports[name]);
  }

  const child = spawn('npm', ['run', '--silent', 'dev', '--', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...env, ...extraEnv },
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  let isRunning = true;
  const exited = once(child, 'close').then(([exitCode]) => {
    isRunning = false;
    return exitCode;
  });

  return {
    ports,
    exited,
    isRunning: () => isRunning,
    getOutput: () => output,
    listPids: () => listProcessTree(child.pid),
    pressControlC: () => process.kill(-child.pid, 'SIGINT'),
    async dispose() {
      if (isRunning) process.kill(-child.pid, 'SIGKILL');
      await exited;
      fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
