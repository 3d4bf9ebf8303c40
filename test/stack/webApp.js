const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const { startProcess } = require('../../dev/runner/childProcess');
const { LOOPBACK_ADDRESS } = require('../../dev/runner/network');
const { DEV_DIRECTORY, EXPO_CLI_PATH } = require('../../dev/runner/paths');
const { getCachedDirectory, listFiles } = require('./cache');

const NON_SOURCE_PATHS = [
  'coverage',
  'dev/runner',
  'dist',
  'docs',
  'node_modules',
  'playwright-report',
  'screenshots',
  'server',
  'test',
  'test-results',
];
const SOURCE_FILE_PATTERN = /\.(js|json|png|jpg|ttf)$/;

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

/** Exports the dev entry for the browser, unless no source changed. Returns the directory. */
function exportWebApp() {
  const sourcePaths = listFiles('.', NON_SOURCE_PATHS).filter((filePath) =>
    SOURCE_FILE_PATTERN.test(filePath),
  );
  return getCachedDirectory('web', sourcePaths, async (directory) => {
    const args = ['export', '-p', 'web', '--no-minify', '--output-dir', directory];
    const logPath = `${directory}.log`;
    const output = fs.openSync(logPath, 'w');
    const exitCode = await startProcess(process.execPath, [EXPO_CLI_PATH, ...args], {
      cwd: DEV_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      output,
    }).exited;
    fs.closeSync(output);
    if (exitCode !== 0) throw new Error(`expo export failed:\n${fs.readFileSync(logPath, 'utf8')}`);
  });
}

/** Serves an export on loopback. A path that is not a file gets index.html, for deep links. */
async function serveWebApp(directory, port) {
  const server = http.createServer((request, response) => {
    const requestedPath = path.join(directory, new URL(request.url, 'http://localhost').pathname);
    const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    });
    fs.createReadStream(filePath).pipe(response);
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { exportWebApp, serveWebApp };
