/** The real server processes on free loopback ports, with their own database, Redis and media. */
const crypto = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { startProcess } = require('../../dev/runner/childProcess');
const { pythonArguments } = require('../../dev/runner/commands');
const { LOOPBACK_ADDRESS } = require('../../dev/runner/network');
const { SERVER_DIRECTORY } = require('../../dev/runner/paths');
const { findPython } = require('../../dev/runner/python');
const { buildServerEnvironment } = require('../../dev/runner/serverEnvironment');
const { copyMigratedDatabase } = require('./database');
const { findExecutable, findFreePort, runPython } = require('./system');
const { exportWebApp, serveWebApp } = require('./webApp');

const getHttpUrl = (port) => `http://${LOOPBACK_ADDRESS}:${port}`;
const findFreePorts = (count) => Promise.all(Array.from({ length: count }, findFreePort));

/** One process of the stack. It can be stopped, and started again on the same port. */
function defineService({ executable, args, port }, env, logPath) {
  let child;
  return {
    getPid: () => child.pid,
    async start() {
      const output = fs.openSync(logPath, 'a');
      child = startProcess(executable, args, { cwd: SERVER_DIRECTORY, env, output });
      fs.closeSync(output);
      if (!port) return;
      await child.waitForPort(port).catch((error) => {
        throw new Error(`${error.message}:\n${fs.readFileSync(logPath, 'utf8')}`);
      });
    },
    stop: (signal) => child?.stop(signal),
  };
}

function buildCommands(ports, dataDirectory, serverArguments) {
  const redisServer = findExecutable(['redis-server']);
  if (!redisServer) throw new Error('redis-server was not found on PATH. Install Redis.');
  const python = findPython();
  const buildPythonCommand = (args, port) => ({ executable: python, args, port });
  const buildReplicaCommands = (name) =>
    ports[name].map((port, index) => [
      index === 0 ? name : `${name}${index + 1}`,
      buildPythonCommand(serverArguments[name](LOOPBACK_ADDRESS, port), port),
    ]);

  return {
    redis: {
      executable: redisServer,
      args: [
        '--bind',
        LOOPBACK_ADDRESS,
        '--port',
        ports.redis,
        '--dir',
        dataDirectory,
        '--save',
        '',
      ],
      port: ports.redis,
    },
    mail: buildPythonCommand(
      pythonArguments.mailSink({
        smtpPort: ports.smtp,
        httpHost: LOOPBACK_ADDRESS,
        httpPort: ports.mail,
        allowedOrigins: [getHttpUrl(ports.app)],
      }),
      ports.mail,
    ),
    ...Object.fromEntries([...buildReplicaCommands('api'), ...buildReplicaCommands('socket')]),
    worker: buildPythonCommand(serverArguments.worker()),
    batchWorker: buildPythonCommand(serverArguments.batchWorker()),
    beat: buildPythonCommand(serverArguments.beat(dataDirectory)),
  };
}

/** Like Promise.all, but rejects only after every promise has settled, so clean-up misses nothing. */
async function waitForAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/**
 * Starts a stack. `services` has redis, mail, api, socket, worker, batchWorker and beat (and api2,
 * socket2, ...), each with `start()`, `stop(signal = 'SIGKILL')` and `getPid()`.
 *
 * @param {object} [options]
 * @param {string} [options.databaseUrl] An existing database to migrate. Default: a new SQLite file.
 * @param {number} [options.apiCount] The number of uvicorn processes, each on its own port.
 * @param {number} [options.socketCount] The number of Daphne processes, each on its own port.
 * @param {boolean} [options.withApp] Whether to export the app and serve it at `appUrl`.
 * @param {boolean} [options.withBeat] Whether to start Celery beat.
 * @param {boolean} [options.withDemo] Whether to load the demo world.
 * @param {object} [options.serverArguments] Builds the arguments of each server process.
 * @param {object} [options.env] Further environment variables for the server.
 * @param {string} [options.logDirectory] Receives one log per service. Default: the data directory.
 */
async function startStack({
  databaseUrl,
  apiCount = 1,
  socketCount = 1,
  withApp = false,
  withBeat = false,
  withDemo = false,
  serverArguments = pythonArguments,
  env: extraEnv,
  logDirectory: customLogDirectory,
} = {}) {
  const [redis, smtp, mail, app] = await findFreePorts(4);
  const api = await findFreePorts(apiCount);
  const socket = await findFreePorts(socketCount);
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'firstpick-'));
  const logDirectory = customLogDirectory ?? dataDirectory;
  fs.mkdirSync(logDirectory, { recursive: true });

  const env = {
    ...buildServerEnvironment({
      dataDirectory,
      secretKey: crypto.randomBytes(48).toString('hex'),
      databaseUrl,
      redisUrl: `redis://${LOOPBACK_ADDRESS}:${redis}/0`,
      smtpPort: smtp,
      mailPort: mail,
      publicUrl: getHttpUrl(api[0]),
      allowedHosts: [LOOPBACK_ADDRESS],
      allowedOrigins: [getHttpUrl(app)],
    }),
    ...extraEnv,
  };
  const services = Object.fromEntries(
    Object.entries(
      buildCommands({ redis, smtp, mail, app, api, socket }, dataDirectory, serverArguments),
    ).map(([name, command]) => [
      name,
      defineService(command, env, path.join(logDirectory, `${name}.log`)),
    ]),
  );
  let appServer;

  async function startServer() {
    const { redis: redisService, mail: mailService, beat, ...serverServices } = services;
    await waitForAll([
      redisService.start(),
      mailService.start(),
      databaseUrl
        ? runPython(pythonArguments.migrate(), env)
        : copyMigratedDatabase(dataDirectory, env),
    ]);
    await waitForAll([
      ...Object.values(serverServices).map((service) => service.start()),
      withDemo && runPython(pythonArguments.loadDemo(), env),
    ]);
    if (withBeat) await beat.start();
  }

  async function startApp() {
    appServer = await serveWebApp(await exportWebApp(), app);
  }

  async function stop() {
    appServer?.stop();
    await Promise.all(Object.values(services).map((service) => service.stop()));
    fs.rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    await waitForAll([startServer(), withApp && startApp()]);
  } catch (error) {
    await stop();
    throw error;
  }

  const apiUrls = api.map(getHttpUrl);
  const socketUrls = socket.map((port) => `ws://${LOOPBACK_ADDRESS}:${port}/ws`);
  return {
    apiUrl: apiUrls[0],
    apiUrls,
    socketUrl: socketUrls[0],
    socketUrls,
    appUrl: getHttpUrl(app),
    mailUrl: getHttpUrl(mail),
    dataDirectory,
    logDirectory,
    env,
    services,
    stop,
  };
}

/** Runs `manage.py` against a stack. Resolves to its stdout. */
function runManageCommand(stack, ...args) {
  return runPython(['manage.py', ...args], stack.env);
}

module.exports = { defineService, runManageCommand, startStack };
