/** `npm run manage`: runs manage.py with the settings and the database of `npm run dev`. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { runScript } = require('./errors');
const { buildEnvironment, prepareDataDirectory } = require('./localServer');
const { resolveOptions } = require('./options');
const { SERVER_DIRECTORY } = require('./paths');
const { findPython } = require('./python');

async function runManageCommand() {
  const options = resolveOptions();
  prepareDataDirectory(options);
  const args = [path.join(SERVER_DIRECTORY, 'manage.py'), ...process.argv.slice(2)];
  const { status } = spawnSync(findPython(), args, {
    // Relative file arguments resolve against the directory in which npm was called.
    cwd: process.env.INIT_CWD,
    env: { ...process.env, ...buildEnvironment(options) },
    stdio: 'inherit',
  });
  return status ?? 1;
}

runScript(runManageCommand);
