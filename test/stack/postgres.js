/** A throwaway PostgreSQL cluster on a free loopback port. */
const { execFile, execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');

const { startProcess } = require('../../dev/runner/childProcess');
const { LOOPBACK_ADDRESS } = require('../../dev/runner/network');
const { ROOT_DIRECTORY } = require('../../dev/runner/paths');
const { findExecutable, findFreePort } = require('./system');

// Debian keeps the server's programs off PATH, in one directory per version.
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const READY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;
// A linguistic collation, as hosted databases have. It orders text differently from SQLite.
const LOCALE_OPTIONS = ['--encoding=UTF8', '--locale-provider=icu', '--icu-locale=en-US'];

const runFile = promisify(execFile);

function findPostgresProgram(name) {
  const versions = fs.existsSync(DEBIAN_DIRECTORY) ? fs.readdirSync(DEBIAN_DIRECTORY) : [];
  const debianPaths = versions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin', name));
  const program = findExecutable([...debianPaths, name]);
  if (!program) throw new Error(`${name} was not found on PATH. Install PostgreSQL 15 or later.`);
  return program;
}

/** Returns spawn's `uid` and `gid` options. PostgreSQL refuses to run as root. */
function getUnprivilegedUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const getId = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: getId('-u'), gid: getId('-g') };
}

async function waitUntilReady(url, logPath) {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await runFile(findPostgresProgram('pg_isready'), ['--dbname', url]);
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`PostgreSQL did not become ready:\n${fs.readFileSync(logPath, 'utf8')}`);
}

/** Resolves to `{ url, logPath, createDatabase(name), restart(whileStopped), stop() }`. */
async function startPostgres() {
  const user = getUnprivilegedUser();
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'firstpick-postgres-'));
  fs.chownSync(directory, user.uid, user.gid);
  const dataDirectory = path.join(directory, 'data');
  const logPath = path.join(directory, 'postgres.log');
  const port = await findFreePort();
  const getUrl = (name) => `postgres://firstpick@${LOOPBACK_ADDRESS}:${port}/${name}`;
  const url = getUrl('postgres');
  let child;

  async function startServer() {
    const output = fs.openSync(logPath, 'a');
    const args = ['-D', dataDirectory, '-h', LOOPBACK_ADDRESS, '-p', port, '-k', directory];
    const settings = ['--fsync=off', '--max_connections=300'];
    child = startProcess(findPostgresProgram('postgres'), [...args, ...settings], {
      cwd: directory,
      output,
      ...user,
    });
    fs.closeSync(output);
    await waitUntilReady(url, logPath);
  }
  // SIGINT is PostgreSQL's fast shutdown, which disconnects its clients.
  const stopServer = () => child.stop('SIGINT');

  await runFile(
    findPostgresProgram('initdb'),
    ['--username=firstpick', '--auth=trust', '--no-sync', ...LOCALE_OPTIONS, dataDirectory],
    { cwd: directory, ...user },
  );
  fs.appendFileSync(
    path.join(dataDirectory, 'postgresql.conf'),
    fs.readFileSync(path.join(ROOT_DIRECTORY, 'deploy/postgresql.conf')),
  );
  await startServer();

  return {
    url,
    logPath,
    /** Resolves to the URL of a new, empty database. */
    async createDatabase(name) {
      await runFile(findPostgresProgram('createdb'), ['--maintenance-db', url, name]);
      return getUrl(name);
    },
    async restart(whileStopped) {
      await stopServer();
      await whileStopped?.();
      await startServer();
    },
    async stop() {
      await stopServer();
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
}

module.exports = { startPostgres };
