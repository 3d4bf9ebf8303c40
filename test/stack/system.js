const { execFile } = require('node:child_process');
const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const { isPortFree } = require('../../dev/runner/network');
const { SERVER_DIRECTORY } = require('../../dev/runner/paths');
const { findPython } = require('../../dev/runner/python');

// Below the ephemeral range, so no outgoing connection takes a port before its process binds it.
const PORT_RANGE = [12_000, 32_000];
const assignedPorts = new Set();

async function findFreePort() {
  const port = crypto.randomInt(...PORT_RANGE);
  if (assignedPorts.has(port)) return findFreePort();
  assignedPorts.add(port);
  return (await isPortFree(port)) ? port : findFreePort();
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
