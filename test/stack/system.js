const { execFile } = require('node:child_process');
const crypto = require('node:crypto');
const dgram = require('node:dgram');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const { isPortFree, LOOPBACK_ADDRESS } = require('../../dev/runner/network');
const { SERVER_DIRECTORY } = require('../../dev/runner/paths');
const { findPython } = require('../../dev/runner/python');

// Below the ephemeral range, so no outgoing connection takes a port before its process binds it.
const PORT_RANGE = [12_000, 32_000];

/**
 * Holds the UDP port of the same number until this process exits. A TCP port is unbound before its
 * service starts and while a test has stopped it, so another test process could pick it too.
 */
function reservePort(port) {
  return new Promise((resolve) => {
    const socket = dgram.createSocket('udp4').unref();
    socket.once('error', () => socket.close(() => resolve(false)));
    socket.bind(port, LOOPBACK_ADDRESS, () => resolve(true));
  });
}

async function findFreePort() {
  const port = crypto.randomInt(...PORT_RANGE);
  return (await reservePort(port)) && (await isPortFree(port)) ? port : findFreePort();
}

/** Returns the first of `names` (file names or absolute paths) that exists on PATH. */
function findExecutable(names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.resolve(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
}

/** Runs the server's Python interpreter to completion. Resolves to stdout; rejects on failure. */
async function runPython(args, env) {
  const { stdout } = await promisify(execFile)(findPython(), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

module.exports = { findExecutable, findFreePort, runPython };
