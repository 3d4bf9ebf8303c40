/** Runs the files of deploy/, with this machine's paths and free ports in place of theirs. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { LOOPBACK_ADDRESS } = require('../../dev/runner/network');
const { ROOT_DIRECTORY } = require('../../dev/runner/paths');
const { defineService, startStack } = require('../stack');
const { findExecutable, findFreePort } = require('../stack/system');

const DEPLOY_DIRECTORY = path.join(ROOT_DIRECTORY, 'deploy');

function readDeployFile(name, replacements) {
  let text = fs.readFileSync(path.join(DEPLOY_DIRECTORY, name), 'utf8');
  for (const [original, replacement] of Object.entries(replacements)) {
    if (!text.includes(original)) throw new Error(`deploy/${name} no longer holds "${original}"`);
    text = text.replaceAll(original, replacement);
  }
  return text;
}

/** Returns the arguments that a systemd unit passes to Python. */
function readUnitArguments(unitName, replacements = {}) {
  const unit = readDeployFile(`systemd/firstpick-${unitName}.service`, replacements);
  return unit.match(/^ExecStart=\S+ (.*)$/m)[1].split(' ');
}

const unitArguments = {
  api: (host, port) => readUnitArguments('api', { 8000: port }),
  socket: (host, port) => readUnitArguments('socket@', { '%i': port }),
  worker: () => readUnitArguments('worker'),
  batchWorker: () => readUnitArguments('batch-worker', { '%%h': '%h' }),
  beat: (dataDirectory) => readUnitArguments('beat', { '/var/lib/firstpick': dataDirectory }),
};

function writeCertificate(directory) {
  const options = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem';
  const names = ['-subj', '/CN=test', '-addext', `subjectAltName=IP:${LOOPBACK_ADDRESS}`];
  execFileSync('openssl', [...options.split(' '), ...names], { cwd: directory, stdio: 'pipe' });
  return fs.readFileSync(path.join(directory, 'fullchain.pem'));
}

function writeNginxConfig(stack, { httpPort, httpsPort }) {
  const directory = stack.dataDirectory;
  const listServers = (urls) => urls.map((url) => `server ${new URL(url).host};`).join(' ');
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${directory}/${name};`,
  );
  const config = readDeployFile('nginx.conf', {
    'user www-data;': `user ${os.userInfo().username}; daemon off;`,
    '/run/': `${directory}/`,
    '/etc/firstpick/': `${directory}/`,
    '/var/log/nginx/': `${stack.logDirectory}/nginx-`,
    'http {': `http { ${temporaryPaths.join(' ')}`,
    'server 127.0.0.1:8000;': listServers(stack.apiUrls),
    'server 127.0.0.1:8001;': listServers(stack.socketUrls),
    'listen 80;': `listen ${LOOPBACK_ADDRESS}:${httpPort};`,
    'listen 443': `listen ${LOOPBACK_ADDRESS}:${httpsPort}`,
    'listen [::]': '# listen [::]',
  });
  const configPath = path.join(directory, 'nginx.conf');
  fs.writeFileSync(configPath, config);
  return configPath;
}

/**
 * Starts a stack from the systemd units' commands, behind nginx with TLS. `apiUrl` and `socketUrl`
 * go through nginx. `apiUrls` and `socketUrls` still reach each process directly.
 */
async function startDeployment(options) {
  const executable = findExecutable(['nginx', '/usr/sbin/nginx']);
  if (!executable) throw new Error('nginx was not found on PATH. Install nginx.');
  const ports = { httpPort: await findFreePort(), httpsPort: await findFreePort() };
  const apiUrl = `https://${LOOPBACK_ADDRESS}:${ports.httpsPort}`;
  const stack = await startStack({
    ...options,
    serverArguments: unitArguments,
    env: { PUBLIC_URL: apiUrl, REQUIRE_HTTPS: 'true', ...options.env },
  });
  const certificate = writeCertificate(stack.dataDirectory);
  const args = ['-e', 'stderr', '-c', writeNginxConfig(stack, ports)];
  const logPath = path.join(stack.logDirectory, 'nginx.log');
  stack.services.nginx = defineService({ executable, args, port: ports.httpsPort }, {}, logPath);
  await stack.services.nginx.start();

  return {
    ...stack,
    apiUrl,
    socketUrl: `${apiUrl.replace('https', 'wss')}/ws`,
    insecureUrl: `http://${LOOPBACK_ADDRESS}:${ports.httpPort}`,
    certificate,
  };
}

module.exports = { DEPLOY_DIRECTORY, startDeployment, unitArguments };
