const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { SetupError } = require('./errors');
const { SERVER_DIRECTORY } = require('./paths');

const INSTALL_COMMAND = '`poetry -C server install`';

/** Returns the interpreter of the server's virtual environment. */
function findPython() {
  const inProjectPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (fs.existsSync(inProjectPath)) return inProjectPath;

  // Poetry installs into an activated environment instead of creating server/.venv.
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new SetupError(`Poetry was not found. Install Poetry 2, then run ${INSTALL_COMMAND}.`);
  }
  if (poetry.status !== 0) {
    throw new SetupError(`The server's packages are not installed. Run ${INSTALL_COMMAND}.`);
  }
  return poetry.stdout.trim();
}

function checkPythonPackages(python) {
  const script =
    'import sys; from importlib.util import find_spec; sys.exit(not all(map(find_spec, sys.argv[1:])))';
  const modules = ['django', 'uvicorn', 'daphne', 'celery', 'aiosmtpd', 'fakeredis'];
  if (spawnSync(python, ['-c', script, ...modules]).status !== 0) {
    throw new SetupError(`Some of the server's packages are missing. Run ${INSTALL_COMMAND}.`);
  }
}

module.exports = { checkPythonPackages, findPython };
