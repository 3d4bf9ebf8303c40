const path = require('node:path');
const { parseArgs } = require('node:util');

const { SetupError } = require('./errors');
const { LOOPBACK_ADDRESS, findLanAddress, isPortFree } = require('./network');
const { DEV_DIRECTORY } = require('./paths');

const PORT_SETTINGS = {
  api: { label: 'the API', variable: 'DEV_API_PORT', defaultPort: 8000 },
  socket: { label: 'WebSockets', variable: 'DEV_SOCKET_PORT', defaultPort: 8001 },
  expo: { label: 'Expo', variable: 'DEV_EXPO_PORT', defaultPort: 8081 },
  smtp: { label: 'the SMTP sink', variable: 'DEV_SMTP_PORT', defaultPort: 2525 },
  mail: { label: 'received mail', variable: 'DEV_MAIL_PORT', defaultPort: 8025 },
  redis: { label: 'the Redis stand-in', variable: 'DEV_REDIS_PORT', defaultPort: 6390 },
};

const FLAGS = {
  reset: { type: 'boolean' },
  'no-demo': { type: 'boolean' },
  localhost: { type: 'boolean' },
  replay: { type: 'boolean' },
};

function parseFlags() {
  try {
    return parseArgs({ options: FLAGS }).values;
  } catch (error) {
    const flagNames = Object.keys(FLAGS).map((name) => `--${name}`);
    throw new SetupError(`${error.message}. The options are ${flagNames.join(', ')}.`);
  }
}

function resolvePort({ variable, defaultPort }) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(`${variable} must be a port number, got "${process.env[variable]}".`);
  }
  return port;
}

async function checkPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const { label, variable } = PORT_SETTINGS[name];
    if (!(await isPortFree(port))) {
      throw new SetupError(`Port ${port}, for ${label}, is in use. Free it, or set ${variable}.`);
    }
  }
}

/** Combines the command line's `flags` with the environment. */
function resolveOptions(flags = {}) {
  const redisUrl = process.env.REDIS_URL || undefined;
  const ports = {};
  for (const [name, setting] of Object.entries(PORT_SETTINGS)) {
    if (name !== 'redis' || !redisUrl) ports[name] = resolvePort(setting);
  }
  return {
    ports,
    redisUrl,
    databaseUrl: process.env.DATABASE_URL || undefined,
    dataDirectory: path.resolve(
      process.env.DEV_DATA_DIRECTORY || path.join(DEV_DIRECTORY, '.data'),
    ),
    shouldReset: Boolean(flags.reset),
    shouldLoadDemo: !flags['no-demo'],
    shouldReplay: Boolean(flags.replay),
    isLoopbackOnly: Boolean(flags.localhost),
    bindHost: flags.localhost ? LOOPBACK_ADDRESS : '0.0.0.0',
    publicHost: flags.localhost ? LOOPBACK_ADDRESS : process.env.DEV_HOST || findLanAddress(),
  };
}

module.exports = { PORT_SETTINGS, checkPortsAreFree, parseFlags, resolveOptions };
