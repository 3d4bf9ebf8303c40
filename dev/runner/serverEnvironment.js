const { generateKeyPairSync } = require('node:crypto');
const path = require('node:path');

const { SERVER_DIRECTORY } = require('./paths');

/** Returns a key of the kind that Apple issues, on one line. */
function generateApplePrivateKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n');
}

/** Returns the environment variables that configure a local server. */
function buildServerEnvironment({
  dataDirectory,
  secretKey,
  databaseUrl = `sqlite:///${path.join(dataDirectory, 'db.sqlite3')}`,
  redisUrl,
  smtpPort,
  mailPort,
  publicUrl,
  allowedHosts,
  allowedOrigins,
}) {
  return {
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    SECRET_KEY: secretKey,
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
    APPLE_AUTH_URL: `http://127.0.0.1:${mailPort}/apple`,
    APPLE_PRIVATE_KEY: generateApplePrivateKey(),
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    DEFAULT_FROM_EMAIL: 'FirstPick <no-reply@firstpick.example>',
    SUPPORT_EMAIL: 'support@firstpick.example',
    PUBLIC_URL: publicUrl,
    ALLOWED_HOSTS: allowedHosts.join(','),
    CORS_ALLOWED_ORIGIN_REGEX: allowedOrigins.join('|').replaceAll('.', '\\.'),
    REQUIRE_HTTPS: 'false',
  };
}

module.exports = { buildServerEnvironment };
