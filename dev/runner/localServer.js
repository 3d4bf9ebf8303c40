/** The data directory and the settings of the development server. */
const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { LOOPBACK_ADDRESS } = require('./network');
const { buildServerEnvironment } = require('./serverEnvironment');

const DATA_ENTRY_PATTERN = /^(db\.sqlite3|celerybeat-schedule|media$|secret-key$)/;

/** A reset removes only this runner's files, because DEV_DATA_DIRECTORY may hold others. */
function prepareDataDirectory({ dataDirectory, shouldReset }) {
  fs.mkdirSync(dataDirectory, { recursive: true });
  if (!shouldReset) return;
  for (const name of fs.readdirSync(dataDirectory)) {
    if (DATA_ENTRY_PATTERN.test(name))
      fs.rmSync(path.join(dataDirectory, name), { recursive: true });
  }
}

/** The key is random because the API is on the LAN, and stored so that sessions survive a restart. */
function loadSecretKey(dataDirectory) {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.writeFileSync(keyPath, crypto.randomBytes(48).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

function getLocalHosts({ publicHost }) {
  return [...new Set(['localhost', LOOPBACK_ADDRESS, publicHost])];
}

function getAppOrigins(options) {
  return getLocalHosts(options).map((host) => `http://${host}:${options.ports.expo}`);
}

function buildEnvironment(options) {
  const { dataDirectory, databaseUrl, ports, publicHost, redisUrl } = options;
  return buildServerEnvironment({
    dataDirectory,
    secretKey: loadSecretKey(dataDirectory),
    databaseUrl,
    redisUrl: redisUrl ?? `redis://${LOOPBACK_ADDRESS}:${ports.redis}/0`,
    smtpPort: ports.smtp,
    mailPort: ports.mail,
    publicUrl: `http://${publicHost}:${ports.api}`,
    allowedHosts: getLocalHosts(options),
    allowedOrigins: getAppOrigins(options),
  });
}

module.exports = { buildEnvironment, getAppOrigins, prepareDataDirectory };
