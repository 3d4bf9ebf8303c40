/** `npm run dev`: prepares the database, then runs the server's processes and Expo. */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const readline = require('node:readline');

const { engines } = require('../../package.json');
const { startProcess } = require('./childProcess');
const { pythonArguments } = require('./commands');
const { SetupError, runScript } = require('./errors');
const { buildEnvironment, getAppOrigins, prepareDataDirectory } = require('./localServer');
const { checkPortsAreFree, parseFlags, resolveOptions } = require('./options');
const { DEV_DIRECTORY, EXPO_CLI_PATH, SERVER_DIRECTORY } = require('./paths');
const { checkPythonPackages, findPython } = require('./python');

const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

function checkNode() {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new SetupError(`Node ${minimumVersion} or later is required, found ${process.version}.`);
  }
  if (!fs.existsSync(EXPO_CLI_PATH)) {
    throw new SetupError("The app's packages are not installed. Run `npm ci`.");
  }
}

/** These start first, because loading the demo world publishes events and queues tasks. */
async function startStandIns(startPython, options) {
  const { bindHost, ports, redisUrl } = options;
  const mailSink = startPython(
    pythonArguments.mailSink({
      smtpPort: ports.smtp,
      httpHost: bindHost,
      httpPort: ports.mail,
      allowedOrigins: getAppOrigins(options),
    }),
  );
  if (!redisUrl) {
    await startPython(pythonArguments.redisStandIn(ports.redis)).waitForPort(ports.redis);
  }
  await mailSink.waitForPort(ports.mail);
}

async function prepareDatabase(startPython, { shouldLoadDemo }) {
  console.log('Migrating the database');
  if ((await startPython(pythonArguments.migrate()).exited) !== 0) {
    throw new SetupError('Migration failed. `npm run dev -- --reset` starts from a new database.');
  }
  if (shouldLoadDemo && (await startPython(pythonArguments.loadDemo()).exited) !== 0) {
    throw new SetupError('The demo world did not load. `npm run dev -- --no-demo` skips it.');
  }
}

function quoteCommand(words) {
  return words.map((word) => `'${word.replaceAll("'", "'\\''")}'`).join(' ');
}

/** Starts the server's processes. watchfiles restarts each one when a Python file changes. */
function startServer(python, env, { bindHost, dataDirectory, ports, shouldReplay }) {
  const argumentsByName = {
    api: pythonArguments.api(bindHost, ports.api),
    socket: pythonArguments[shouldReplay ? 'replay' : 'socket'](bindHost, ports.socket),
    worker: pythonArguments.worker(),
    batchWorker: pythonArguments.batchWorker(),
    beat: pythonArguments.beat(dataDirectory),
  };
  const watchArguments = ['-m', 'watchfiles', '--filter=python', '--verbosity=warning'];
  for (const [name, args] of Object.entries(argumentsByName)) {
    const { outputStreams } = startProcess(
      python,
      [...watchArguments, quoteCommand([python, ...args])],
      { cwd: SERVER_DIRECTORY, env, output: 'pipe' },
    );
    for (const input of outputStreams) {
      readline.createInterface({ input }).on('line', (line) => console.log(`[${name}] ${line}`));
    }
  }
}

/** Runs Expo on this terminal, for its QR code and shortcuts. Resolves to its exit code. */
async function runExpo({ isLoopbackOnly, ports, publicHost }) {
  const args = ['start', DEV_DIRECTORY, '--go', '--port', String(ports.expo)];
  if (isLoopbackOnly) args.push('--localhost');
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      ...process.env,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
      EXPO_PUBLIC_DEV_SOCKET_PORT: String(ports.socket),
      EXPO_PUBLIC_DEV_MAIL_PORT: String(ports.mail),
    },
  });
  for (const signal of STOP_SIGNALS) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

function printAddresses({ isLoopbackOnly, ports, publicHost }) {
  console.log(`\nBrowser preview  http://localhost:${ports.expo}`);
  console.log(`Phone (Expo Go)  exp://${publicHost}:${ports.expo}`);
  console.log(`API              http://${publicHost}:${ports.api}`);
  if (!isLoopbackOnly) {
    console.log('Anyone on this network can sign in. `npm run dev -- --localhost` prevents that.');
  }
  console.log('Ctrl-C stops everything.\n');
}

async function runDevelopmentServers() {
  checkNode();
  const python = findPython();
  checkPythonPackages(python);
  const options = resolveOptions(parseFlags());
  await checkPortsAreFree(options.ports);

  prepareDataDirectory(options);
  const env = buildEnvironment(options);
  const startPython = (args) => startProcess(python, args, { cwd: SERVER_DIRECTORY, env });
  await startStandIns(startPython, options);
  await prepareDatabase(startPython, options);

  printAddresses(options);
  startServer(python, env, options);
  // Every process of startProcess ends with this one, which ends with Expo.
  return runExpo(options);
}

runScript(runDevelopmentServers);
