const { spawn } = require('node:child_process');
const { setTimeout: sleep } = require('node:timers/promises');

const { isPortOpen } = require('./network');

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

// A background shell blocks on a pipe from this process and kills the process group when the pipe
// closes. It closes when the command exits, and when this process exits for any reason.
const WATCHDOG_SCRIPT =
  'exec 3<&0; (trap "" INT TERM; read _ <&3; kill -KILL 0) & exec "$@" </dev/null 3<&-';

/**
 * Starts a command that cannot outlive this process, and whose children cannot outlive it.
 * `output` is a value of spawn's `stdio` option, used for stdout and stderr.
 */
function startProcess(executable, args, { cwd, env, uid, gid, output = 'inherit' } = {}) {
  const child = spawn('sh', ['-c', WATCHDOG_SCRIPT, 'sh', executable, ...args], {
    cwd,
    uid,
    gid,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['pipe', output, output],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    pid: child.pid,
    outputStreams: [child.stdout, child.stderr],
    /** Resolves to the exit code, or to null after a signal. */
    exited,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
    async waitForPort(port) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isPortOpen(port))) {
        if (!isRunning() || Date.now() > deadline) {
          throw new Error(`${executable} ${args.join(' ')} did not open port ${port}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
}

module.exports = { startProcess };
